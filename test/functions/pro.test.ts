import { DAY } from '@shared/time/units';
import { askHub, newPerson, outcome, replaceServices } from './backend';
import { EVENING_BEFORE } from './samples';

const FIRST_EXPIRY = EVENING_BEFORE + 30 * DAY;
let ada;

const proStatusOf = async (person) => (await person.profile()).proStatus;
const storeAnswers = (lookUp) => replaceServices({ stores: { apple: { lookUp } } });

beforeEach(async () => {
  ada = await newPerson();
});

test('a subscription gives Pro, renews, and lapses when the store says so', async () => {
  expect(await ada.buy('pro.monthly')).toEqual({ recorded: 'pro', proStatus: 'subscription' });
  expect((await ada.status()).isPro).toBe(true);
  await ada.recheck(FIRST_EXPIRY);
  expect(await ada.profile()).toMatchObject({
    proStatus: 'subscription',
    proExpiresAt: FIRST_EXPIRY + 30 * DAY,
  });
  await ada.tellStore('lapse');
  expect(await ada.profile()).toMatchObject({ proStatus: 'none', proExpiresAt: null });
  expect((await ada.status()).isPro).toBe(false);
});

test('restoring an expired subscription gives the status as it now stands', async () => {
  const receipt = await ada.pay('pro.monthly');
  await ada.verify(receipt);
  await askHub('/store/lapse', { storeAccount: ada.id });
  expect(await ada.verify(receipt)).toEqual({ recorded: 'pro', proStatus: 'none' });
});

test('lifetime outranks a subscription, which takes over again after a refund', async () => {
  const [monthly, lifetime] = [await ada.pay('pro.monthly'), await ada.pay('pro.lifetime')];
  await ada.verify(lifetime);
  expect((await ada.verify(monthly)).proStatus).toBe('lifetime');
  await ada.tellStore('refund');
  expect(await proStatusOf(ada)).toBe('subscription');
  expect((await ada.verify(lifetime)).proStatus).toBe('subscription');
});

test('two plans that are verified at once end on lifetime', async () => {
  await Promise.all([ada.buy('pro.lifetime'), ada.buy('pro.monthly')]);
  expect(await proStatusOf(ada)).toBe('lifetime');
});

test('a receipt belongs to one account until that is deleted, and then to one other', async () => {
  const [mia, zoe] = await Promise.all([newPerson(), newPerson()]);
  const receipt = await ada.pay('pro.lifetime');
  expect(await outcome(mia.verify(receipt))).toBe('receipt-foreign');
  await ada.verify(receipt);
  expect(await outcome(mia.verify(receipt))).toBe('receipt-foreign');
  await ada.call('deleteAccount', { appleAuthorizationCode: null });
  await mia.verify(receipt);
  await mia.recheck();
  expect(await proStatusOf(mia)).toBe('lifetime');
  expect(await outcome(zoe.verify(receipt))).toBe('receipt-foreign');
});

test('a subscription that another account pays for afresh moves to that account', async () => {
  const mia = await newPerson();
  const receipt = await ada.pay('pro.monthly');
  await ada.verify(receipt);
  const { productId, transactionId: originalId } = receipt;
  storeAnswers(async () => ({
    originalId,
    productId,
    accountToken: mia.accountToken,
    active: true,
    expiresAt: FIRST_EXPIRY,
  }));
  await mia.verify(receipt);
  await ada.recheck();
  expect([await proStatusOf(ada), await proStatusOf(mia)]).toEqual(['none', 'subscription']);
});

test("a store's outage is never a lapse", async () => {
  await ada.buy('pro.monthly');
  storeAnswers(() => Promise.reject(new Error('The store is down')));
  await ada.recheck(FIRST_EXPIRY + DAY);
  expect(await proStatusOf(ada)).toBe('subscription');
});

test.each([
  ['pro.monthly', 'none'],
  ['pro.lifetime', 'lifetime'],
])('%s that the store has forgotten is %s after a month', async (product, proStatus) => {
  await ada.buy(product);
  storeAnswers(async () => null);
  await ada.recheck(FIRST_EXPIRY);
  expect(await proStatusOf(ada)).toBe(proStatus);
});
