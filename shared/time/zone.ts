import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY, MINUTE } from './units';

// Only offsets are taken from date-fns-tz. Its wall-clock conversions pass through the host's own
// zone, which shifts them around a clock change and which Hermes does not refresh after travel.

const offsetsByZone = new Map<string, Map<number, number>>();

function offsetAtMinute(minute: number, timeZone: string): number {
  let offsets = offsetsByZone.get(timeZone);
  if (!offsets) offsetsByZone.set(timeZone, (offsets = new Map()));
  let offset = offsets.get(minute);
  if (offset === undefined) {
    const text = formatInTimeZone(minute * MINUTE, timeZone, 'xxx');
    offset = (text.startsWith('-') ? -1 : 1) * minutesOf(text.slice(1)) * MINUTE;
    offsets.set(minute, offset);
  }
  return offset;
}

/** How far the zone's clocks are ahead of UTC at an instant, in milliseconds. */
export function utcOffset(at: number, timeZone: string): number {
  const dayStart = Math.floor(at / DAY) * DAY;
  const early = offsetAtMinute(dayStart / MINUTE, timeZone);
  const late = offsetAtMinute((dayStart + DAY) / MINUTE, timeZone);
  return early === late ? early : offsetAtMinute(Math.floor(at / MINUTE), timeZone);
}

export function isKnownZone(timeZone: string): boolean {
  try {
    return timeZone !== '' && Number.isFinite(offsetAtMinute(0, timeZone));
  } catch {
    offsetsByZone.delete(timeZone);
    return false;
  }
}

/** A partner's zone, or its fixed offset on a phone whose zone database lacks the name. */
export function usableZone(timeZone: string, offsetMinutes: number): string {
  if (isKnownZone(timeZone)) return timeZone;
  return (offsetMinutes < 0 ? '-' : '+') + timeOfMinutes(Math.abs(offsetMinutes));
}

export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const hourAndMinute = (time: string) => ({
  hour: Math.floor(minutesOf(time) / 60),
  minute: minutesOf(time) % 60,
});

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `HH:mm` for a count of minutes, wrapping around midnight. */
export function timeOfMinutes(minutes: number): string {
  const inDay = ((minutes % 1440) + 1440) % 1440;
  return `${twoDigits(Math.floor(inDay / 60))}:${twoDigits(inDay % 60)}`;
}

/** A calendar day as a count from 1970-01-01, so that days add and compare as numbers. */
export const localDay = (at: number, timeZone: string): number =>
  Math.floor((at + utcOffset(at, timeZone)) / DAY);

export const dateOfDay = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);

export const dayOfDate = (date: string): number => Date.parse(date) / DAY;

/** 0 is Sunday. */
export const weekdayOfDay = (day: number): number => (((day + 4) % 7) + 7) % 7;

export const monthOfDate = (date: string): string => date.slice(0, 7);

export const localDate = (at: number, timeZone: string): string =>
  dateOfDay(localDay(at, timeZone));

export const localTime = (at: number, timeZone: string): string =>
  timeOfMinutes(Math.floor((at + utcOffset(at, timeZone)) / MINUTE));

/** When a wall time happens. A skipped time moves on by the gap; a repeated one is its first. */
export function instantOf(day: number, time: string, timeZone: string): number {
  const wall = day * DAY + minutesOf(time) * MINUTE;
  const before = utcOffset(wall - DAY, timeZone);
  const after = utcOffset(wall + DAY, timeZone);
  const holds = (offset: number) => utcOffset(wall - offset, timeZone) === offset;
  return wall - (before === after || holds(before) || !holds(after) ? before : after);
}
