import { beyondFreeLimit } from '@shared/alarms/freeTier';
import { upsert } from '@shared/lists';
import type { Alarm } from '@shared/model/alarm';
import { hasPro } from '@shared/model/user';
import type { AccountState } from '@/stores/accountStore';
import { enqueueAlarm } from '../outbox/queue';

export const findAlarm = (state: AccountState, id: string | null | undefined): Alarm | undefined =>
  state.alarms.find((alarm) => alarm.id === id);

export const watchFrom = (state: AccountState, alarmId: string, at: number): AccountState => ({
  ...state,
  watchedUntil: { ...state.watchedUntil, [alarmId]: at },
});

/** Puts an alarm on this phone. Nothing rings, or is missed, for a moment before `at`. */
export const placeAlarm = (state: AccountState, alarm: Alarm, at: number): AccountState =>
  watchFrom({ ...state, alarms: upsert(state.alarms, [alarm]) }, alarm.id, at);

export function dropAlarm(state: AccountState, id: string): AccountState {
  const { [id]: _dropped, ...watchedUntil } = state.watchedUntil;
  return { ...state, alarms: state.alarms.filter((alarm) => alarm.id !== id), watchedUntil };
}

/** An edit made on this phone. It outranks the version it replaces even if the clock went back. */
export function editAlarm(state: AccountState, alarm: Alarm, at: number): AccountState {
  const updatedAt = Math.max(at, (findAlarm(state, alarm.id)?.updatedAt ?? 0) + 1);
  return enqueueAlarm(placeAlarm(state, { ...alarm, updatedAt }, at), alarm.id);
}

/** Sends again what the server had no room for, now that it may have. */
export const offerRefused = (state: AccountState): AccountState =>
  state.refusedAlarmIds
    .filter((id) => findAlarm(state, id))
    .reduce((next, id) => enqueueAlarm(next, id), state);

export function applyFreeLimit(state: AccountState, now: number): AccountState {
  const extra = hasPro(state.profile) ? [] : beyondFreeLimit(state.alarms);
  return extra.reduce(
    (next, alarm) => ({
      ...editAlarm(next, { ...alarm, enabled: false }, now),
      lapsedAlarmIds: [...next.lapsedAlarmIds, alarm.id],
    }),
    state,
  );
}
