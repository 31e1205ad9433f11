import * as fc from 'fast-check';
import {
  EVENING_BEFORE,
  morningWithSnooze,
  ringingReport,
  sampleUser,
  SEVEN,
  sharedAlarm,
  snapshotWith,
} from '../../test/functions/samples';
import { DAY, HOUR, MINUTE } from '../time/units';
import { deriveMornings, upcomingShared } from './mornings';
import { applyReports, freshSnapshot, publishSchedule } from './publish';

const user = sampleUser();
const alarm = sharedAlarm(user.id);
const scheduled = snapshotWith(alarm);
const reports = morningWithSnooze(ringingReport(alarm));
const awake = reports.at(-1);

const publish = (snapshot, now, change = {}) =>
  publishSchedule(
    snapshot,
    { user, alarms: [alarm], changes: [], signedOutAt: null, ...change },
    now,
  );
const saving = (change) => {
  const alarms = [{ ...alarm, ...change }];
  return { alarms, changes: alarms };
};
const story = (snapshot, now) =>
  deriveMornings(snapshot, now).map((it) => `${it.localDate.slice(5)} ${it.time} ${it.status}`);

describe('publishSchedule', () => {
  test('an edit leaves earlier mornings as they were', () => {
    const now = SEVEN + 2 * HOUR;
    const moved = publish(scheduled, now, saving({ time: '06:00', updatedAt: now }));
    expect(story(moved, SEVEN + 23 * HOUR)).toEqual(['06-07 07:00 missed', '06-08 06:00 ringing']);
  });

  test('a deletion made offline takes back the mornings derived since', () => {
    const deleting = { alarms: [], changes: [{ id: alarm.id, deletedAt: SEVEN - HOUR }] };
    const sealed = publish(scheduled, SEVEN + HOUR);
    for (const snapshot of [scheduled, sealed]) {
      expect(story(publish(snapshot, SEVEN + DAY, deleting), SEVEN + 2 * DAY)).toEqual([]);
    }
  });

  test('an alarm saved offline counts from when it was saved', () => {
    const synced = publish(freshSnapshot(user, EVENING_BEFORE), SEVEN + MINUTE, saving());
    expect(story(synced, SEVEN + MINUTE)).toEqual(['06-07 07:00 ringing']);
  });

  test('an old alarm that syncs late invents no miss from before the pairing', () => {
    const now = SEVEN + 3 * DAY + HOUR;
    expect(story(publish(freshSnapshot(user, now), now, saving()), now)).toEqual([]);
  });

  test('a new pairing keeps the schedule and none of the past', () => {
    const paired = freshSnapshot(user, SEVEN + HOUR, scheduled);
    expect(story(paired, SEVEN + DAY)).toEqual(['06-08 07:00 ringing']);
  });

  test('nothing is missed while signed out', () => {
    const signedOut = publish(scheduled, SEVEN - HOUR, { signedOutAt: SEVEN - HOUR });
    expect(story(publish(signedOut, SEVEN + HOUR), SEVEN + DAY)).toEqual(['06-08 07:00 ringing']);
  });

  test('a sign-out made offline takes back the mornings derived since, and no earlier one', () => {
    const now = SEVEN + 3 * DAY;
    for (const snapshot of [scheduled, publish(scheduled, SEVEN + 2 * DAY)]) {
      const withdrawn = publish(snapshot, now, { signedOutAt: SEVEN + 2 * HOUR });
      expect(story(withdrawn, now + DAY)).toEqual(['06-07 07:00 missed']);
    }
  });

  test('a one-off alarm rings once, however often it is republished', () => {
    const once = { ...alarm, repeatDays: [] };
    const republished = [SEVEN - HOUR, SEVEN + HOUR, SEVEN + 2 * HOUR].reduce(
      (snapshot, now) => publish(snapshot, now, { alarms: [once] }),
      snapshotWith(once),
    );
    expect(story(republished, SEVEN + 3 * DAY)).toEqual(['06-07 07:00 missed']);
  });

  test.each([[alarm.repeatDays], [[]]])(
    'after a flight west, a morning on days %j that was derived in the old zone is still to come',
    (repeatDays) => {
      const alarms = [{ ...alarm, repeatDays }];
      const landed = publish(snapshotWith(alarms[0]), SEVEN + 2 * HOUR, {
        user: sampleUser('America/New_York'),
        alarms,
      });
      expect(story(landed, SEVEN + 3 * HOUR)).toEqual([]);
      expect(story(landed, SEVEN + 4 * HOUR)).toEqual(['06-07 07:00 ringing']);
    },
  );

  test('a Monday that the date line repeats is a second morning', () => {
    const saturday = Date.parse('2027-06-05T22:00Z');
    const early = { ...alarm, updatedAt: saturday };
    const inAuckland = morningWithSnooze(ringingReport(early, saturday, 'Pacific/Auckland')).at(-1);
    const woke = applyReports(
      snapshotWith(early, 'Pacific/Auckland'),
      [inAuckland],
      inAuckland.observedAt,
    );
    const landed = publish(woke, SEVEN, { user: sampleUser('Pacific/Honolulu') });
    const now = Date.parse('2027-06-07T17:00Z');
    expect(story(landed, now)).toEqual(['06-07 07:00 awake', '06-07 07:00 ringing']);
    expect(deriveMornings(landed, now)[1].id).not.toBe(inAuckland.id);
  });
});

describe('applyReports', () => {
  test('a late report corrects a derived miss, and awake is final', () => {
    const now = SEVEN + 3 * HOUR;
    const corrected = applyReports(publish(scheduled, now), [awake], now);
    const contested = applyReports(
      corrected,
      [{ ...awake, status: 'missed', observedAt: now }],
      now,
    );
    expect(story(contested, now)).toEqual(['06-07 07:00 awake']);
    expect(contested).toMatchObject({ updatedAt: awake.observedAt, localTime: '07:07' });
  });

  test('an early wake stops that morning from ringing', () => {
    const now = SEVEN - HOUR;
    const early = applyReports(scheduled, [{ ...awake, observedAt: now, dismissedAt: now }], now);
    expect(story(early, SEVEN)).toEqual(['06-07 07:00 awake']);
    expect(upcomingShared(early, now)[0].localDate).toBe('2027-06-08');
  });

  test('a phone that is half an hour fast still counts as awake', () => {
    expect(story(applyReports(scheduled, reports, SEVEN - 23 * MINUTE), SEVEN)).toEqual([
      '06-07 07:00 awake',
    ]);
  });

  test('a phone that is days ahead settles no morning that is still to come', () => {
    const now = SEVEN - HOUR;
    const missed = { ...reports[0], status: 'missed', observedAt: now };
    expect(applyReports(scheduled, [missed, ringingReport(alarm, SEVEN + DAY)], now)).toEqual(
      scheduled,
    );
  });

  test('any order and any replays end in the same snapshot', () => {
    const all = [...reports, ...morningWithSnooze(ringingReport(alarm, SEVEN))];
    const apply = (list) =>
      list.reduce(
        (snapshot, report) => applyReports(snapshot, [report], SEVEN + DAY + HOUR),
        scheduled,
      );
    const shuffled = fc.shuffledSubarray([...all, ...all], { minLength: 2 * all.length });
    fc.assert(
      fc.property(shuffled, (list) => expect(apply(list)).toEqual(apply(all))),
      { seed: 3 },
    );
  });
});
