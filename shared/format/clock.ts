import { HOUR, MINUTE, SECOND } from '../time/units';
import { hourAndMinute, localDay, localTime, timeOfMinutes, twoDigits } from '../time/zone';
import { weekdayName } from './days';

export type Period = 'AM' | 'PM';

export interface ClockFace {
  hour: string;
  minute: string;
  period: Period | null;
}

export function clockFace(time: string, uses24Hour: boolean): ClockFace {
  const { hour } = hourAndMinute(time);
  const minute = time.slice(3);
  if (uses24Hour) return { hour: twoDigits(hour), minute, period: null };
  return { hour: String(hour % 12 || 12), minute, period: hour < 12 ? 'AM' : 'PM' };
}

/** `HH:mm`, or null for a face that no clock shows. A typed 19 means 7 PM on any clock. */
export function timeOfFace(face: ClockFace): string | null {
  const hour = Number(face.hour);
  const minute = Number(face.minute);
  if (face.hour === '' || face.minute === '' || !(hour < 24 && minute < 60)) return null;
  const usesPeriod = face.period !== null && hour >= 1 && hour <= 12;
  const ofDay = usesPeriod ? (hour % 12) + (face.period === 'PM' ? 12 : 0) : hour;
  return timeOfMinutes(ofDay * 60 + minute);
}

/** Writes times the way one phone shows them. Instants are in its zone unless another is given. */
export function clockFormat(ownZone: string, uses24Hour: boolean) {
  const time = (value: string) => {
    const { hour, minute, period } = clockFace(value, uses24Hour);
    return period ? `${hour}:${minute}\u00A0${period}` : `${hour}:${minute}`;
  };
  const instant = (at: number, zone = ownZone) => time(localTime(at, zone));
  const dayAndTime = (at: number, zone = ownZone) =>
    `${weekdayName(localDay(at, zone))}\u00A0${instant(at, zone)}`;
  return { timeZone: ownZone, uses24Hour, time, instant, dayAndTime };
}

export type ClockFormat = ReturnType<typeof clockFormat>;

/** "7 h 5 min". Rounds up, so that a countdown never reads 0 before it is over. */
export function formatSpan(ms: number): string {
  const total = Math.max(1, Math.ceil(ms / MINUTE));
  const [days, hours, minutes] = [
    Math.floor(total / 1440),
    Math.floor(total / 60) % 24,
    total % 60,
  ];
  const parts = [days && `${days} d`, hours && `${hours} h`, !days && minutes && `${minutes} min`];
  return parts.filter(Boolean).join(' ');
}

/** "4:05", for waits under an hour. */
export function formatCountdown(ms: number): string {
  const seconds = Math.ceil(Math.min(HOUR, Math.max(0, ms)) / SECOND);
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}
