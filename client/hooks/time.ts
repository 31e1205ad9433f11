import { useEffect, useMemo, useReducer } from 'react';
import { clockFormat, type ClockFormat } from '@shared/format/clock';
import { MINUTE } from '@shared/time/units';
import { localDay } from '@shared/time/zone';
import { useRuntime, useSession } from './session';

/** The time, with a new render on each whole `unit` and on coming to the foreground. */
export function useNow(unit = MINUTE): number {
  const { clock, lifecycle } = useSession().services;
  const [turn, nextTurn] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.after(unit - (clock.now() % unit), nextTurn), [clock, unit, turn]);
  useEffect(() => lifecycle.onChange(nextTurn), [lifecycle]);
  return clock.now();
}

export const useServerNow = (unit?: number): number =>
  useNow(unit) + useRuntime((state) => state.clockSkew);

export function useClockFormat(): ClockFormat {
  const timeZone = useRuntime((state) => state.timeZone);
  const uses24Hour = useRuntime((state) => state.uses24Hour);
  return useMemo(() => clockFormat(timeZone, uses24Hour), [timeZone, uses24Hour]);
}

export const useToday = (): number => localDay(useNow(), useClockFormat().timeZone);
