import { signOut } from '@/flows/account/leave';
import { setMonthlyCap } from '@/flows/account/preferences';
import { snoozeOffer } from '@/flows/money/offer';
import { SEVEN } from '../support/records';
import { bedtime, historyOf, openAt, ringing, solve, tapSnooze } from '../support/sleeper';
import { DAY, MINUTE, SECOND } from '../support/wallClock';
import { settle } from '../support/world';

const PAID = { snoozeMode: 'paid' };
const summaries = (phone) => phone.session.history.index.getState().summaries;
const offer = (phone) => snoozeOffer(phone.state, summaries(phone), phone.state.live[0], phone.now);
const unspent = (phone) => phone.state.credits.filter(({ spentAt }) => spentAt === null);

async function tapped(answer) {
  const { world, phone } = await ringing({ alarms: [PAID] });
  phone.appStore.answer = answer;
  await tapSnooze(phone);
  const approve = async () => {
    phone.appStore.approve();
    await settle();
  };
  return { world, phone, approve };
}

async function withCredit() {
  const { world, phone, approve } = await tapped('pending');
  await approve();
  return { world, phone };
}

test('a one-off snoozed with the server down rings again after a restart, for one charge', async () => {
  const { world, phone } = await ringing({ alarms: [{ ...PAID, repeatDays: [] }] });
  world.server = 'hanging';
  await Promise.all([tapSnooze(phone), tapSnooze(phone)]);
  await openAt(phone, '2027-06-07 07:03');
  expect(phone.isSounding).toBe(false);
  await world.pass(2 * MINUTE);
  expect([phone.isSounding, phone.appStore.confirmed.length]).toEqual([true, 1]);
  expect((await historyOf(phone)).charges).toMatchObject([{ amountCents: 99, snoozeNumber: 1 }]);
});

test("two snoozes and a replayed transaction are two charges, in the store's currency", async () => {
  const { world, phone } = await bedtime({ alarms: [PAID] });
  phone.appStore.currency = 'EUR';
  await openAt(phone, SEVEN);
  for (const expected of [
    { left: 5, endsStreak: false },
    { left: 4, endsStreak: true },
  ]) {
    expect(offer(phone)).toMatchObject({ ...expected, price: { displayPrice: '0.99 EUR' } });
    await tapSnooze(phone);
    await world.pass(5 * MINUTE);
  }
  phone.appStore.announce(phone.appStore.confirmed[0]);
  await solve(phone);
  expect(summaries(phone)).toMatchObject([
    { snoozes: 2, paid: [{ amountCents: 198, currency: 'EUR' }] },
  ]);
  expect(phone.state.credits).toEqual([]);
});

test.each([
  ['cancelled', /cancelled/],
  ['refused', /refused/],
  ['offline', /needs a connection/],
  ['unavailable', /isn't available/],
  ['pending', /waiting for approval/],
  ['slow', /took too long/],
])('when the store is %s, the alarm rings on and a toast says why', async (answer, words) => {
  const { world, phone } = await tapped(answer);
  await world.pass(30 * SECOND);
  expect(phone.toasts).toEqual([expect.stringMatching(words)]);
  expect([phone.isSounding, (await historyOf(phone)).charges]).toEqual([true, []]);
});

test('nothing is bought while the phone is locked or offline', async () => {
  const { phone } = await bedtime({ engine: 'android', alarms: [PAID] });
  phone.system.locked = true;
  await openAt(phone, SEVEN);
  await tapSnooze(phone);
  await phone.setOnline(false);
  await tapSnooze(phone);
  expect(phone.toasts.join()).toMatch(/^Unlock.*needs a connection/);
  expect(phone.appStore.confirmed).toEqual([]);
});

test('nothing is bought if the last chance to snooze passes while the store is asked', async () => {
  const { world, phone } = await ringing({ alarms: [PAID] });
  await openAt(phone, '2027-06-07 07:53');
  phone.app.services.billing.unfinished = () => world.pass(SECOND).then(() => []);
  await tapSnooze(phone);
  await settle();
  expect([phone.session.runtime.getState().checkout, phone.appStore.confirmed]).toEqual([null, []]);
});

describe('a credit', () => {
  test('comes of a payment after the timeout, though no timer ran behind the sheet', async () => {
    const { world, phone, approve } = await tapped('slow');
    world.now += 31 * SECOND;
    await approve();
    expect([phone.isSounding, unspent(phone).length]).toEqual([true, 1]);
  });

  test('comes of a payment after the challenge, and pays for one snooze on a later day', async () => {
    const { world, phone, approve } = await tapped('slow');
    await solve(phone);
    await approve();
    await openAt(phone, SEVEN + DAY);
    await tapSnooze(phone);
    expect([phone.isSounding, unspent(phone), phone.appStore.confirmed.length]).toEqual([
      false,
      [],
      1,
    ]);
    expect(world.account().feeds.charges.all()).toMatchObject([{ localDate: '2027-06-08' }]);
  });

  test('comes of a payment after signing out, for that account alone', async () => {
    const { phone, approve } = await tapped('slow');
    await solve(phone);
    await signOut(phone.app, phone.session);
    await approve();
    expect(unspent(await phone.signIn('cy'))).toHaveLength(0);
    await signOut(phone.app, phone.session);
    expect(unspent(await phone.signIn('ada'))).toHaveLength(1);
  });

  test('is kept when the server cannot be reached', async () => {
    const { world, phone } = await withCredit();
    world.server = 'down';
    await tapSnooze(phone);
    expect([phone.isSounding, unspent(phone).length]).toEqual([true, 1]);
  });

  test('is not spent by an answer that comes after the user was told no', async () => {
    const { world, phone } = await withCredit();
    let answer;
    world.overrides.holdCredit = () => new Promise((resolve) => (answer = resolve));
    await tapSnooze(phone);
    await world.pass(35 * SECOND);
    answer();
    await settle();
    expect([phone.isSounding, unspent(phone).length]).toEqual([true, 1]);
  });
});

describe('the monthly cap', () => {
  test('hides a snooze that would pass it, also after midnight on the last of the month', async () => {
    const { world, phone } = await bedtime({
      at: '2027-06-30 23:57',
      alarms: [{ ...PAID, time: '23:58' }],
    });
    setMonthlyCap(phone.session, 150);
    await world.pass(MINUTE);
    await tapSnooze(phone);
    await world.pass(5 * MINUTE);
    expect(offer(phone)).toEqual({ available: false, reason: 'capped' });
    await openAt(phone, '2027-07-01 23:58');
    expect(offer(phone).available).toBe(true);
  });

  test('can be lowered but not raised while live, and does not hold back a credit', async () => {
    const { phone } = await withCredit();
    expect(setMonthlyCap(phone.session, 0)).toBeNull();
    expect(setMonthlyCap(phone.session, null)).toMatch(/can't be raised/);
    expect(offer(phone)).toMatchObject({ available: true, credit: { amountCents: 99 } });
  });
});
