import { answerTo } from '@shared/challenges/math';
import { deleteAlarm, skipNext, switchAlarm, undoSkip } from '@/flows/alarms/edit';
import { nextAlarm } from '@/flows/alarms/upcoming';
import { attemptChallenge, tell } from '@/flows/wake/challenge';
import { frontEvent } from '@/flows/wake/transitions';
import { numberedId } from '../support/chance';
import { SEVEN, WEEKDAYS } from '../support/records';
import {
  attempt,
  bedtime,
  historyOf,
  openAt,
  resultsOf,
  ringing,
  setAlarm,
  solve,
  streakOf,
  tapSnooze,
} from '../support/sleeper';
import { DAY, HOUR, local, MINUTE } from '../support/wallClock';
import { settle } from '../support/world';

const ID = numberedId(1);

test('offline, the chosen sound starts on the dot and stops at the miss', async () => {
  const { world, phone } = await bedtime({
    at: '2027-06-07 06:59',
    alarms: [{ soundId: 'camp_bugle' }],
  });
  await phone.setOnline(false);
  await world.passUntil(SEVEN + HOUR - 1);
  expect(phone.heard).toEqual([{ at: SEVEN, source: 'app', soundId: 'camp_bugle' }]);
  expect(phone.isSounding).toBe(true);
  await world.pass(1);
  expect([phone.isSounding, await resultsOf(phone)]).toEqual([false, ['06-07 missed']]);
});

test('on Saturday at 08:00 the next alarm is the weekend one', async () => {
  const alarms = [
    { time: '06:00', repeatDays: WEEKDAYS },
    { time: '09:00', repeatDays: [6, 0] },
  ];
  const { phone } = await bedtime({ at: '2027-06-05 08:00', alarms });
  const { occurrence } = nextAlarm(phone.state, phone.now, phone.zone);
  expect(occurrence.scheduledAt).toBe(local('2027-06-05 09:00'));
});

test('a schedule that the system lost is armed again as it was', async () => {
  const { phone } = await bedtime({ alarms: [{}, { time: '08:00' }] });
  const armed = new Map(phone.notifications.pending);
  await phone.putAway();
  phone.notifications.pending.clear();
  await phone.open();
  expect(phone.notifications.pending).toEqual(armed);
});

test('an edit, a switch and a deletion leave no ghost', async () => {
  const { phone } = await bedtime({ alarms: [{ time: '07:15' }] });
  const times = () => [...phone.notifications.pending.values()].map((it) => it.trigger.time).sort();
  await setAlarm(phone, { time: '08:15' });
  expect(times()[0]).toBe('08:15');
  switchAlarm(phone.session, ID, false);
  await settle();
  expect([times(), phone.state.alarms.length]).toEqual([[], 1]);
  switchAlarm(phone.session, ID, true);
  deleteAlarm(phone.session, ID);
  await settle();
  expect(times()).toEqual([]);
});

test('overlapping alarms share one sound, and each needs its own challenge', async () => {
  const { world, phone } = await ringing({ alarms: [{}, { time: '07:01', soundId: 'music_box' }] });
  await world.pass(2 * MINUTE);
  expect(phone.process.playing).toBe('twin_bell');
  await solve(phone);
  expect([frontEvent(phone.state).time, phone.process.playing]).toEqual(['07:01', 'music_box']);
  await solve(phone);
  expect(phone.isSounding).toBe(false);
});

test.each(['ringing', 'snoozing'])('a %s alarm cannot be changed, only solved', async (status) => {
  const { world, phone } = await ringing();
  if (status === 'snoozing') await tapSnooze(phone);
  const refusals = [deleteAlarm, skipNext, switchAlarm].map((edit) =>
    edit(phone.session, ID, false),
  );
  expect([...refusals, await setAlarm(phone, { time: '09:00' })]).toEqual(Array(4).fill('live'));
  await world.pass(3 * MINUTE);
  await solve(phone);
  await openAt(phone, '2027-06-07 12:00');
  expect((await historyOf(phone)).events).toMatchObject([{ dismissedAt: SEVEN + 3 * MINUTE }]);
  expect(phone.heard.filter(({ at }) => at > SEVEN)).toEqual([]);
});

test('leaving the challenge and killing the app keep the ring, the problem and the run', async () => {
  const { phone } = await ringing({ alarms: [{ difficulty: 'hard' }] });
  attempt(phone, true);
  const [{ id, challenge }] = phone.state.live;
  await tell(phone.session, id, { type: 'challengeClosed' });
  await openAt(phone, '2027-06-07 07:10');
  expect([phone.isSounding, frontEvent(phone.state).challenge]).toEqual([true, challenge]);
  await openAt(phone, '2027-06-07 08:01');
  expect([phone.isSounding, await resultsOf(phone)]).toEqual([false, ['06-07 missed']]);
});

test('three taps on one right answer count once', async () => {
  const { phone } = await ringing({ alarms: [{ difficulty: 'medium' }] });
  const [{ id, challenge }] = phone.state.live;
  const tap = { type: 'mathAnswered', serial: challenge.serial, answer: answerTo(challenge) };
  const verdicts = [1, 2, 3].map(() => attemptChallenge(phone.session, id, tap));
  expect(verdicts).toEqual(['right', 'ignored', 'ignored']);
});

test('the ring after a snooze is stored and armed before the sound stops', async () => {
  const { phone } = await ringing();
  let atSilence;
  phone.app.services.speaker.silence = () => {
    const next = Math.min(...[...phone.notifications.pending.values()].map(({ at }) => at));
    atSilence ??= [next, [...phone.disk.files.values()].join().includes('"snoozing"')];
  };
  await tapSnooze(phone);
  expect(atSilence).toEqual([SEVEN + 5 * MINUTE, true]);
});

test('a one-off rings once, and never for a moment before it was saved', async () => {
  const { phone } = await bedtime({ at: '2027-06-07 07:00', alarms: [{ repeatDays: [] }] });
  await openAt(phone, SEVEN + 5 * DAY);
  expect([await resultsOf(phone), phone.state.alarms[0].enabled]).toEqual([
    ['06-08 missed'],
    false,
  ]);
});

test('a weekend and a skipped day are silent, and leave the streak alone', async () => {
  const { phone } = await bedtime({ at: '2027-06-02 22:00', alarms: [{ repeatDays: WEEKDAYS }] });
  for (const date of ['06-03', '06-04', '06-07', '06-09']) {
    await openAt(phone, `2027-${date} 07:00`);
    await solve(phone);
    skipNext(phone.session, ID);
    if (date !== '06-07') undoSkip(phone.session, ID);
    await settle();
  }
  expect(new Set(phone.heard.map(({ at }) => at)).size).toBe(4);
  expect(streakOf(phone)).toBe(4);
});
