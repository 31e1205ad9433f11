import fc from 'fast-check';
import { numberedId, seededChance } from '../../test/support/chance';
import { NotificationCentre } from '../../test/support/notificationCentre';
import {
  aLiveEvent,
  anAlarm,
  aPlanInput,
  EVERY_DAY,
  SEVEN,
  WEEKDAYS,
} from '../../test/support/records';
import { DAY, HOUR, local, MINUTE, passings, SECOND, ZONES } from '../../test/support/wallClock';
import { drawSurpriseSounds } from '../alarms/sound';
import { alarmIdOf, planNotifications } from './notifications';

const IOS = { slots: 64, isBackstop: false, quietUntil: 0, reminders: [] };
const plan = (input, options) => planNotifications(aPlanInput(input), { ...IOS, ...options });
const hourly = (count, patch) =>
  Array.from({ length: count }, (_, index) =>
    anAlarm({ id: numberedId(index), time: `${10 + index}:00`, ...patch }),
  );

function firings(input, options, days) {
  const { now, timeZone } = aPlanInput(input);
  const centre = new NotificationCentre(false);
  plan(input, options).notifications.forEach(centre.calls.schedule);
  return centre.deliver(now, now + days * DAY, timeZone);
}
const minutesPastSeven = (input, options, days = 0.5) =>
  firings(input, options, days).map(({ at }) => (at - SEVEN) / MINUTE);

test.each([5, 9, 15])(
  'a %i-minute repeat is armed for the full hour, with rings between',
  (step) => {
    const minutes = minutesPastSeven({ alarms: [anAlarm({ snoozeMinutes: step })] });
    for (let minute = 0; minute < 60; minute += step) expect(minutes).toContain(minute);
    expect(minutes.slice(0, 4)).toEqual([0, 1, 2, 3]);
    expect(minutes.at(-1)).toBe(58);
  },
);

test('slots go to first rings, the nearest repeats, its extra rings, then later repeats', () => {
  const roles = plan({}).notifications.map(({ at, trigger }) => {
    if (trigger.kind === 'daily') return 'first';
    if (at >= SEVEN + HOUR) return 'later';
    return (at - SEVEN) % (5 * MINUTE) === 0 ? 'repeat' : 'extra';
  });
  const runs = roles.filter((role, index) => role !== roles[index - 1]);
  expect(runs).toEqual(['first', 'repeat', 'extra', 'later']);
});

test('when first rings overflow, the nearest win and the plan says until when', () => {
  const { notifications, coveredUntil } = plan({ alarms: hourly(13, { repeatDays: WEEKDAYS }) });
  expect(coveredUntil).toBe(local('2027-06-11 22:00'));
  expect(
    notifications.filter((it) => it.trigger.kind === 'weekly' && it.at < coveredUntil),
  ).toHaveLength(64);
});

test('every occurrence of the next month rings, nothing else does, and reminders cost no ring', () => {
  const recurrences = fc.record({
    time: fc.constantFrom('00:00', '02:30', '07:00', '07:01', '23:30'),
    repeatDays: fc.subarray(EVERY_DAY),
    snoozeMinutes: fc.integer({ min: 5, max: 15 }),
  });
  const inputs = fc.record({
    alarms: fc
      .array(recurrences, { maxLength: 9 })
      .map((all) => all.map((it, n) => anAlarm({ ...it, id: numberedId(n) }))),
    now: fc.nat(365 * 24).map((hours) => SEVEN + hours * HOUR),
    timeZone: fc.constantFrom(...ZONES),
  });
  const covers = (input) => {
    const { alarms, now, timeZone } = input;
    const fired = firings(input, {}, 30);
    for (const { id, time, repeatDays } of alarms) {
      const all = passings(time, repeatDays, [now, now + 30 * DAY], timeZone).map(({ at }) => at);
      const due = repeatDays.length > 0 ? all : all.slice(0, 1);
      const own = fired.filter((it) => alarmIdOf(it.id) === id).map(({ at }) => at);
      expect(own.filter((at) => due.includes(at))).toEqual(due);
      expect(own.filter((at) => !due.some((it) => it <= at && at < it + HOUR))).toEqual([]);
    }
    const reminders = Array.from({ length: 20 }, (_, n) => ({
      at: now + n + 1,
      title: '',
      body: '',
    }));
    const { notifications } = plan(input, { reminders });
    expect(notifications.length).toBeLessThanOrEqual(64);
    expect(notifications.filter(({ sound }) => sound)).toEqual(plan(input).notifications);
  };
  fc.assert(fc.property(inputs, covers), { seed: 1, numRuns: 50 });
});

test('a skipped weekday is armed by date for the weeks after', () => {
  const alarms = [anAlarm({ repeatDays: [1], skippedDate: '2027-06-07' })];
  const weeks = minutesPastSeven({ alarms }, {}, 60).map((minutes) => minutes / (7 * 1440));
  expect(weeks.filter(Number.isInteger)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a skip holds when travel has put another occurrence ahead of it', () => {
  const alarms = [anAlarm({ repeatDays: [1], skippedDate: '2027-06-14' })];
  const days = minutesPastSeven({ alarms }, {}, 20).map((minutes) => minutes / 1440);
  expect(days.filter(Number.isInteger)).toEqual([0, 14]);
});

test('a snooze is silent, and then rings until the miss', () => {
  const live = [aLiveEvent({ status: 'snoozing', snoozeUntil: SEVEN + 50 * MINUTE })];
  const minutes = minutesPastSeven({ live, known: live, now: SEVEN + 45 * MINUTE });
  expect([minutes[0], minutes.at(-1)]).toEqual([50, 59]);
});

test('each weekday of a surprise has its own sound, and an unknown sound plays the default', () => {
  const surpriseSoundIds = drawSurpriseSounds(seededChance(1).random);
  const sounds = (patch) => [
    ...new Set(firings({ alarms: [anAlarm(patch)] }, {}, 7).map((it) => it.sound.id)),
  ];
  expect(sounds({ surpriseSoundIds })).toEqual([...surpriseSoundIds.slice(1), surpriseSoundIds[0]]);
  expect(sounds({ soundId: 'withdrawn' })).toEqual(['twin_bell']);
});

describe('as the backstop', () => {
  const justAfter = SEVEN + 30 * SECOND;

  test('it starts a minute late, also across midnight', () => {
    expect(minutesPastSeven({}, { isBackstop: true }).slice(0, 2)).toEqual([1, 2]);
    const alarms = [anAlarm({ time: '23:59', repeatDays: [6] })];
    expect(firings({ alarms }, { isBackstop: true }, 7)[0].at).toBe(local('2027-06-13 00:00'));
  });

  test('it is held off while the system alarm sounds', () => {
    const input = { live: [aLiveEvent()], known: [aLiveEvent()], now: justAfter };
    expect(minutesPastSeven(input, { isBackstop: true, quietUntil: justAfter + MINUTE })[0]).toBe(
      2,
    );
  });

  test.each([[[]], [EVERY_DAY]])(
    'an alarm on days %j, saved seconds late, waits a day',
    (repeatDays) => {
      const input = { alarms: [anAlarm({ repeatDays })], now: justAfter };
      expect(minutesPastSeven(input, { isBackstop: true }, 2)[0]).toBe(1441);
    },
  );
});
