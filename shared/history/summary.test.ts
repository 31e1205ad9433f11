import fc from 'fast-check';
import { aCharge, anEvent, aNudge, SEVEN } from '../../test/support/records';
import { dateOf, DAY, MINUTE } from '../../test/support/wallClock';
import { feedOf } from './feed';
import { fileRecords, mergeEvents } from './month';
import { averageMinutesLate, lastSevenDays } from './recent';
import { streaksOf, summarizeMonth, totalsOf } from './summary';

const MONDAY = Math.floor(SEVEN / DAY);
const MISSED = { status: 'missed', dismissedAt: null };
const on = (days, patch) => anEvent({ id: `${days}`, localDate: dateOf(MONDAY + days), ...patch });

function summariesOf(events) {
  const months = [...new Set(events.map(({ localDate }) => localDate.slice(0, 7)))].sort();
  const inMonth = (month) => events.filter(({ localDate }) => localDate.startsWith(month));
  return months.map((month) => summarizeMonth(month, { events: inMonth(month), charges: [] }));
}

test('streaks and totals through monthly summaries equal a walk over every day', () => {
  const outcomes = fc.record({
    status: fc.constantFrom(...Array(9).fill('awake'), 'missed'),
    snoozeCount: fc.constantFrom(0, 0, 0, 0, 1, 1, 1, 1, 2, 5),
  });
  const histories = fc.array(
    fc.tuple(fc.nat(100), outcomes).map((it) => on(...it)),
    { size: 'medium' },
  );
  const agrees = (events) => {
    let [current, longest, snoozes] = [0, 0, 0];
    for (const date of [...new Set(events.map((it) => it.localDate))].sort()) {
      const ofDay = events.filter((it) => it.localDate === date);
      current = ofDay.some((it) => it.status === 'missed' || it.snoozeCount > 1) ? 0 : current + 1;
      longest = Math.max(longest, current);
      ofDay.forEach((it) => (snoozes += it.snoozeCount));
    }
    expect(streaksOf(summariesOf(events))).toEqual({ current, longest });
    expect(totalsOf(summariesOf(events)).snoozes).toBe(snoozes);
  };
  fc.assert(fc.property(histories, agrees), { seed: 1, numRuns: 200 });
});

test('days off leave a streak alone, and a miss resets it but not the longest', () => {
  const threeDays = [on(-4), on(-3), on(0)];
  expect(streaksOf(summariesOf(threeDays))).toEqual({ current: 3, longest: 3 });
  expect(streaksOf(summariesOf([...threeDays, on(1, MISSED)]))).toEqual({ current: 0, longest: 3 });
});

test('totals never mix currencies, and leave out refunds', () => {
  const charges = [aCharge(), aCharge({ currency: 'EUR' }), aCharge({ refundedAt: 1 })];
  const month = summarizeMonth('2027-06', { events: [], charges });
  expect(totalsOf([month, month]).paid).toEqual([
    { currency: 'USD', amountCents: 198 },
    { currency: 'EUR', amountCents: 198 },
  ]);
});

test('average lateness covers 30 days of wake-ups, and an early one counts as 0', () => {
  const late = (days, minutes) => on(days, { dismissedAt: SEVEN + minutes * MINUTE });
  expect(
    averageMinutesLate([late(-30, 50), late(-29, 10), late(0, -40), on(-1, MISSED)], MONDAY),
  ).toBe(5);
  expect(averageMinutesLate([on(0, MISSED)], MONDAY)).toBeNull();
});

test('a day is as good as its worst event', () => {
  const events = [on(0), on(-1), on(-1, MISSED), on(-2), on(-2, { snoozeCount: 2 }), on(-7)];
  const verdicts = lastSevenDays(events, MONDAY).map(({ verdict }) => verdict);
  expect(verdicts).toEqual(['kept', 'missed', 'snoozed', 'none', 'none', 'none', 'none']);
});

test('awake beats missed in either order, and only a miss can be withdrawn', () => {
  const [awake, missed, withdrawn] = [on(0), on(0, MISSED), on(0, { ...MISSED, withdrawn: true })];
  expect(mergeEvents([awake], [missed, withdrawn])).toEqual([awake]);
  expect(mergeEvents([missed], [awake])).toEqual([awake]);
  expect(mergeEvents([missed], [withdrawn])).toEqual([]);
});

test('the feed shows a record filed twice once, newest first, with charges under their morning', () => {
  const month = { events: [on(-1), anEvent()], charges: [aCharge()], nudges: [aNudge()] };
  const again = Object.entries({ event: anEvent(), charge: aCharge(), nudge: aNudge() });
  const rows = feedOf(
    fileRecords(
      month,
      again.map(([kind, value]) => ({ kind, value })),
    ),
  );
  expect(rows.map((row) => row.date ?? row.kind)).toEqual([
    '2027-06-07',
    'nudge',
    'event',
    '2027-06-06',
    'event',
  ]);
  expect(rows[2].charges).toEqual([aCharge()]);
});
