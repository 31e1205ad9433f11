import { randomUUID } from 'node:crypto';
import { paymentId } from '@shared/ids';
import { isSpendable } from '@shared/model/money';
import { DAY } from '@shared/time/units';
import * as fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { db, newPerson, outcome, paidSnooze, replaceServices, tally, times } from './backend';
import { SEVEN } from './samples';

const syncedAt = expect.any(Timestamp);
let ada, receipt, creditId, snooze;

const hold = (phoneId, now = SEVEN) =>
  outcome(ada.call('holdCredit', { creditId, phoneId }, { now }));
const spend = (on, person = ada) => outcome(person.call('spendCredit', { creditId, snooze: on }));

function storeSays(change, services = {}) {
  const { productId, transactionId: originalId } = receipt;
  const purchase = {
    originalId,
    productId,
    accountToken: ada.accountToken,
    price: null,
    ...change,
  };
  replaceServices({ stores: { apple: { lookUp: async () => purchase } }, ...services });
}

beforeEach(async () => {
  ada = await newPerson();
  receipt = await ada.pay('snooze.t099');
  creditId = paymentId(receipt.transactionId);
  snooze = paidSnooze();
});

test("a charge takes the store's price over the phone's", async () => {
  const result = await ada.verify(receipt, snooze, { amountCents: 1, currency: 'EUR' });
  expect(result).toEqual({ recorded: 'charge', proStatus: 'none' });
  expect(await ada.list('charges')).toEqual([
    {
      ...snooze,
      id: creditId,
      storeTransactionId: receipt.transactionId,
      priceTier: 't099',
      amountCents: 99,
      currency: 'USD',
      refundedAt: null,
      syncedAt,
    },
  ]);
});

test("the phone's price stands where the store gives none", async () => {
  const price = { amountCents: 8900, currency: 'INR' };
  storeSays({ price: null });
  await ada.verify(receipt, snooze, price);
  expect(await ada.list('charges')).toMatchObject([price]);
});

test('two snoozes and a replay make two charges and 198 cents', async () => {
  await ada.verify(receipt, snooze);
  expect(await ada.list('wakeEvents')).toEqual([{ paidAmountCents: 99 }]);
  await db.doc(`users/${ada.id}/wakeEvents/${snooze.wakeEventId}`).update({ status: 'awake' });
  await ada.buy('snooze.t099', { ...snooze, snoozeNumber: 2 });
  expect((await ada.verify(receipt, paidSnooze())).recorded).toBe('charge');
  expect(await ada.list('charges')).toHaveLength(2);
  expect(await ada.list('wakeEvents')).toEqual([
    { status: 'awake', paidAmountCents: 198, syncedAt },
  ]);
});

test('simultaneous claims of one receipt count once', async () => {
  expect(await tally(times(3, () => ada.verify(receipt, paidSnooze())))).toEqual({ ok: 3 });
  expect(await ada.list('wakeEvents')).toEqual([{ paidAmountCents: 99 }]);
});

test.each([
  ['a forged receipt', { transactionId: '2000000000000001' }],
  ['a cheap snooze claimed as a dear one', { productId: 'twinbell.snooze.t299' }],
  ['a snooze claimed as Pro', { productId: 'twinbell.pro.lifetime' }],
  ['a product that is not sold', { productId: 'twinbell.snooze.t001' }],
])('%s is refused', async (_, change) => {
  expect(await outcome(ada.verify({ ...receipt, ...change }, snooze))).toBe('receipt-invalid');
  expect(await ada.list('charges')).toEqual([]);
  expect((await ada.profile()).proStatus).toBe('none');
});

test("another account's receipt and credit are refused", async () => {
  const mia = await newPerson();
  expect(await outcome(mia.verify(receipt))).toBe('receipt-foreign');
  await ada.verify(receipt);
  expect(await outcome(mia.verify(receipt))).toBe('receipt-foreign');
  expect(await spend(snooze, mia)).toBe('credit-unavailable');
});

test('a sandbox purchase counts only for a configured tester', async () => {
  storeSays({ sandbox: true });
  expect(await outcome(ada.verify(receipt))).toBe('receipt-invalid');
  storeSays({ sandbox: true }, { sandboxUserIds: [ada.id] });
  expect(await outcome(ada.verify(receipt))).toBe('ok');
});

test('a store without an answer records nothing, so the phone can try again', async () => {
  replaceServices({ stores: { apple: { lookUp: () => Promise.reject(new Error('pending')) } } });
  await expect(ada.verify(receipt, snooze)).rejects.toMatchObject({
    code: 'store-unreachable',
    isPermanent: false,
  });
  expect(await ada.list('charges')).toEqual([]);
});

test('a credit turns into the charge when its snooze is claimed later', async () => {
  expect((await ada.verify(receipt)).recorded).toBe('credit');
  expect((await ada.verify(receipt, snooze)).recorded).toBe('charge');
  expect(await ada.list('credits')).toMatchObject([{ id: creditId, spentAt: SEVEN }]);
});

test('a credit is held by one phone for a day, and spent on one snooze', async () => {
  const [phone, tablet] = [randomUUID(), randomUUID()];
  expect(await hold(phone)).toBe('credit-unavailable');
  await ada.verify(receipt);
  expect([await hold(phone), await hold(phone)]).toEqual(['ok', 'ok']);
  expect(await hold(tablet, SEVEN + DAY - 1)).toBe('credit-unavailable');
  expect(await hold(tablet, SEVEN + DAY)).toBe('ok');

  expect([await spend(snooze), await spend(snooze)]).toEqual(['ok', 'ok']);
  expect(await spend({ ...snooze, snoozeNumber: 2 })).toBe('credit-unavailable');
  expect(await hold(tablet)).toBe('credit-unavailable');
  expect(await ada.list('charges')).toMatchObject([{ ...snooze, id: creditId, amountCents: 99 }]);
});

test('a refund marks the charge and lowers the paid amount, once', async () => {
  await ada.verify(receipt, snooze);
  await ada.tellStore('refund');
  await ada.recheck(SEVEN + DAY);
  expect(await ada.list('charges')).toMatchObject([{ refundedAt: SEVEN }]);
  expect(await ada.list('wakeEvents')).toEqual([{ paidAmountCents: 0 }]);
});

test('a refunded credit buys nothing', async () => {
  await ada.verify(receipt);
  await ada.tellStore('refund');
  expect(await spend(snooze)).toBe('credit-unavailable');
  expect((await ada.verify(receipt, snooze)).recorded).toBe('credit');
  expect(await ada.list('credits')).toMatchObject([{ refundedAt: SEVEN, spentAt: null }]);
});

test('a payment refunded before it is claimed is refused', async () => {
  await ada.tellStore('refund');
  expect(await outcome(ada.verify(receipt))).toBe('receipt-invalid');
});

test('in any order of claims, replays and spending, a payment is one charge or one credit', () => {
  const step = fc.tuple(fc.constantFrom('credit', 'charge', 'spend'), fc.nat(1));
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 3, maxLength: 7 }),
    async (steps) => {
      const mia = await newPerson();
      const receipts = [await mia.pay('snooze.t099'), await mia.pay('snooze.t099')];
      const confirmed = new Set();
      for (const [action, index] of steps) {
        creditId = paymentId(receipts[index].transactionId);
        const bought = { ...snooze, snoozeNumber: index + 1 };
        if (action === 'spend') {
          await spend(bought, mia);
        } else {
          await mia.verify(receipts[index], action === 'charge' ? bought : null);
          confirmed.add(creditId);
        }
      }
      const charges = await mia.list('charges');
      const credits = (await mia.list('credits')).filter(isSpendable);
      expect([...charges, ...credits].map(({ id }) => id).sort()).toEqual([...confirmed].sort());
      expect((await mia.list('wakeEvents'))[0]?.paidAmountCents ?? 0).toBe(99 * charges.length);
    },
  );
  return fc.assert(property, { seed: 5, numRuns: 10 });
});
