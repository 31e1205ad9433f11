import { needsPro } from '@shared/alarms/freeTier';
import { nextPending } from '@shared/alarms/occurrence';
import { drawSurpriseSounds } from '@shared/alarms/sound';
import { FREE_ALARMS, MAX_LENGTH } from '@shared/limits';
import { alarmSchema, type Alarm } from '@shared/model/alarm';
import { hasPro } from '@shared/model/user';
import { characterCount, cleanLine } from '@shared/text';
import type { AccountState } from '@/stores/accountStore';
import { enqueueAlarm } from '../outbox/queue';
import type { Moment, Session } from '../session';
import { knownEvents } from '../wake/transitions';
import { dropAlarm, editAlarm, findAlarm, offerRefused } from './transitions';

export type AlarmRefusal =
  'live' | 'free-limit' | 'two-enabled' | 'needs-pro' | 'needs-code' | 'label-too-long' | 'invalid';

export const ALARM_REFUSALS: Record<AlarmRefusal, string> = {
  live: 'This alarm is under way. Solve its challenge before you change it.',
  'free-limit': `The free plan holds ${FREE_ALARMS} alarms.`,
  'two-enabled': `The free plan rings ${FREE_ALARMS} alarms. Switch one off first.`,
  'needs-pro': 'That challenge needs Pro.',
  'needs-code': 'Register a wake code before you save a get-up alarm.',
  'label-too-long': `A label can have up to ${MAX_LENGTH.label} characters.`,
  invalid: 'That alarm could not be saved. Check its time and snooze length.',
};

export function draftAlarm(session: Session): Alarm {
  const { profile } = session.store.getState();
  return {
    id: session.services.chance.uuid(),
    userId: session.login.userId,
    time: '07:00',
    repeatDays: [1, 2, 3, 4, 5],
    label: '',
    enabled: true,
    soundId: profile.defaultSoundId,
    surpriseSoundIds: null,
    vibrate: true,
    challengeType: 'math',
    difficulty: 'medium',
    wakeCodeValue: null,
    wakeCodeName: null,
    strict: false,
    snoozeMode: 'free',
    snoozePriceTier: 't099',
    snoozeMinutes: 5,
    shareWithPartner: true,
    skippedDate: null,
    updatedAt: 0,
  };
}

export const hasRoomForAlarm = (state: AccountState): boolean =>
  hasPro(state.profile) || state.alarms.length < FREE_ALARMS;

const mayEnable = (state: AccountState, id: string): boolean =>
  hasPro(state.profile) ||
  state.alarms.filter((alarm) => alarm.enabled && alarm.id !== id).length < FREE_ALARMS;

export const isUnderWay = (state: AccountState, id: string): boolean =>
  state.live.some((event) => event.alarmId === id);

type Edit = (state: AccountState, moment: Moment) => AccountState | AlarmRefusal;

/** Checks and applies in one step, so an alarm that comes due meanwhile is still protected. */
function tryEdit(session: Session, id: string, edit: Edit): AlarmRefusal | null {
  let refusal: AlarmRefusal | null = null;
  void session.change((state, moment) => {
    const result = isUnderWay(state, id) ? 'live' : edit(state, moment);
    if (typeof result !== 'string') return result;
    refusal = result;
    return state;
  });
  return refusal;
}

/** Saving switches the alarm on, where the plan has room for it. */
export const saveAlarm = (session: Session, draft: Alarm): AlarmRefusal | null =>
  tryEdit(session, draft.id, (state, { now }) => {
    const stored = findAlarm(state, draft.id);
    const label = cleanLine(draft.label);
    const choseProChallenge = needsPro(draft) && draft.challengeType !== stored?.challengeType;
    if (!stored && !hasRoomForAlarm(state)) return 'free-limit';
    if (choseProChallenge && !hasPro(state.profile)) return 'needs-pro';
    if (draft.challengeType === 'getup' && draft.wakeCodeValue === null) return 'needs-code';
    if (characterCount(label) > MAX_LENGTH.label) return 'label-too-long';
    const { data: alarm } = alarmSchema.safeParse({
      ...draft,
      label,
      enabled: mayEnable(state, draft.id),
      skippedDate: stored?.enabled && stored.time === draft.time ? stored.skippedDate : null,
    });
    return alarm ? editAlarm(state, alarm, now) : 'invalid';
  });

function amend(state: AccountState, id: string, now: number, patch: (it: Alarm) => Partial<Alarm>) {
  const alarm = findAlarm(state, id);
  return alarm ? editAlarm(state, { ...alarm, ...patch(alarm) }, now) : state;
}

export const switchAlarm = (session: Session, id: string, enabled: boolean): AlarmRefusal | null =>
  tryEdit(session, id, (state, { now, random }) => {
    if (enabled && !mayEnable(state, id)) return 'two-enabled';
    return amend(state, id, now, (alarm) => ({
      enabled,
      skippedDate: null,
      surpriseSoundIds: alarm.surpriseSoundIds && drawSurpriseSounds(random),
    }));
  });

export function swapAlarms(session: Session, offId: string, onId: string): AlarmRefusal | null {
  if (isUnderWay(session.store.getState(), onId)) return 'live';
  return switchAlarm(session, offId, false) ?? switchAlarm(session, onId, true);
}

export const skipNext = (session: Session, id: string): AlarmRefusal | null =>
  tryEdit(session, id, (state, { now, timeZone }) =>
    amend(state, id, now, (alarm) => {
      const unskipped = { ...alarm, skippedDate: null };
      return { skippedDate: nextPending(unskipped, now, timeZone, knownEvents(state)).localDate };
    }),
  );

export const undoSkip = (session: Session, id: string): AlarmRefusal | null =>
  tryEdit(session, id, (state, { now }) => amend(state, id, now, () => ({ skippedDate: null })));

export const deleteAlarm = (session: Session, id: string): AlarmRefusal | null =>
  tryEdit(session, id, (state, { now }) => {
    const deletedAlarmIds = [...state.deletedAlarmIds, id];
    return offerRefused(enqueueAlarm({ ...dropAlarm(state, id), deletedAlarmIds }, id, now));
  });
