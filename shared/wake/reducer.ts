import { answerMath, PROBLEMS_IN_A_ROW, startMath } from '../challenges/math';
import { isLive, type LiveEvent } from '../model/wakeEvent';
import { normalizeWakeCode } from '../text';
import { canSnooze, missedAt, snoozeEnd, wayOutAt } from './event';

export type Happening =
  | { type: 'timePassed' }
  | { type: 'snoozed'; paidCents: number }
  | { type: 'challengeOpened' }
  | { type: 'challengeClosed' }
  | { type: 'mathAnswered'; serial: number; answer: number }
  | { type: 'codeScanned'; value: string }
  | { type: 'questionAnswered'; answerHash: string }
  | { type: 'cameraFailed' }
  | { type: 'gaveUp' };

function passTime(event: LiveEvent, now: number): LiveEvent {
  if (now >= missedAt(event)) return { ...event, status: 'missed' };

  // Setting the clock back must not stretch a snooze, the ring or the wait for the way out.
  const { firstRangAt, snoozeUntil, solvingSince } = event;
  const latestEnd = event.status === 'snoozing' ? snoozeEnd(event, now) : now;
  if (firstRangAt > now || (snoozeUntil ?? 0) > latestEnd || (solvingSince ?? 0) > now) {
    return {
      ...event,
      firstRangAt: Math.min(firstRangAt, now),
      snoozeUntil: snoozeUntil && Math.min(snoozeUntil, latestEnd),
      solvingSince: solvingSince && Math.min(solvingSince, now),
    };
  }

  const snoozeIsOver = event.status === 'snoozing' && now >= (snoozeUntil ?? 0);
  return snoozeIsOver ? { ...event, status: 'ringing' } : event;
}

/** The only way a wake event changes. Whatever does not apply returns the same event. */
export function reduceEvent(
  previous: LiveEvent,
  happening: Happening,
  { now, random }: { now: number; random: () => number },
): LiveEvent {
  const event = isLive(previous) ? passTime(previous, now) : previous;
  if (!isLive(event)) return event;

  const { challenge } = event;
  const awake = (): LiveEvent => ({ ...event, status: 'awake', dismissedAt: now });
  const hardMath = (): LiveEvent => ({
    ...event,
    challenge: startMath('hard', random),
    challengeType: 'math',
  });

  switch (happening.type) {
    case 'timePassed':
      return event;
    case 'snoozed':
      if (!canSnooze(event, now)) return event;
      return {
        ...event,
        status: 'snoozing',
        snoozeUntil: snoozeEnd(event, now),
        snoozeCount: event.snoozeCount + 1,
        paidAmountCents: event.paidAmountCents + happening.paidCents,
        solving: false,
        solvingSince: null,
      };
    case 'challengeOpened':
      return { ...event, solving: true, solvingSince: event.solvingSince ?? now };
    case 'challengeClosed':
      return { ...event, solving: false };
    case 'mathAnswered': {
      if (challenge.type !== 'math' || challenge.serial !== happening.serial) return event;
      const next = answerMath(challenge, happening.answer, random);
      const done = next.solved >= PROBLEMS_IN_A_ROW[next.difficulty];
      return done ? awake() : { ...event, challenge: next };
    }
    case 'codeScanned':
      return challenge.type === 'getup' &&
        normalizeWakeCode(happening.value) === normalizeWakeCode(challenge.codeValue)
        ? awake()
        : event;
    case 'questionAnswered':
      return challenge.type === 'partner' && challenge.answerHash === happening.answerHash
        ? awake()
        : event;
    case 'cameraFailed':
      return challenge.type === 'getup' ? hardMath() : event;
    case 'gaveUp':
      return now >= (wayOutAt(event) ?? Infinity) ? hardMath() : event;
  }
}
