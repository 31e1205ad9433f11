import { streaksOf } from '@shared/history/summary';
import type { Alarm } from '@shared/model/alarm';
import type { User } from '@shared/model/user';
import type { ChallengeOf } from '@shared/model/wakeEvent';
import { saveAlarm } from '@/flows/alarms/edit';
import { snooze } from '@/flows/money/snooze';
import { answerQuestion, attemptChallenge } from '@/flows/wake/challenge';
import { activeEvents, findEvent } from '@/flows/wake/transitions';
import type { Engine } from './alarmMachinery';
import { numberedId } from './chance';
import { Phone } from './phone';
import { anAlarm, SEVEN } from './records';
import { local } from './wallClock';
import { settle, World } from './world';

// What a person does with the app, through the same flows that the screens call.

export interface Setting {
  at?: string;
  zone?: string;
  engine?: Engine;
  profile?: Partial<User>;
  /** They get the ids `numberedId(1)`, `numberedId(2)` and so on. */
  alarms?: Partial<Alarm>[];
}

export async function setAlarm(phone: Phone, patch: Partial<Alarm> = {}) {
  const refusal = saveAlarm(phone.session, anAlarm(patch));
  await settle();
  return refusal;
}

/** Ada's phone with the app open: by default on a Sunday evening, with a daily alarm at 07:00. */
export async function bedtime(setting: Setting = {}) {
  const { at = '2027-06-06 22:00', zone, engine, profile = {}, alarms = [{}] } = setting;
  const world = new World(local(at, zone));
  await world.changeProfile(profile);
  const phone = await new Phone(world, engine, zone).signIn();
  for (const [index, alarm] of alarms.entries()) {
    await setAlarm(phone, { id: numberedId(index + 1), ...alarm });
  }
  return { world, phone };
}

/** Leaves the app closed until a local time, or an instant, and then opens it. */
export async function openAt(phone: Phone, when: string | number) {
  phone.kill();
  await phone.world.passUntil(typeof when === 'string' ? local(when, phone.zone) : when);
  await phone.open();
}

/** The same phone on Monday at 07:00. */
export async function ringing(setting: Setting = {}) {
  const { world, phone } = await bedtime(setting);
  await openAt(phone, SEVEN);
  return { world, phone };
}

function workOut({ difficulty, operands: [a, b, c] }: ChallengeOf<'math'>): number {
  if (difficulty === 'easy') return a + b;
  return difficulty === 'medium' ? a * b + c : a * b - c;
}

const oldestId = (phone: Phone) => activeEvents(phone.state)[0]!.id;

/** One attempt at an event's challenge. It does not wait for the app to catch up. */
export function attempt(phone: Phone, isRight: boolean, id = oldestId(phone)) {
  const { session } = phone;
  const { challenge, alarm } = findEvent(phone.state, id)!;
  if (challenge.type === 'partner')
    return answerQuestion(session, id, isRight ? ' LISBON ' : 'Porto');
  if (challenge.type === 'getup') {
    const value = isRight ? alarm.wakeCodeValue! : 'another code';
    return attemptChallenge(session, id, { type: 'codeScanned', value });
  }
  const answer = workOut(challenge) + (isRight ? 0 : 1);
  return attemptChallenge(session, id, { type: 'mathAnswered', serial: challenge.serial, answer });
}

export async function solve(phone: Phone, id = oldestId(phone)) {
  while ((await attempt(phone, true, id)) === 'right');
  await settle();
}

export async function tapSnooze(phone: Phone, id = oldestId(phone)) {
  void snooze(phone.session, id);
  await settle();
}

/** The phone's whole history, oldest first. */
export async function historyOf({ session: { history } }: Phone) {
  const ids = history.index.getState().summaries.map(({ id }) => id);
  await Promise.all(ids.map(history.openMonth));
  const months = ids.map((id) => history.months.getState()[id]!);
  return {
    events: months.flatMap((it) => it.events).sort((a, b) => a.scheduledAt - b.scheduledAt),
    charges: months.flatMap((it) => it.charges),
    nudges: months.flatMap((it) => it.nudges),
  };
}

/** Such as `06-07 awake`. */
export const resultsOf = async (phone: Phone) =>
  (await historyOf(phone)).events.map((it) => `${it.localDate.slice(5)} ${it.status}`);

export const streakOf = ({ session }: Phone) =>
  streaksOf(session.history.index.getState().summaries).current;
