import { challengeFor, nextQuestion } from '@shared/challenges/choose';
import { mergeEvents } from '@shared/history/month';
import { sortedBy, withoutId } from '@shared/lists';
import type { Alarm } from '@shared/model/alarm';
import { hasPro } from '@shared/model/user';
import { isLive, type Challenge, type LiveEvent, type WakeEvent } from '@shared/model/wakeEvent';
import { recordOf, reportOf } from '@shared/wake/event';
import { reduceEvent, type Happening } from '@shared/wake/reducer';
import type { AccountState } from '@/stores/accountStore';
import { findAlarm, placeAlarm } from '../alarms/transitions';
import { enqueue, enqueueAlarm } from '../outbox/queue';
import type { Moment } from '../session';

/** Real events, oldest first, and then the trial. */
export const activeEvents = (state: AccountState): LiveEvent[] =>
  state.trial ? [...state.live, state.trial] : state.live;

export const findEvent = (state: AccountState, id: string | undefined): LiveEvent | undefined =>
  activeEvents(state).find((event) => event.id === id);

export const knownEvents = (state: Pick<AccountState, 'live' | 'ended'>): WakeEvent[] => [
  ...state.live,
  ...state.ended,
];

/** The event that has the screen to itself, if any. */
export const frontEvent = (state: AccountState): LiveEvent | undefined =>
  activeEvents(state).find((event) => event.status === 'ringing' || event.solving);

export function drawChallenge(state: AccountState, alarm: Alarm, { random }: Moment): Challenge {
  const question = nextQuestion(state.questions, state.profile);
  return challengeFor(alarm, { isPro: hasPro(state.profile), question }, random);
}

/** Records an ended event, or withdraws one: here, in the history and in the backup. */
export function logEvent(state: AccountState, event: WakeEvent): AccountState {
  const ended = mergeEvents(state.ended, [event]);
  const unfiled = [...state.unfiled, { kind: 'event' as const, value: event }];
  return enqueue({ ...state, ended, unfiled }, { kind: 'event', event });
}

/** It only just outranks the version that rang, so it cannot undo an edit made on another phone. */
export function spendOneOff(state: AccountState, alarmId: string, at: number): AccountState {
  const alarm = findAlarm(state, alarmId);
  if (alarm?.repeatDays.length !== 0) return state;
  const spent = { ...alarm, enabled: false, updatedAt: alarm.updatedAt + 1 };
  return enqueueAlarm(placeAlarm(state, spent, at), alarmId);
}

function noteQuestion(state: AccountState, event: LiveEvent, now: number): AccountState {
  const { challenge } = event;
  if (challenge.type !== 'partner' || !event.solving) return state;
  const id = challenge.questionId;
  const questions = state.questions.map((it) =>
    it.id === id
      ? { ...it, askedAt: it.askedAt ?? now, answeredAt: it.answeredAt ?? event.dismissedAt }
      : it,
  );
  return enqueue({ ...state, questions }, { kind: 'question', id });
}

/** Stores a real event as it now stands, with all that follows from a change of its status. */
export function storeEvent(state: AccountState, event: LiveEvent, now: number): AccountState {
  const former = state.live.find(({ id }) => id === event.id);
  const others = withoutId(state.live, event.id);
  const live = isLive(event) ? sortedBy([...others, event], (it) => it.scheduledAt) : others;
  let next = noteQuestion({ ...state, live }, event, now);

  const { pairingId } = state.profile;
  if (former?.status !== event.status && event.alarm.shareWithPartner && pairingId) {
    next = enqueue(next, { kind: 'status', pairingId, report: reportOf(event, now) });
  }
  return isLive(event) ? next : logEvent(next, recordOf(event));
}

function storeTrial(state: AccountState, trial: LiveEvent, now: number): AccountState {
  if (isLive(trial))
    return { ...(trial.mode === 'early' ? noteQuestion(state, trial, now) : state), trial };
  const cleared = { ...state, trial: null };
  if (trial.mode !== 'early' || trial.status !== 'awake') return cleared;
  return spendOneOff(storeEvent(cleared, trial, now), trial.alarmId, now);
}

export function applyHappening(
  state: AccountState,
  eventId: string,
  happening: Happening,
  moment: Moment,
): AccountState {
  const event = findEvent(state, eventId);
  const next = event && reduceEvent(event, happening, moment);
  if (!next || next === event) return state;
  return (next.mode === 'real' ? storeEvent : storeTrial)(state, next, moment.now);
}
