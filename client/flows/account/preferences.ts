import { MAX_LENGTH, MAX_SAVED_CODES } from '@shared/limits';
import type { Preferences, SavedCode } from '@shared/model/user';
import { characterCount, cleanLine, lineProblem, normalizeWakeCode } from '@shared/text';
import type { AccountState } from '@/stores/accountStore';
import { editAlarm } from '../alarms/transitions';
import { enqueue } from '../outbox/queue';
import type { Session } from '../session';

const prefer = (state: AccountState, patch: Partial<Preferences>): AccountState =>
  enqueue({ ...state, profile: { ...state.profile, ...patch } }, { kind: 'preferences', patch });

type Unchecked = Pick<Preferences, 'defaultSoundId' | 'nudgesMuted' | 'checkIn'>;

export const setPreferences = (session: Session, patch: Partial<Unchecked>): void =>
  void session.change((state) => prefer(state, patch));

export const nameProblem = (name: string): string | null =>
  lineProblem(name, MAX_LENGTH.displayName, 'Enter the name that your partner should see.');

export function setDisplayName(session: Session, typed: string): string | null {
  const displayName = cleanLine(typed);
  const problem = nameProblem(displayName);
  if (!problem) void session.change((state) => prefer(state, { displayName }));
  return problem;
}

export function setMonthlyCap(session: Session, monthlyCapCents: number | null): string | null {
  const { live, profile } = session.store.getState();
  const isRaise = (monthlyCapCents ?? Infinity) > (profile.monthlyCapCents ?? Infinity);
  if (isRaise && live.length > 0) return "The cap can't be raised while an alarm is under way.";
  void session.change((state) => prefer(state, { monthlyCapCents }));
  return null;
}

export const isSameCode = (a: string | null, b: string): boolean =>
  a !== null && normalizeWakeCode(a) === normalizeWakeCode(b);

const otherCodes = (state: AccountState, value: string) =>
  state.profile.savedCodes.filter((code) => !isSameCode(code.value, value));

/** Saves a new code or renames a saved one, in the alarms that use it too. */
export function saveCode(session: Session, code: SavedCode): string | null {
  const name = cleanLine(code.name);
  const others = otherCodes(session.store.getState(), code.value);
  const problem = lineProblem(
    name,
    MAX_LENGTH.codeName,
    'Name the code, so you can find it asleep.',
  );
  if (problem) return problem;
  if (characterCount(code.value) > MAX_LENGTH.codeValue)
    return 'That code is too long. Try another.';
  if (others.length >= MAX_SAVED_CODES) return `You can keep ${MAX_SAVED_CODES} codes. Remove one.`;
  void session.change((state, { now }) =>
    state.alarms
      .filter((alarm) => isSameCode(alarm.wakeCodeValue, code.value))
      .reduce(
        (next, alarm) => editAlarm(next, { ...alarm, wakeCodeName: name }, now),
        prefer(state, { savedCodes: [{ name, value: code.value }, ...others] }),
      ),
  );
  return null;
}

/** An alarm holds its own copy of a code, so it goes on working. */
export const removeCode = (session: Session, value: string): void =>
  void session.change((state) => prefer(state, { savedCodes: otherCodes(state, value) }));

type Notices = Pick<AccountState, 'lapsedAlarmIds' | 'damageNotice' | 'knownGap'>;

export const noteSeen = (session: Session, seen: Partial<Notices>): void =>
  void session.change((state) => ({ ...state, ...seen }));
