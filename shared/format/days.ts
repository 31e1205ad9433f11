import { dateOfDay, dayOfDate, weekdayOfDay } from '../time/zone';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const fullWeekday = (weekday: number): string => WEEKDAYS[weekday] ?? '';
const shortWeekday = (weekday: number): string => fullWeekday(weekday).slice(0, 3);
export const weekdayName = (day: number): string => shortWeekday(weekdayOfDay(day));

const PATTERN_NAMES: Record<string, string> = {
  '': 'Once',
  '12345': 'Weekdays',
  '60': 'Weekends',
  '1234560': 'Every day',
};

export function formatRepeat(repeatDays: readonly number[]): string {
  const days = MONDAY_FIRST.filter((weekday) => repeatDays.includes(weekday));
  return PATTERN_NAMES[days.join('')] ?? days.map(shortWeekday).join(', ');
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function formatDate(date: string, today: number): string {
  const day = dayOfDate(date);
  const [year = '', month, dayOfMonth] = date.split('-');
  const inYear = `${weekdayName(day)} ${Number(dayOfMonth)} ${MONTHS[Number(month) - 1]}`;
  const isThisYear = dateOfDay(today).startsWith(year);
  return NEAR_DAYS[day - today] ?? (isThisYear ? inYear : `${inYear} ${year}`);
}
