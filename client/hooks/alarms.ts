import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { sortedBy } from '@shared/lists';
import type { Alarm } from '@shared/model/alarm';
import { minutesOf } from '@shared/time/zone';
import {
  deleteAlarm,
  draftAlarm,
  hasRoomForAlarm,
  isUnderWay,
  saveAlarm,
  skipNext,
  swapAlarms,
  switchAlarm,
  undoSkip,
} from '@/flows/alarms/edit';
import { ALARM_REFUSALS, type AlarmRefusal } from '@/flows/alarms/edit';
import { askToRing, readinessChecks, resolveCheck } from '@/flows/alarms/readiness';
import { nextAlarm, skipAhead } from '@/flows/alarms/upcoming';
import type { Session } from '@/flows/session';
import { useAccount, useBound, useRuntime, useSession } from './session';

/** Says why an edit was refused, if it was. True if the edit went through. */
function accepted(session: Session, refusal: AlarmRefusal | null): boolean {
  if (refusal) session.toast(ALARM_REFUSALS[refusal]);
  return refusal === null;
}

const FLOWS = {
  accepted,
  askToRing,
  deleteAlarm,
  draftAlarm,
  resolveCheck,
  saveAlarm,
  skipNext,
  swapAlarms,
  switchAlarm,
  undoSkip,
};

export const useAlarmActions = () => useBound(useSession(), FLOWS);

export function useAlarmList(): Alarm[] {
  const alarms = useAccount((state) => state.alarms);
  return useMemo(() => sortedBy(alarms, (alarm) => minutesOf(alarm.time)), [alarms]);
}

export function useNextAlarm(now: number) {
  const state = useAccount(useShallow(({ alarms, live, ended }) => ({ alarms, live, ended })));
  return nextAlarm(
    state,
    now,
    useRuntime((runtime) => runtime.timeZone),
  );
}

export const useSkipAhead = (alarm: Alarm, now: number): string | null =>
  skipAhead(
    alarm,
    now,
    useRuntime((runtime) => runtime.timeZone),
  );

export const useHasRoomForAlarm = () => useAccount(hasRoomForAlarm);
export const useIsUnderWay = (id: string) => useAccount((state) => isUnderWay(state, id));

export const useReadinessChecks = () =>
  readinessChecks(useRuntime(useShallow(({ access, system }) => ({ access, system }))));

/** Undefined until the phone has answered. */
export const useNotificationPermission = () => useRuntime((state) => state.access?.permission);
