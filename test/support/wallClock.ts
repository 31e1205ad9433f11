// Wall-clock arithmetic on Intl alone. It shares no code with the app, so it can judge the app's.

export const SECOND = 1000;
export const MINUTE = 60_000;
export const HOUR = 3_600_000;
export const DAY = 86_400_000;

/** Half-hour and 45-minute offsets, both sides of the date line, and clock changes at midnight. */
export const ZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Nuuk',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Honolulu',
];

function offsetReader(timeZone: string) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const byQuarterHour = new Map<number, number>();
  return (at: number) => {
    const quarter = Math.floor(at / (15 * MINUTE));
    let minutes = byQuarterHour.get(quarter);
    if (minutes === undefined) {
      const [, sign, hh = 0, mm = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(at)) ?? [];
      minutes = (sign === '-' ? -1 : 1) * (Number(hh) * 60 + Number(mm));
      byQuarterHour.set(quarter, minutes);
    }
    return minutes * MINUTE;
  };
}

const readers: Record<string, (at: number) => number> = {};
const offsetsOf = (zone: string) => (readers[zone] ??= offsetReader(zone));

const dayAt = (at: number, zone: string) => Math.floor((at + offsetsOf(zone)(at)) / DAY);
export const dateOf = (day: number) => new Date(day * DAY).toISOString().slice(0, 10);

/** When the clocks first show a time. One that they skip is read on the earlier offset. */
export function wallInstant(day: number, time: string, zone: string): number {
  const offsetAt = offsetsOf(zone);
  const wall = day * DAY + parseInt(time, 10) * HOUR + Number(time.slice(3)) * MINUTE;
  const early = wall - offsetAt(wall - 2 * DAY);
  if (early + offsetAt(early) === wall) return early;
  const late = wall - offsetAt(wall + 2 * DAY);
  return late + offsetAt(late) === wall ? late : early;
}

/** Each passing of a time in `(from, until]`, on the given weekdays or, with none, on any day. */
export function passings(
  time: string,
  weekdays: readonly number[],
  [from, until]: [number, number],
  zone: string,
) {
  const found: { day: number; at: number }[] = [];
  for (let day = dayAt(from, zone) - 1, last = dayAt(until, zone); day <= last; day++) {
    if (weekdays.length > 0 && !weekdays.includes((day + 4) % 7)) continue;
    const at = wallInstant(day, time, zone);
    if (at > from && at <= until) found.push({ day, at });
  }
  return found;
}

/** The instant of `YYYY-MM-DD HH:mm`. */
export const local = (text: string, zone = 'Europe/Berlin') =>
  wallInstant(Date.parse(text.slice(0, 10)) / DAY, text.slice(11), zone);
