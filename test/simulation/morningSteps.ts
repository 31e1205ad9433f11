import { deleteAlarm, switchAlarm } from '@/flows/alarms/edit';
import { snooze as tapSnooze } from '@/flows/money/snooze';
import { endTrial, startEarlyWake } from '@/flows/wake/trials';
import { attempt } from '../support/sleeper';
import { MINUTE, SECOND } from '../support/wallClock';
import { settle } from '../support/world';
import { check, type Due, type Morning } from './oracle';
import type { Run } from './run';
import type { Mishap, StepOf } from './story';

const IN_A_ROW = { easy: 1, medium: 2, hard: 3 };

/** Gives just the right answers that the alarm calls for. The last, and no other, must solve it. */
async function answerAll({ phone }: Run, { alarm }: Due, eventId: string) {
  const needed = alarm.challengeType === 'math' ? IN_A_ROW[alarm.difficulty] : 1;
  for (let given = 1; given <= needed; given++) {
    const verdict = await attempt(phone, true, eventId);
    check(verdict === (given < needed ? 'right' : 'solved'), 'challenge', verdict, alarm);
  }
}

export async function getUp(run: Run, morning: Morning, mishap: Mishap) {
  const died = await run.through(mishap, () => answerAll(run, morning, run.liveEvent(morning)!.id));
  const survivor = died && run.liveEvent(morning);
  // The part of a run that was stored is unknown, so a wrong answer starts it afresh.
  if (survivor) await run.through(null, () => attempt(run.phone, false, survivor.id));
  else run.oracle.solve(morning, run.now);
  run.compare();
}

export async function wakeEarly(run: Run, { minutes, mishap }: StepOf<'wakeEarly'>) {
  const { phone, oracle } = run;
  const next = oracle.nextDue(run.now);
  if (!next) return;
  await phone.putAway();
  await run.passUntil(next.at - minutes * MINUTE);
  await run.through(null, () => startEarlyWake(phone.session));
  const { trial } = phone.state;
  const due = oracle.dueIn(run.now, next.at).find(({ alarm }) => alarm.id === trial?.alarmId);
  check(due && trial?.scheduledAt === due.at, 'rings', 'early for the wrong alarm', trial);
  const died = await run.through(mishap, () => answerAll(run, due, trial.id));
  if (died && phone.state.trial) await run.through(null, () => endTrial(phone.session));
  else oracle.solve(oracle.begin(due, run.now), run.now);
}

function unusedPayments({ phone, oracle }: Run, tier: string): number {
  const payments = phone.appStore.confirmed.filter((it) => it.receipt.productId.endsWith(tier));
  return oracle.mornings
    .filter(({ alarm }) => alarm.snoozeMode === 'paid' && alarm.snoozePriceTier === tier)
    .reduce((left, { snoozes }) => left - snoozes, payments.length);
}

export async function snooze(run: Run, step: StepOf<'snooze'>) {
  const { phone, oracle, now } = run;
  const { appStore } = phone;
  const morning = oracle.open.find(({ ringsFrom }) => ringsFrom <= now) ?? oracle.open[0]!;
  const { snoozeMode, snoozePriceTier, snoozeMinutes } = morning.alarm;
  const hasCredit = unusedPayments(run, snoozePriceTier) > 0;
  const canPay = phone.online && (hasCredit || step.storeAnswer === 'purchased');
  const isOwed = oracle.maySnooze(morning, now) && (snoozeMode === 'free' || canPay);

  appStore.answer = step.storeAnswer;
  const { id } = run.liveEvent(morning)!;
  const died = await run.through(step.mishap, () => void tapSnooze(phone.session, id));
  const taken = (run.liveEvent(morning)?.snoozeCount ?? NaN) - morning.snoozes;
  const invariant = snoozeMode === 'paid' ? 'money' : 'rings';
  check(taken === Number(isOwed) || (died && taken === 0), invariant, `${taken} snoozes`, morning);
  if (taken) {
    phone.heard = [];
    morning.snoozes++;
    morning.ringsFrom = now + snoozeMinutes * MINUTE;
    run.count(snoozeMode === 'paid' && hasCredit ? 'snoozes by credit' : `snoozes, ${snoozeMode}`);
  }
  run.compare();

  if (phone.session.runtime.getState().checkout) await run.passUntil(now + 31 * SECOND);
  appStore.approve();
  await settle();
  if (taken && step.sleepsOn) await doze(run, { seconds: snoozeMinutes * 60 });
}

export async function doze(run: Run, { seconds }: { seconds: number }) {
  if (seconds > 60 && run.phone.process.playing) run.phone.kill();
  else await run.phone.putAway();
  await run.passUntil(run.now + seconds * SECOND);
}

export const wrongAnswer = (run: Run) => run.through(null, () => attempt(run.phone, false));

export const tamper = (run: Run) =>
  run.through(null, () => {
    const { id } = run.oracle.open[0]!.alarm;
    const refusals = [
      switchAlarm(run.phone.session, id, false),
      deleteAlarm(run.phone.session, id),
    ];
    check(refusals.join() === 'live,live', 'challenge', 'a live alarm was changed', refusals);
  });

export function replayReceipts(run: Run, { mishap }: StepOf<'replayReceipts'>) {
  const { confirmed, announce } = run.phone.appStore;
  return run.through(mishap, () => confirmed.slice(-5).forEach(announce));
}
