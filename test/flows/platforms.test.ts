import { readinessChecks } from '@/flows/alarms/readiness';
import { runWhileLive } from '@/flows/wake/headless';
import { PAIRED, SEVEN } from '../support/records';
import {
  bedtime,
  openAt,
  resultsOf,
  ringing,
  setAlarm,
  solve,
  tapSnooze,
} from '../support/sleeper';
import { DAY, HOUR, local, MINUTE, SECOND } from '../support/wallClock';
import { settle } from '../support/world';

/** Closes the app until an instant, and gives the minutes after 07:00 at which a sound started. */
async function sleepUntil(phone, at) {
  phone.kill();
  phone.heard = [];
  await phone.world.passUntil(at);
  return [...new Set(phone.heard.map((sound) => (sound.at - SEVEN) / MINUTE))];
}

const failedChecks = ({ session }) =>
  readinessChecks(session.runtime.getState())
    .filter(({ passes }) => !passes)
    .map(({ id }) => id);

describe.each([
  ['Android', 'android'],
  ['iOS with AlarmKit', 'alarmKit'],
  ['notifications alone', 'none'],
])('on %s', (_, engine) => {
  const hasSystemAlarm = engine !== 'none';

  test('a killed app rings, rings again after a snooze, and is silent once solved', async () => {
    const { phone } = await bedtime({ engine });
    expect(await sleepUntil(phone, SEVEN)).toEqual([0]);
    await phone.open();
    await tapSnooze(phone);
    expect(phone.isSounding).toBe(false);
    expect(await sleepUntil(phone, SEVEN + 5 * MINUTE)).toEqual([5]);
    await phone.open();
    await solve(phone);
    expect(await sleepUntil(phone, SEVEN + DAY)).toEqual([1440]);
  });

  test('two sounds never compete while the app is open', async () => {
    const { world, phone } = await ringing({ engine });
    phone.heard = [];
    await world.pass(5 * MINUTE);
    expect(phone.heard).toEqual([]);
    expect([phone.system.sounding, phone.process.playing === null]).toEqual([
      hasSystemAlarm,
      hasSystemAlarm,
    ]);
  });

  test('a phone that is off at 07:00 rings soon after it starts', async () => {
    const { world, phone } = await bedtime({ engine, at: '2027-06-07 06:50' });
    await phone.reboot(21 * MINUTE);
    await world.pass(4 * MINUTE);
    expect(phone.heard).not.toEqual([]);
    await phone.open();
    expect(phone.state.live).toMatchObject([{ status: 'ringing', firstRangAt: SEVEN }]);
  });

  test("the system's Stop never buys more than two minutes of quiet", async () => {
    const { phone } = await ringing({ engine });
    for (let minute = 2; minute < 60; minute += 2) {
      phone.system.pressStop();
      expect(await sleepUntil(phone, SEVEN + minute * MINUTE)).not.toEqual([]);
    }
    await phone.open();
    expect(phone.isSounding).toBe(true);
  });

  test('a revoked notification permission is shown, and giving it back re-arms', async () => {
    const { phone } = await bedtime({ engine });
    phone.notifications.permission = 'denied';
    await phone.restartApp();
    expect(failedChecks(phone)).toEqual(['notifications']);
    expect(await sleepUntil(phone, SEVEN)).toEqual(hasSystemAlarm ? [0] : []);
    phone.notifications.permission = 'granted';
    await phone.open();
    expect(phone.notifications.pending.size).toBeGreaterThan(12);
  });

  test('without the alarm permission the backstop rings, and on time once the app knows', async () => {
    const { phone } = await bedtime({ engine });
    phone.system.allowed = false;
    expect((await sleepUntil(phone, SEVEN + HOUR))[0]).toBe(hasSystemAlarm ? 1 : 0);
    await phone.open();
    expect(failedChecks(phone)).toHaveLength(hasSystemAlarm ? 1 : 0);
    expect(await sleepUntil(phone, SEVEN + DAY)).toEqual([1440]);
  });

  test.each(['Asia/Kolkata', 'America/New_York'])(
    'unopened in %s, it rings at 07:00 there',
    async (zone) => {
      const { phone } = await bedtime({ engine });
      phone.zone = zone;
      await sleepUntil(phone, local('2027-06-07 07:00', zone));
      expect(phone.heard.at(-1).at).toBe(phone.now);
      await phone.open();
      await solve(phone);
      expect(await resultsOf(phone)).toEqual(['06-07 awake']);
      expect(await sleepUntil(phone, phone.now + DAY - 1)).toEqual([]);
    },
  );

  test('30 days unopened, every morning rings and then reads missed', async () => {
    const { phone } = await bedtime({ engine });
    const minutes = await sleepUntil(phone, SEVEN + 30 * DAY - 1);
    expect(minutes.filter((minute) => minute % 1440 === 0)).toHaveLength(30);
    expect(minutes.filter((minute) => minute % 1440 >= 60)).toEqual([]);
    await phone.open();
    expect(await resultsOf(phone)).toEqual(Array(30).fill(expect.stringContaining('missed')));
  });

  test.each(['throws', 'hangs'])(
    'when the native module %s, notifications and the app ring',
    async (fault) => {
      const { world, phone } = await bedtime({ engine, alarms: [] });
      phone.system.fault = fault;
      await setAlarm(phone);
      await world.pass(10 * SECOND);
      await openAt(phone, SEVEN);
      expect(phone.heard.map(({ source }) => source)).toEqual(['notification', 'app']);
      await solve(phone);
      await world.pass(2 * SECOND);
      expect(phone.isSounding).toBe(false);
    },
  );

  test('a module that fails just as the challenge is solved is told again', async () => {
    const { world, phone } = await ringing({ engine });
    phone.system.fault = 'throws';
    await solve(phone);
    phone.system.fault = null;
    await world.pass(20 * SECOND);
    expect(phone.isSounding).toBe(false);
  });
});

test("an iOS alert swiped away over the open app returns, since the app's volume may be zero", async () => {
  const { world, phone } = await ringing({ engine: 'alarmKit' });
  phone.system.swipeAway();
  await world.pass(MINUTE);
  expect(phone.process.playing).not.toBeNull();
  await world.pass(MINUTE);
  expect([phone.system.sounding, phone.process.playing]).toEqual([true, null]);
});

test('Android tells the partner "ringing" with no screen', async () => {
  const { world, phone } = await bedtime({ engine: 'android', profile: PAIRED });
  await sleepUntil(phone, SEVEN);
  expect(world.account().reports).toMatchObject([{ status: 'ringing', observedAt: SEVEN }]);
});

test('the Android task gives a slow server ten seconds to hear of the wake-up', async () => {
  const { world, phone } = await ringing({ engine: 'android', profile: PAIRED });
  const ended = jest.fn();
  void runWhileLive(phone.app).then(ended);
  await settle();
  world.server = 'hanging';
  await solve(phone);
  await world.pass(9 * SECOND);
  expect(ended).not.toHaveBeenCalled();
  await world.pass(SECOND);
  expect(ended).toHaveBeenCalled();
});
