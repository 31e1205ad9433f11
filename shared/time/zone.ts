import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { remember } from '../remember';
import { DAY, MINUTE } from './units';

// Only offsets are taken from date-fns-tz. Its wall-clock conversions pass through the host's own
// zone, which shifts them around a clock change and which Hermes does not refresh after travel.

const offsetsIn = remember((timeZone: string) => {
  const atMinute = remember((minute: number) => {
    const text = formatInTimeZone(minute * MINUTE, timeZone, 'xxx');
    return (text.startsWith('-') ? -1 : 1) * minutesOf(text.slice(1)) * MINUTE;
  });
  const throughDay = remember((day: number) => {
    const offset = atMinute(day * 1440);
    return offset === atMinute((day + 1) * 1440) ? offset : null;
  });
  return (at: number) => throughDay(Math.floor(at / DAY)) ?? atMinute(Math.floor(at / MINUTE));
});

/** How far the zone's clocks are ahead of UTC at an instant, in milliseconds. */
export const utcOffset = (at: number, timeZone: string): number => offsetsIn(timeZone)(at);

export function isKnownZone(timeZone: string): boolean {
  try {
    // Not through `utcOffset`, which would remember every name that it was ever given.
    return timeZone !== '' && /^[+-]\d/.test(formatInTimeZone(0, timeZone, 'xxx'));
  } catch {
    return false;
  }
}

const isKnownHere = remember(isKnownZone);

/** A partner's zone, or its fixed offset on a phone whose zone database lacks the name. */
export function usableZone(timeZone: string, offsetMinutes: number): string {
  if (isKnownHere(timeZone)) return timeZone;
  return (offsetMinutes < 0 ? '-' : '+') + timeOfMinutes(Math.abs(offsetMinutes));
}

export const minutesOf = remember(
  (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)),
);

export const hourAndMinute = (time: string) => ({
  hour: Math.floor(minutesOf(time) / 60),
  minute: minutesOf(time) % 60,
});

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

const timeInDay = remember(
  (minutes: number) => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`,
);

/** `HH:mm` for a count of minutes, wrapping around midnight. */
export const timeOfMinutes = (minutes: number): string =>
  timeInDay(((minutes % 1440) + 1440) % 1440);

/** A calendar day as a count from 1970-01-01, so that days add and compare as numbers. */
export const localDay = (at: number, timeZone: string): number =>
  Math.floor((at + utcOffset(at, timeZone)) / DAY);

export const dateOfDay = remember((day: number): string =>
  new Date(day * DAY).toISOString().slice(0, 10),
);

export const dayOfDate = remember((date: string): number => Date.parse(date) / DAY);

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
