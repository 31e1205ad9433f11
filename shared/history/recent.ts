import type { Outcome } from '../model/wakeEvent';
import { MINUTE } from '../time/units';
import { dateOfDay } from '../time/zone';
import { keepsStreak } from './summary';

export const LATENESS_DAYS = 30;

const minutesLate = ({ dismissedAt, scheduledAt }: Outcome): number =>
  Math.max(0, ((dismissedAt ?? scheduledAt) - scheduledAt) / MINUTE);

/** Null when there was no wake-up to measure. */
export function averageMinutesLate(events: readonly Outcome[], today: number): number | null {
  const from = dateOfDay(today - LATENESS_DAYS + 1);
  const awake = events.filter((event) => event.status === 'awake' && event.localDate >= from);
  if (awake.length === 0) return null;
  return awake.reduce((sum, event) => sum + minutesLate(event), 0) / awake.length;
}

export interface DayResult {
  date: string;
  verdict: 'none' | 'kept' | 'snoozed' | 'missed';
  minutesLate: number;
}

/** A day is as good as its worst ended event. */
export function resultOfDay(date: string, events: readonly Outcome[]): DayResult {
  const ofDay = events.filter((event) => event.localDate === date);
  const result = { date, minutesLate: Math.max(0, ...ofDay.map(minutesLate)) };
  if (ofDay.length === 0) return { ...result, verdict: 'none' };
  if (ofDay.some((event) => event.status === 'missed')) return { ...result, verdict: 'missed' };
  return { ...result, verdict: ofDay.every(keepsStreak) ? 'kept' : 'snoozed' };
}

export const lastSevenDays = (events: readonly Outcome[], today: number): DayResult[] =>
  Array.from({ length: 7 }, (_, back) => resultOfDay(dateOfDay(today - back), events));
