import { deleteAlarm, swapAlarms, switchAlarm } from '@/flows/alarms/edit';
import { buyPro, restorePurchases } from '@/flows/money/pro';
import { numberedId } from '../support/chance';
import { Phone } from '../support/phone';
import { SEVEN } from '../support/records';
import { bedtime, openAt, ringing, setAlarm } from '../support/sleeper';
import { DAY } from '../support/wallClock';
import { settle } from '../support/world';

const SUBSCRIBER = {
  profile: { proStatus: 'subscription', proExpiresAt: SEVEN },
  alarms: [{ time: '09:00' }, { challengeType: 'getup', wakeCodeValue: 'soap' }, { time: '08:00' }],
};
const enabledTimes = (alarms) =>
  alarms
    .filter((it) => it.enabled)
    .map((it) => it.time)
    .sort();

test('the free plan holds two alarms, on or off, and only math', async () => {
  const { phone } = await bedtime({ alarms: [{}, {}] });
  switchAlarm(phone.session, numberedId(2), false);
  expect(await setAlarm(phone, { id: numberedId(3) })).toBe('free-limit');
  expect(await setAlarm(phone, { challengeType: 'partner' })).toBe('needs-pro');
});

test('a lapse leaves the two earliest on, names the rest, and lets the user swap', async () => {
  const { world, phone } = await bedtime(SUBSCRIBER);
  await world.changeProfile({ proStatus: 'none' });
  expect(enabledTimes(phone.state.alarms)).toEqual(['07:00', '08:00']);
  expect(phone.state.lapsedAlarmIds).toEqual([numberedId(1)]);
  expect(switchAlarm(phone.session, numberedId(1), true)).toBe('two-enabled');
  expect(swapAlarms(phone.session, numberedId(3), numberedId(1))).toBeNull();
  await settle();
  expect(enabledTimes(world.account().feeds.alarms.all())).toEqual(['07:00', '09:00']);
});

test('after a lapse a Pro challenge rings as math, and its settings stay', async () => {
  const { world, phone } = await bedtime(SUBSCRIBER);
  await world.changeProfile({ proStatus: 'none' });
  await openAt(phone, SEVEN);
  expect(phone.state.live[0].challengeType).toBe('math');
  expect(phone.state.alarms[1]).toMatchObject(SUBSCRIBER.alarms[1]);
});

test('a lapse does not end a ring, and a refused swap switches nothing off', async () => {
  const { world, phone } = await ringing({
    ...SUBSCRIBER,
    alarms: [{}, { time: '04:00' }, { time: '05:00' }],
  });
  await world.changeProfile({ proStatus: 'none' });
  expect(swapAlarms(phone.session, numberedId(2), numberedId(1))).toBe('live');
  expect([phone.isSounding, enabledTimes(phone.state.alarms)]).toEqual([true, ['04:00', '05:00']]);
});

test('being offline past the expiry is no lapse', async () => {
  const { phone } = await bedtime(SUBSCRIBER);
  await phone.setOnline(false);
  await openAt(phone, SEVEN + 5 * DAY);
  expect([enabledTimes(phone.state.alarms).length, phone.state.live[0].challengeType]).toEqual([
    3,
    'getup',
  ]);
});

test('an alarm that the server refuses stays on its phone, and is backed up once there is room', async () => {
  const { world, phone } = await bedtime();
  const other = await new Phone(world).signIn();
  await phone.setOnline(false);
  await setAlarm(other, { id: numberedId(2), time: '08:00' });
  await setAlarm(phone, { id: numberedId(3), time: '09:00' });
  await phone.setOnline(true);
  expect([phone.state.alarms.length, phone.state.refusedAlarmIds]).toEqual([3, [numberedId(3)]]);
  deleteAlarm(phone.session, numberedId(1));
  await settle();
  expect(other.state.alarms.map(({ time }) => time)).toEqual(['08:00', '09:00']);
});

test('Pro bought while the server is down unlocks only once the server has seen it', async () => {
  const { world, phone } = await bedtime();
  world.server = 'down';
  expect(await buyPro(phone.session, 'lifetime')).toMatch(/Pro unlocks/);
  expect(phone.state.profile.proStatus).toBe('none');
  world.server = 'up';
  await phone.restartApp();
  expect([phone.state.profile.proStatus, phone.appStore.unfinished]).toEqual(['lifetime', []]);
});

test('Restore brings back what the store account owns, and says when that is nothing', async () => {
  const { world, phone } = await bedtime();
  expect(await restorePurchases(phone.session)).toMatch(/no Pro purchase/);
  expect(await buyPro(phone.session, 'lifetime')).toBeNull();
  await world.changeProfile({ proStatus: 'none' });
  expect(await restorePurchases(phone.session)).toBe('Pro is restored.');
});
