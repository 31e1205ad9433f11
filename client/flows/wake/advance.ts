import { nextOccurrence, wakeEventId } from '@shared/alarms/occurrence';
import { CLOCK_TOLERANCE, EARLY_WAKE_WINDOW, MISSED_AFTER } from '@shared/limits';
import { sortedBy, withoutId } from '@shared/lists';
import type { Alarm } from '@shared/model/alarm';
import type { Outcome, WakeEvent } from '@shared/model/wakeEvent';
import { DAY } from '@shared/time/units';
import { findDue, type Due } from '@shared/wake/due';
import { missedAt, openEvent } from '@shared/wake/event';
import { reduceEvent } from '@shared/wake/reducer';
import type { AccountState } from '@/stores/accountStore';
import { editAlarm, findAlarm, watchFrom } from '../alarms/transitions';
import { enqueue, enqueueRepublish } from '../outbox/queue';
import type { Moment } from '../session';
import {
  activeEvents,
  applyHappening,
  drawChallenge,
  knownEvents,
  logEvent,
  spendOneOff,
  storeEvent,
} from './transitions';

/** Longer than any change of zone can bring an occurrence round again. */
const REMEMBERED_FOR = 3 * DAY;
/** Keeps the stored state within what one write may hold, however long the app was closed. */
const MAX_EVENTS_AT_ONCE = 500;

/** Takes a miss out of this phone's history and outbox. The backup is not told. */
export function withdrawMiss(state: AccountState, miss: WakeEvent): AccountState {
  const isOther = ({ id, status }: Outcome) => id !== miss.id || status === 'awake';
  const outbox = state.outbox
    .filter((it) => it.kind !== 'status' || isOther(it.report))
    .filter((it) => it.kind !== 'event' || isOther(it.event) || it.event.withdrawn);
  return { ...logEvent(state, { ...miss, withdrawn: true }), outbox };
}

function undoMiss(state: AccountState, miss: WakeEvent, now: number): AccountState {
  const alarm = findAlarm(state, miss.alarmId);
  const event = { ...miss, withdrawn: true };
  const withdrawn = enqueue(withdrawMiss(state, miss), { kind: 'event', event });
  const rangAt = Math.max(miss.firstRangAt, miss.scheduledAt);
  if (!alarm || alarm.updatedAt > rangAt) return withdrawn;
  const from = Math.min(now, miss.scheduledAt - 1, state.watchedUntil[alarm.id] ?? now);
  const wasSpent = alarm.repeatDays.length === 0 && state.watchedUntil[alarm.id] === rangAt;
  return wasSpent
    ? editAlarm(withdrawn, { ...alarm, enabled: true }, from)
    : watchFrom(withdrawn, alarm.id, from);
}

/** After the clock is set back, what it had already counted as over must be able to happen. */
function forgetTheFuture(state: AccountState, now: number): AccountState {
  const latestClock = (event: WakeEvent) =>
    Math.max(event.dismissedAt ?? missedAt(event), event.scheduledAt - EARLY_WAKE_WINDOW);
  return state.ended
    .filter((event) => latestClock(event) > state.clockConfirmedAt)
    .reduce((next, event) => {
      if (event.status === 'missed') {
        const isOver = Math.max(missedAt(event), event.scheduledAt) <= now;
        return isOver ? next : undoMiss(next, event, now);
      }
      const isAhead = event.scheduledAt > now + EARLY_WAKE_WINDOW + CLOCK_TOLERANCE;
      return isAhead ? { ...next, ended: withoutId(next.ended, event.id) } : next;
    }, state);
}

function openDue(state: AccountState, alarm: Alarm, due: Due, moment: Moment): AccountState {
  const opened = openEvent(alarm, due.occurrence, {
    id: wakeEventId(due.occurrence, knownEvents(state)),
    mode: 'real',
    firstRangAt: due.firstRangAt,
    timeZone: moment.timeZone,
    challenge: drawChallenge(state, alarm, moment),
  });
  const event = reduceEvent(opened, { type: 'timePassed' }, moment);
  // Only a clock that was reset into the past comes upon a miss in time that is already settled.
  if (event.status === 'missed' && missedAt(event) <= state.clockConfirmedAt) return state;
  return spendOneOff(storeEvent(state, event, moment.now), alarm.id, due.firstRangAt);
}

function openAllDue(state: AccountState, moment: Moment): AccountState {
  const { now, timeZone } = moment;
  const formerZone = state.watchedZone;
  const sinceOf = (alarm: Alarm) =>
    state.watchedUntil[alarm.id] ?? Math.max(alarm.updatedAt, now - MISSED_AFTER);
  const moved = state.alarms.filter(
    (alarm) =>
      alarm.enabled &&
      (formerZone !== timeZone ||
        sinceOf(alarm) > now ||
        nextOccurrence(alarm, sinceOf(alarm), timeZone) <= now),
  );
  if (moved.length === 0) return state;

  const known = knownEvents(state);
  const found = moved.flatMap((alarm) => {
    const stretch = { since: sinceOf(alarm), formerZone, now, timeZone };
    return findDue(alarm, stretch, known).map((due) => ({ alarm, due }));
  });
  const watched = moved.reduce((next, { id }) => watchFrom(next, id, now), {
    ...state,
    ended: worthRemembering(state, now).slice(-MAX_EVENTS_AT_ONCE),
  });
  return sortedBy(found, ({ due }) => due.firstRangAt)
    .slice(-MAX_EVENTS_AT_ONCE)
    .reduce((next, { alarm, due }) => openDue(next, alarm, due, moment), watched);
}

export const isRecent = (event: WakeEvent, now: number): boolean =>
  event.scheduledAt > now - REMEMBERED_FOR;

/**
 * Events age only up to the last wake-up or the last time that the server confirmed, so a clock
 * set ahead forgets none. A miss also stays until the server's clock shows that it is really past.
 */
function worthRemembering({ ended, clockConfirmedAt }: AccountState, now: number): WakeEvent[] {
  const witnessedAt = Math.max(clockConfirmedAt, ...ended.map((event) => event.dismissedAt ?? 0));
  return ended.filter(
    (event) =>
      isRecent(event, Math.min(now, witnessedAt)) ||
      (event.status === 'missed' && missedAt(event) > clockConfirmedAt),
  );
}

/** Brings the stored state up to a moment. With nothing to do, it returns the same state. */
export function advance(state: AccountState, moment: Moment): AccountState {
  const aged = activeEvents(state).reduce(
    (next, { id }) => applyHappening(next, id, { type: 'timePassed' }, moment),
    state,
  );
  let next = openAllDue(forgetTheFuture(aged, moment.now), moment);
  if (next.trial && next.live.some((event) => event.status === 'ringing')) {
    next = { ...next, trial: null };
  }
  if (next.watchedZone === moment.timeZone) return next;
  return enqueueRepublish({ ...next, watchedZone: moment.timeZone });
}
