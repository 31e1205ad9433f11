import { normalizeAnswer } from '@shared/text';
import type { Happening } from '@shared/wake/reducer';
import type { Session } from '../session';
import { applyHappening, findEvent } from './transitions';

export type Verdict = 'solved' | 'right' | 'wrong' | 'ignored';

export const tell = (session: Session, eventId: string, happening: Happening): Promise<void> =>
  session.change((state, moment) => applyHappening(state, eventId, happening, moment));

type Attempt = Extract<Happening, { type: 'mathAnswered' | 'codeScanned' | 'questionAnswered' }>;

/** Puts an attempt to the event's challenge. The verdict is known at once. */
export function attemptChallenge(session: Session, eventId: string, attempt: Attempt): Verdict {
  let verdict: Verdict = 'ignored';
  void session.change((state, moment) => {
    const before = findEvent(state, eventId);
    const next = applyHappening(state, eventId, attempt, moment);
    const after = findEvent(next, eventId);
    if (!before) return next;
    if (!after) {
      verdict = 'solved';
      const isRecorded = before.mode === 'real' || before.mode === 'early';
      if (isRecorded) session.runtime.setState({ wokeAt: moment.now, nudge: null });
      else session.toast('Solved. That was only a rehearsal, so nothing was recorded.');
    } else if (after.challenge.type !== 'math') verdict = 'wrong';
    else if (after !== before) verdict = after.challenge.solved > 0 ? 'right' : 'wrong';
    return next;
  });
  return verdict;
}

export const hashAnswer = (session: Session, answer: string): Promise<string> =>
  session.services.sha256(normalizeAnswer(answer));

export async function answerQuestion(session: Session, eventId: string, answer: string) {
  const answerHash = await hashAnswer(session, answer);
  return attemptChallenge(session, eventId, { type: 'questionAnswered', answerHash });
}
