import { Refusal } from '@shared/api/refusals';
import { setPreferences } from '@/flows/account/preferences';
import { createInvite, joinInvite, unpair } from '@/flows/partner/pairing';
import { numberedId } from '../support/chance';
import { aMorning, aQuestion, aSharedAlarm, aSnapshot, PAIRED, SEVEN } from '../support/records';
import { bedtime } from '../support/sleeper';
import { DAY, HOUR, MINUTE } from '../support/wallClock';
import { settle } from '../support/world';

async function paired() {
  const { world, phone } = await bedtime({ profile: PAIRED });
  const publish = (patch) => {
    world.statuses.set(patch.userId ?? 'ben', aSnapshot(patch));
    return world.publish();
  };
  world.account().questions = [aQuestion()];
  await publish({});
  return { world, phone, publish };
}

test.each([
  ['a wait', (phone) => phone.world.pass(2000)],
  ['a new token', (phone) => phone.process.emit('token')],
  ['a reconnection', (phone) => phone.setOnline(false).then(() => phone.setOnline(true))],
  ['a return to the app', (phone) => phone.putAway().then(() => phone.open())],
])('a listener that failed comes back after %s', async (_, recover) => {
  const { phone, publish } = await paired();
  phone.brokenListeners.add('status');
  await publish({ displayName: 'Benjamin' });
  phone.brokenListeners.clear();
  expect(phone.state.partnerStatus.displayName).toBe('Ben');
  await recover(phone);
  await settle();
  expect(phone.state.partnerStatus.displayName).toBe('Benjamin');
});

test("being turned away from the partner's status reveals an unpairing", async () => {
  const { world, phone, publish } = await paired();
  world.overrides.postStatus = () => Promise.reject(new Refusal('not-paired'));
  phone.brokenListeners.add('status');
  await publish({});
  expect(phone.state).toMatchObject({ partnerStatus: null, questions: [] });
});

test('offline, the last known partner survives a restart', async () => {
  const { phone } = await paired();
  await phone.setOnline(false);
  expect(phone.session.runtime.getState().contactLostAt).toBe(phone.now);
  await phone.restartApp();
  expect(phone.state).toMatchObject({ profile: PAIRED, partnerStatus: { displayName: 'Ben' } });
});

test('unpairing forgets the partner at once, and the next pairing is followed', async () => {
  const { world, phone, publish } = await paired();
  world.overrides.unpair = () => world.changeProfile({ pairingId: null, partnerId: null });
  await unpair(phone.session);
  await settle();
  expect([...phone.disk.files.values()].join()).not.toMatch(/Ben|Where did we meet/);

  const pairing = { pairingId: numberedId(801), partnerId: 'cy' };
  world.overrides.joinInvite = ({ code }) => code === 'ABC234' && pairing;
  expect(await joinInvite(phone.session, 'abc-234', numberedId(5))).toBeNull();
  await publish({ userId: 'cy', displayName: 'Cy', pairingId: pairing.pairingId });
  expect(phone.state.partnerStatus.displayName).toBe('Cy');
});

test('creating an invite offline gives one message and no retries', async () => {
  const { world, phone } = await bedtime();
  await phone.setOnline(false);
  world.calls = [];
  expect(await createInvite(phone.session)).toMatch(/offline/);
  await phone.setOnline(true);
  await world.pass(HOUR);
  expect(world.calls).toEqual([]);
});

test('a check-in reminder is armed when chosen, and withdrawn when the partner is up', async () => {
  const { phone, publish } = await paired();
  const nextReminder = () =>
    Math.min(
      ...[...phone.notifications.pending.values()].filter((it) => !it.sound).map(({ at }) => at),
    );
  await publish({ schedule: [aSharedAlarm()] });
  expect(nextReminder()).toBe(Infinity);
  setPreferences(phone.session, { checkIn: { afterMinutes: 10, fromHour: 6, untilHour: 22 } });
  await settle();
  expect(nextReminder()).toBe(SEVEN + 10 * MINUTE);
  await publish({ schedule: [aSharedAlarm()], mornings: [aMorning()] });
  expect(nextReminder()).toBe(SEVEN + DAY + 10 * MINUTE);
});
