import { aMorning, aSharedAlarm, aSnapshot, SEVEN } from '../../test/support/records';
import { DAY, MINUTE } from '../time/units';
import { planCheckIns } from './checkIn';

function firstReminder(now, { mornings = [], fromHour = 0, untilHour = 0 }) {
  const partner = aSnapshot({ schedule: [aSharedAlarm()], mornings });
  const checkIn = { afterMinutes: 15, fromHour, untilHour };
  return planCheckIns(partner, checkIn, now, 'America/Los_Angeles')[0];
}

test('a reminder stands while the partner rings, and asks rather than tells', () => {
  expect(firstReminder(SEVEN + MINUTE, {})).toMatchObject({
    at: SEVEN + 15 * MINUTE,
    title: 'Is Ben up?',
  });
});

test('it is withdrawn once the partner is seen awake', () => {
  expect(firstReminder(SEVEN + MINUTE, { mornings: [aMorning()] }).at).toBe(
    SEVEN + DAY + 15 * MINUTE,
  );
});

test.each([
  [8, 22, false],
  [8, 23, true],
  [22, 2, true],
  [23, 22, false],
])(
  "with the watcher's hours from %i to %i, one at 22:15 is planned: %s",
  (fromHour, untilHour, isPlanned) => {
    expect(firstReminder(SEVEN, { fromHour, untilHour }) !== undefined).toBe(isPlanned);
  },
);
