import { isDeepStrictEqual } from 'node:util';
import { setDisplayName } from '@/flows/account/preferences';
import { deleteAlarm, saveAlarm, skipNext, switchAlarm } from '@/flows/alarms/edit';
import type { Session } from '@/flows/session';
import { anAlarm } from '../support/records';
import { dateOf, HOUR, MINUTE } from '../support/wallClock';
import { check, type ExpectedAlarm } from './oracle';
import type { Run } from './run';
import type { Mishap, StepOf } from './story';

async function edit(
  run: Run,
  { slot, mishap }: { slot: number; mishap: Mishap },
  action: (session: Session, id: string) => unknown,
  expect: (before: ExpectedAlarm | undefined, id: string) => ExpectedAlarm | undefined,
) {
  const { phone, oracle } = run;
  const before = [...oracle.alarms.values()][slot];
  const id = before?.id ?? phone.chance.uuid();
  const after = expect(before, id);
  const died = await run.through(mishap, () => action(phone.session, id));
  const stored = phone.state.alarms.find((alarm) => alarm.id === id);
  const isStored = (it?: ExpectedAlarm) =>
    it ? isDeepStrictEqual({ ...stored, ...it }, stored) : !stored;
  if (died && isStored(before)) return;
  check(isStored(after), 'records', 'an edit was lost', { stored, after });
  if (after) oracle.alarms.set(id, after);
  else oracle.alarms.delete(id);
}

export const save = (run: Run, { settings, ...step }: Omit<StepOf<'save'>, 'kind'>) =>
  edit(
    run,
    step,
    (session, id) => saveAlarm(session, anAlarm({ ...settings, id, wakeCodeValue: 'toothpaste' })),
    (before, id) => {
      const keepsSkip = before?.enabled && before.time === settings.time;
      return { ...settings, id, enabled: true, skippedDate: keepsSkip ? before.skippedDate : null };
    },
  );

export const flip = (run: Run, { enabled, ...step }: StepOf<'switch'>) =>
  edit(
    run,
    step,
    (session, id) => switchAlarm(session, id, enabled),
    (before) => before && { ...before, enabled, skippedDate: null },
  );

export const remove = (run: Run, step: StepOf<'delete'>) =>
  edit(run, step, deleteAlarm, () => undefined);

export async function skip(run: Run, step: StepOf<'skip'>) {
  const alarm = [...run.oracle.alarms.values()][step.slot];
  const next = alarm && run.oracle.nextDue(run.now, [{ ...alarm, skippedDate: null }]);
  if (next) await edit(run, step, skipNext, () => ({ ...alarm, skippedDate: dateOf(next.day) }));
}

export async function away(run: Run, { minutes }: { minutes: number }) {
  run.phone.kill();
  await run.passUntil(run.now + minutes * MINUTE);
}

/** The app is closed in the air, and opened on landing. The flight ends before the next alarm. */
export async function travel(run: Run, { zone, flightMinutes }: StepOf<'travel'>) {
  const { phone, oracle } = run;
  phone.kill();
  await run.passUntil(oracle.nextChange(run.now, run.now + flightMinutes * MINUTE) - MINUTE);
  await phone.adjust({ zone });
  const uncertain = oracle.travel(zone, run.now);
  uncertain.filter(run.liveEvent).forEach((due) => oracle.begin(due, due.at));
}

/** The app is opened under a wrong clock, between two alarms, and the clock is then put right. */
export async function wrongClock(run: Run, { hours }: StepOf<'wrongClock'>) {
  await away(run, { minutes: 125 });
  const { phone, oracle, now } = run;
  const isQuiet = (at: number) => oracle.passingsIn(at - 2 * HOUR, at).length === 0;
  const clockError = hours * HOUR;
  if (oracle.open.length > 0 || !isQuiet(now) || !isQuiet(now + clockError)) return;
  if (clockError < 0) {
    // Only the server's word tells a clock that fell behind from one that was put right.
    const isSettled = oracle.mornings.every(({ endsAt }) => endsAt < now - 10 * MINUTE);
    if (!phone.online || !isSettled) return;
    await run.through(null, () => setDisplayName(phone.session, 'Ada'));
  }
  await phone.adjust({ clockError });
  phone.kill();
  await phone.adjust({ clockError: 0 });
  run.count(clockError < 0 ? 'clocks set behind' : 'clocks set ahead');
}
