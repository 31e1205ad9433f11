import { Refusal } from '@shared/api/refusals';
import { reportOf } from '@shared/wake/event';
import { enqueue } from '@/flows/outbox/queue';
import { numberedId } from '../support/chance';
import { aLiveEvent, PAIRED, SEVEN } from '../support/records';
import { bedtime, openAt, ringing, solve, tapSnooze } from '../support/sleeper';
import { HOUR, MINUTE, SECOND } from '../support/wallClock';

const numbers = (length) => Array.from({ length }, (_, index) => index);
const posts = (world) => world.calls.filter(({ name }) => name === 'postStatus');
const arrived = (world) => world.account().reports.map(({ observedAt }) => observedAt);

/** An offline phone with statuses queued, observed at 0, 1, 2 and so on. */
async function withBacklog(length) {
  const { world, phone } = await bedtime({ profile: PAIRED });
  await phone.setOnline(false);
  const { pairingId } = PAIRED;
  const entries = numbers(length).map((at) => ({
    kind: 'status',
    pairingId,
    report: reportOf(aLiveEvent(), at),
  }));
  await phone.session.change((state) => enqueue(state, ...entries));
  return { world, phone };
}

test('a morning spent offline leaves in order after a restart, dated as it was observed', async () => {
  const { world, phone } = await withBacklog(0);
  await openAt(phone, SEVEN);
  await tapSnooze(phone);
  await world.pass(6 * MINUTE);
  await solve(phone);
  await openAt(phone, SEVEN + 5 * HOUR);
  await phone.setOnline(true);
  const told = world
    .account()
    .reports.map((it) => `${it.status} ${(it.observedAt - SEVEN) / MINUTE}`);
  expect(told).toEqual(['ringing 0', 'snoozing 0', 'ringing 5', 'awake 6']);
  expect(phone.state.outbox).toEqual([]);
});

test('an unshared alarm posts nothing', async () => {
  const { world, phone } = await ringing({
    profile: PAIRED,
    alarms: [{ shareWithPartner: false }],
  });
  await solve(phone);
  expect(posts(world)).toEqual([]);
});

test('1,000 statuses leave in order, in four calls', async () => {
  const { world, phone } = await withBacklog(1000);
  await phone.setOnline(true);
  expect(arrived(world)).toEqual(numbers(1000));
  expect(posts(world)).toHaveLength(4);
});

test('retries slow down to about five minutes, and a return to the app retries at once', async () => {
  const { world, phone } = await withBacklog(1);
  world.server = 'down';
  await phone.setOnline(true);
  await world.pass(HOUR);
  const waits = posts(world)
    .slice(1)
    .map(({ at }, index) => at - posts(world)[index].at);
  expect(waits[0]).toBeLessThan(2 * SECOND);
  expect(waits.length).toBeLessThan(25);
  expect(Math.max(...waits)).toBeLessThanOrEqual(6.25 * MINUTE);
  world.server = 'up';
  await phone.putAway();
  await phone.open();
  expect(arrived(world)).toEqual([0]);
});

test('a permanent refusal costs only the entry that was refused', async () => {
  const { world, phone } = await withBacklog(20);
  world.overrides.postStatus = (request) => {
    if (request.reports.some(({ observedAt }) => observedAt === 7))
      throw new Refusal('bad-request');
    world.account().handlers.postStatus(request);
  };
  await phone.setOnline(true);
  expect(arrived(world)).toEqual(numbers(20).filter((at) => at !== 7));
  expect([phone.state.outbox, phone.faults.length]).toEqual([[], 1]);
});

test.each(['unauthenticated', 'internal'])('the refusal %s drops nothing', async (code) => {
  const { world, phone } = await withBacklog(3);
  world.overrides.postStatus = () => Promise.reject(new Refusal(code));
  await phone.setOnline(true);
  world.overrides = {};
  await world.pass(MINUTE);
  expect(arrived(world)).toEqual([0, 1, 2]);
});

test('statuses queued under one pairing never reach the next', async () => {
  const { world, phone } = await withBacklog(100);
  await world.changeProfile({ pairingId: numberedId(801), partnerId: 'cy' });
  phone.brokenListeners.add('profile');
  await phone.setOnline(true);
  expect([posts(world).length, phone.state.outbox]).toEqual([1, []]);
  phone.brokenListeners.clear();
  await world.pass(MINUTE);
  await openAt(phone, SEVEN);
  expect(arrived(world)).toEqual([SEVEN]);
});

test('a receipt that waits for the store holds up no status', async () => {
  const { world, phone } = await ringing({ profile: PAIRED, alarms: [{ snoozeMode: 'paid' }] });
  world.overrides.verifyPurchase = () => Promise.reject(new Refusal('store-unreachable'));
  await tapSnooze(phone);
  await solve(phone);
  expect(world.account().reports.at(-1).status).toBe('awake');
  expect(phone.state.outbox).toMatchObject([{ kind: 'purchase' }]);
});
