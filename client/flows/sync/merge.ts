import { mergeEvents } from '@shared/history/month';
import { sortedBy, upsert } from '@shared/lists';
import type { Alarm, DeletedAlarm } from '@shared/model/alarm';
import type { Credit } from '@shared/model/money';
import type { Nudge, PartnerChallenge } from '@shared/model/partner';
import { hasPro, type User } from '@shared/model/user';
import type { WakeEvent } from '@shared/model/wakeEvent';
import type { AccountState } from '@/stores/accountStore';
import { entriesOf } from '@/stores/outboxEntry';
import {
  applyFreeLimit,
  dropAlarm,
  findAlarm,
  offerRefused,
  placeAlarm,
} from '../alarms/transitions';
import { enqueue } from '../outbox/queue';
import { isRecent, withdrawMiss } from '../wake/advance';

// How what the server says is folded into what this phone knows.

const KEPT_SENT_NUDGES = 30;

export function mergeProfile(state: AccountState, fromServer: User, now: number): AccountState {
  const unsent = entriesOf(state.outbox, 'preferences').map(({ patch }) => patch);
  const profile: User = Object.assign({}, fromServer, ...unsent);
  let next = { ...state, profile };
  if (profile.pairingId !== state.profile.pairingId) {
    const outbox = next.outbox.filter((it) =>
      it.kind === 'status' ? it.pairingId === profile.pairingId : it.kind !== 'question',
    );
    const statuses = { ownStatus: null, partnerStatus: null, knownGap: null };
    next = { ...next, ...statuses, outbox, questions: [], sentNudges: [] };
  }
  if (hasPro(profile) && !hasPro(state.profile))
    next = offerRefused({ ...next, lapsedAlarmIds: [] });
  return applyFreeLimit(next, now);
}

function mergeAlarm(state: AccountState, change: Alarm | DeletedAlarm, now: number): AccountState {
  const isDeletion = 'deletedAt' in change;
  const own = findAlarm(state, change.id);
  const isOutdated = isDeletion ? !own : (own?.updatedAt ?? -1) >= change.updatedAt;
  if (isOutdated || state.deletedAlarmIds.includes(change.id)) return state;

  // Misses counted from an outdated alarm are guesses. The phone that changed it has the record.
  return entriesOf(state.outbox, 'event')
    .map(({ event }) => event)
    .filter((it) => it.alarmId === change.id && it.status === 'missed' && !it.withdrawn)
    .filter((it) => it.snoozeCount === 0)
    .reduce(
      withdrawMiss,
      isDeletion ? dropAlarm(state, change.id) : placeAlarm(state, change, now),
    );
}

export function mergeAlarms(state: AccountState, changes: (Alarm | DeletedAlarm)[], now: number) {
  const merged = changes.reduce((next, change) => mergeAlarm(next, change, now), state);
  const isConfirmed = (id: string) => changes.some((it) => it.id === id && 'deletedAt' in it);
  const deletedAlarmIds = merged.deletedAlarmIds.filter((id) => !isConfirmed(id));
  return applyFreeLimit({ ...merged, deletedAlarmIds }, now);
}

/** A challenge solved on the account's other phone ends the event here too. */
export function mergeWakeUps(state: AccountState, events: WakeEvent[], now: number): AccountState {
  const isNews = ({ id }: WakeEvent) =>
    !state.ended.some((it) => it.id === id && it.status === 'awake');
  const awake = events.filter((it) => it.status === 'awake' && isRecent(it, now) && isNews(it));
  if (awake.length === 0) return state;
  return {
    ...state,
    live: state.live.filter(({ id }) => !awake.some((event) => event.id === id)),
    ended: mergeEvents(state.ended, awake),
  };
}

export const mergeCredits = (state: AccountState, credits: Credit[]): AccountState => ({
  ...state,
  credits: upsert(state.credits, credits, (known, arrived) => ({
    ...arrived,
    spentAt: arrived.spentAt ?? known.spentAt,
  })),
});

export function mergeNudges(state: AccountState, nudges: Nudge[]): AccountState {
  const sent = upsert(
    state.sentNudges,
    nudges.filter(({ toUserId }) => toUserId === state.profile.partnerId),
    (known, arrived) => (known.deliveredAt === null ? arrived : known),
  );
  const sentNudges = sortedBy(sent, ({ sentAt }) => sentAt).slice(-KEPT_SENT_NUDGES);
  const receipts = nudges
    .filter(({ toUserId, deliveredAt }) => toUserId === state.profile.id && deliveredAt === null)
    .map(({ id }) => ({ kind: 'nudge' as const, id }));
  return enqueue({ ...state, sentNudges }, ...receipts);
}

export const mergeQuestions = (state: AccountState, all: PartnerChallenge[]): AccountState => ({
  ...state,
  questions: all.map((question) => {
    const known = state.questions.find(({ id }) => id === question.id);
    return {
      ...question,
      askedAt: question.askedAt ?? known?.askedAt ?? null,
      answeredAt: question.answeredAt ?? known?.answeredAt ?? null,
    };
  }),
});
