import { setPreferences } from '@/flows/account/preferences';
import { deleteAlarm, switchAlarm } from '@/flows/alarms/edit';
import { numberedId } from '../support/chance';
import { Phone } from '../support/phone';
import { PAIRED, SEVEN } from '../support/records';
import {
  bedtime,
  historyOf,
  openAt,
  resultsOf,
  ringing,
  setAlarm,
  solve,
  tapSnooze,
} from '../support/sleeper';
import { DAY, HOUR, MINUTE } from '../support/wallClock';
import { settle } from '../support/world';

async function twoPhones(setting) {
  const { world, phone } = await bedtime(setting);
  return { world, phone, spare: await new Phone(world).signIn() };
}

test('a new phone shows the same alarms and history, and later launches read only changes', async () => {
  const { world, phone } = await ringing({ alarms: [{ snoozeMode: 'paid' }] });
  await tapSnooze(phone);
  await solve(phone);
  const [{ alarms }, history] = [phone.state, await historyOf(phone)];
  phone.kill();
  await world.pass(3 * DAY + 10 * MINUTE);
  const next = await new Phone(world).signIn();
  expect([next.state.alarms, await historyOf(next), next.isSounding]).toEqual([
    alarms,
    history,
    false,
  ]);
  next.documentsRead = 0;
  await next.restartApp();
  expect(next.documentsRead).toBe(0);
});

test('a challenge solved on one phone silences the other', async () => {
  const { world, phone, spare } = await twoPhones({ at: '2027-06-07 06:59' });
  await world.pass(MINUTE);
  expect(spare.isSounding).toBe(true);
  await solve(phone);
  expect([spare.isSounding, await resultsOf(spare)]).toEqual([false, ['06-07 awake']]);
});

test.each(['awake', 'missed'])('awake beats missed when %s is backed up first', async (first) => {
  const { phone, spare } = await twoPhones();
  await Promise.all([phone.setOnline(false), spare.setOnline(false)]);
  spare.kill();
  await openAt(phone, SEVEN);
  await solve(phone);
  await openAt(spare, SEVEN + HOUR);
  for (const each of first === 'awake' ? [phone, spare] : [spare, phone])
    await each.setOnline(true);
  expect([await resultsOf(phone), await resultsOf(spare)]).toEqual([
    ['06-07 awake'],
    ['06-07 awake'],
  ]);
});

test('the later edit wins, whichever arrives last, and unsent preferences are kept', async () => {
  const { world, phone, spare } = await twoPhones();
  await spare.setOnline(false);
  await setAlarm(spare, { time: '06:00' });
  setPreferences(spare.session, { defaultSoundId: 'music_box' });
  await world.pass(MINUTE);
  await setAlarm(phone, { time: '08:00' });
  setPreferences(phone.session, { nudgesMuted: true });
  await spare.setOnline(true);
  const profile = { defaultSoundId: 'music_box', nudgesMuted: true };
  for (const { state } of [phone, spare])
    expect(state).toMatchObject({ alarms: [{ time: '08:00' }], profile });
});

test('a deletion stays deleted, even against a later edit', async () => {
  const { world, phone, spare } = await twoPhones();
  await spare.setOnline(false);
  deleteAlarm(phone.session, numberedId(1));
  await world.pass(MINUTE);
  await setAlarm(spare, { time: '06:00' });
  await spare.setOnline(true);
  expect([phone.state.alarms, spare.state.alarms, spare.notifications.pending.size]).toEqual([
    [],
    [],
    0,
  ]);
});

test.each(['kill', 'putAway'])(
  'a phone left offline (%s) invents no miss for a deleted alarm',
  async (leave) => {
    const { world, phone, spare } = await twoPhones({ profile: PAIRED });
    await spare.setOnline(false);
    await spare[leave]();
    deleteAlarm(phone.session, numberedId(1));
    await phone.putAway();
    await world.pass(3 * DAY);
    await spare.open();
    await spare.setOnline(true);
    expect([await resultsOf(phone), await resultsOf(spare), world.account().reports]).toEqual([
      [],
      [],
      [],
    ]);
  },
);

test('a phone in a drawer adds no miss for a holiday, and drops none that was real', async () => {
  const { world, phone, spare } = await twoPhones();
  spare.kill();
  switchAlarm(phone.session, numberedId(1), false);
  await settle();
  await openAt(phone, '2027-06-09 22:00');
  await setAlarm(phone);
  await openAt(phone, '2027-06-10 12:00');
  await openAt(spare, world.now);
  for (const each of [phone, spare]) expect(await resultsOf(each)).toEqual(['06-10 missed']);
});

test('a phone in a drawer does not switch off a one-off that was moved on the other', async () => {
  const { phone, spare } = await twoPhones({ alarms: [{ repeatDays: [] }] });
  spare.kill();
  await phone.world.pass(MINUTE);
  await setAlarm(phone, { repeatDays: [], time: '09:00' });
  await phone.putAway();
  await openAt(spare, '2027-06-07 08:30');
  await openAt(phone, '2027-06-07 09:00');
  expect([phone.heard[0]?.at, await resultsOf(spare)]).toEqual([phone.now, []]);
  expect(phone.isSounding).toBe(true);
});

test('a phone that has not yet heard of Pro does not switch off the third alarm', async () => {
  const { world, phone, spare } = await twoPhones({ alarms: [{}, {}] });
  spare.kill();
  await world.changeProfile({ proStatus: 'lifetime' });
  await setAlarm(phone, { id: numberedId(3), time: '09:00' });
  spare.brokenListeners.add('profile');
  await spare.open();
  spare.brokenListeners.clear();
  await world.pass(MINUTE);
  for (const { state } of [phone, spare])
    expect(state.alarms.filter((it) => it.enabled)).toHaveLength(3);
});

test('a payment that the store also shows to the other phone is no credit there', async () => {
  const { world, phone, spare } = await twoPhones({
    at: '2027-06-07 06:59',
    alarms: [{ snoozeMode: 'paid' }],
  });
  await world.pass(MINUTE);
  await tapSnooze(phone);
  spare.appStore.announce(phone.appStore.confirmed[0]);
  await settle();
  expect(spare.state.credits.filter(({ spentAt }) => spentAt === null)).toEqual([]);
});
