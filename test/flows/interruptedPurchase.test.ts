import fc from 'fast-check';
import { historyOf, openAt, ringing, solve, tapSnooze } from '../support/sleeper';
import { MINUTE, SECOND } from '../support/wallClock';
import { settle } from '../support/world';

const INTERRUPTIONS = {
  kill: (phone) => phone.kill(),
  'lost network': (phone) => void phone.setOnline(false),
  'full disk': (phone) => (phone.disk.writesLeft = 0),
};

/** Resolves to whether the purchase had that many steps. */
async function purchase(phone, { answer, interruption, atStep, replays }) {
  const { process, appStore, world } = phone;
  process.interrupt(atStep, () => INTERRUPTIONS[interruption](phone));
  appStore.answer = answer;
  await tapSnooze(phone);
  if (answer === 'slow') await world.pass(31 * SECOND);
  appStore.approve();
  await settle();
  const wasInterrupted = !process.interrupt(Infinity);

  phone.online = true;
  phone.disk.writesLeft = Infinity;
  await openAt(phone, world.now + 5 * MINUTE);
  if (replays) [...appStore.confirmed, ...appStore.confirmed].forEach(appStore.announce);
  await settle();
  return wasInterrupted;
}

async function expectBalancedAfter(purchases) {
  const { world, phone } = await ringing({ alarms: [{ snoozeMode: 'paid', repeatDays: [] }] });
  // Arming takes a hundred calls, which would only hide the steps that matter here.
  phone.notifications.permission = 'denied';
  await phone.restartApp();
  let wasInterrupted;
  for (const next of purchases) wasInterrupted = await purchase(phone, next);
  await solve(phone);
  await phone.restartApp();

  const { events, charges } = await historyOf(phone);
  const { feeds } = world.account();
  const paid = phone.appStore.confirmed.map(({ receipt }) => receipt.transactionId);
  const accountedFor = (...records) =>
    records
      .flat()
      .filter((it) => !it.spentAt)
      .map((it) => it.storeTransactionId)
      .sort();
  expect(accountedFor(charges, phone.state.credits)).toEqual(paid);
  expect(accountedFor(feeds.charges.all(), feeds.credits.all())).toEqual(paid);
  expect(events).toMatchObject([
    { snoozeCount: charges.length, paidAmountCents: 99 * charges.length },
  ]);
  expect(phone.appStore.unfinished).toEqual([]);
  return wasInterrupted;
}

describe.each(Object.keys(INTERRUPTIONS))(
  'payments equal snoozes plus credits after a %s',
  (interruption) => {
    const EARN_CREDIT = { answer: 'pending', atStep: Infinity };

    test.each([
      ['a purchase', [], 'purchased'],
      ['a late payment', [], 'pending'],
      ['spending a credit', [EARN_CREDIT], 'purchased'],
    ])('at every step of %s', async (_, earlier, answer) => {
      const last = { answer, interruption, atStep: 0, replays: true };
      while (await expectBalancedAfter([...earlier, last])) last.atStep++;
      expect(last.atStep).toBeGreaterThan(5);
    });
  },
);

test('payments equal snoozes plus credits after any series of interrupted purchases', async () => {
  const purchases = fc.record({
    answer: fc.constantFrom('purchased', 'slow', 'pending', 'cancelled'),
    interruption: fc.constantFrom(...Object.keys(INTERRUPTIONS)),
    atStep: fc.nat(16),
    replays: fc.boolean(),
  });
  const series = fc.array(purchases, { minLength: 2, maxLength: 7 });
  const balances = async (all) => void (await expectBalancedAfter(all));
  await fc.assert(fc.asyncProperty(series, balances), { seed: 1, numRuns: 40 });
});
