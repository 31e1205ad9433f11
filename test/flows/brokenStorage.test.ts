import { noteSeen } from '@/flows/account/preferences';
import { PAIRED, SEVEN } from '../support/records';
import { bedtime, openAt, resultsOf, ringing, solve, streakOf } from '../support/sleeper';
import { MINUTE, SECOND } from '../support/wallClock';
import { settle } from '../support/world';

const STATE = 'twinbell/accounts/ada/state';
const HISTORY = 'twinbell/accounts/ada/history/';

/** Damages a stored value under a closed app, opens the app, and gives the damaged text. */
async function damage(phone, key, spoil) {
  phone.kill();
  const text = spoil(phone.disk.files.get(key));
  phone.disk.files.set(key, text);
  await phone.open();
  return text;
}

async function twoMonthsOfHistory() {
  const { phone } = await bedtime({ at: '2027-05-30 22:00' });
  for (const date of ['05-31', '06-01']) {
    await openAt(phone, `2027-${date} 07:00`);
    await solve(phone);
  }
  return phone;
}

describe.each([
  ['cut off', (text) => text.slice(0, text.indexOf('"09:00"')), 1],
  ['null', () => 'null', 0],
  ['empty', () => '', 0],
  ['missing the time of one alarm', (text) => text.replace('"time":"09:00",', ''), 1],
])('a state that is %s', (_, spoil, readable) => {
  async function damagedOffline() {
    const { phone } = await bedtime({ alarms: [{}, { time: '09:00' }] });
    await phone.setOnline(false);
    return { phone, text: await damage(phone, STATE, spoil) };
  }

  test('is set aside, reported, and restored from the backup', async () => {
    const { phone, text } = await damagedOffline();
    expect([phone.state.damageNotice, phone.state.alarms.length, phone.faults.length]).toEqual([
      true,
      readable,
      1,
    ]);
    await phone.setOnline(true);
    expect(phone.state.alarms).toHaveLength(2);
    expect([...phone.disk.files.values()]).toContain(text);
  });

  test('disarms nothing until the user has seen the notice', async () => {
    const { phone } = await damagedOffline();
    await openAt(phone, SEVEN);
    expect([phone.heard[0].at, phone.state.live.length]).toEqual([SEVEN, readable]);
    const ringsAtNine = () => [...phone.notifications.pending.keys()].join().includes('09:00');
    expect(ringsAtNine()).toBe(true);
    noteSeen(phone.session, { damageNotice: false });
    await settle();
    expect(ringsAtNine()).toBe(false);
  });
});

test('a damaged value is not overwritten while it cannot be set aside', async () => {
  const { phone } = await bedtime();
  const { storage } = phone.disk;
  const setItem = (key, value) =>
    key.includes('set-aside') ? Promise.reject(new Error('Full')) : storage.setItem(key, value);
  phone.replacedServices = { storage: { ...storage, setItem } };
  const text = await damage(phone, STATE, (whole) => whole.slice(0, -9));
  expect(phone.disk.files.get(STATE)).toBe(text);
});

test('a lost profile costs no Pro alarm and no queued status', async () => {
  const profile = { ...PAIRED, proStatus: 'lifetime' };
  const { world, phone } = await ringing({
    profile,
    alarms: [{}, { time: '09:00' }, { time: '10:00' }],
  });
  world.overrides.postStatus = () => Promise.reject(new Error('Busy'));
  await solve(phone);
  await damage(phone, STATE, (text) => text.replace('"lifetime"', '7'));
  world.overrides = {};
  await world.pass(MINUTE);
  expect(phone.state.alarms.filter(({ enabled }) => enabled)).toHaveLength(3);
  expect(world.account().reports.at(-1).status).toBe('awake');
});

test('storage that cannot be read is not taken for an empty one', async () => {
  const { phone } = await bedtime();
  const before = [new Map(phone.disk.files), new Map(phone.notifications.pending)];
  phone.disk.unreadable = true;
  await phone.restartApp();
  expect(phone.app.state.getState().phase).toBe('storage-failed');
  expect([phone.disk.files, phone.notifications.pending]).toEqual(before);
  phone.disk.unreadable = false;
  await phone.app.start();
  expect(phone.state.alarms).toHaveLength(1);
});

test('a damaged login asks for a sign-in, and disarms nothing', async () => {
  const { phone } = await bedtime();
  await damage(phone, 'twinbell/login', () => '{');
  expect([phone.session, phone.toasts]).toEqual([null, [expect.stringMatching(/sign in/)]]);
  await openAt(phone, SEVEN);
  expect(phone.heard).toHaveLength(1);
});

test('a full disk traps nobody, and the morning is written once there is room', async () => {
  const { world, phone } = await ringing();
  phone.disk.writesLeft = 0;
  await solve(phone);
  expect([phone.isSounding, phone.session.runtime.getState().savingFailed]).toEqual([false, true]);
  phone.disk.writesLeft = Infinity;
  await world.pass(20 * SECOND);
  await phone.restartApp();
  expect(await resultsOf(phone)).toEqual(['06-07 awake']);
});

test('a damaged index is rebuilt from the months', async () => {
  const phone = await twoMonthsOfHistory();
  await phone.setOnline(false);
  await damage(phone, `${HISTORY}index`, () => 'null');
  expect(streakOf(phone)).toBe(2);
});

test('a damaged month comes back from the backup without a restart', async () => {
  const phone = await twoMonthsOfHistory();
  await damage(phone, `${HISTORY}2027-05`, (text) => text.slice(0, -20));
  await phone.session.history.openMonth('2027-05');
  await settle();
  expect([phone.state.damageNotice, await resultsOf(phone)]).toEqual([
    true,
    ['05-31 awake', '06-01 awake'],
  ]);
});
