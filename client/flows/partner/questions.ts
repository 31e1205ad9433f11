import { MAX_LENGTH } from '@shared/limits';
import { upsert, withoutId } from '@shared/lists';
import { cleanLine, lineProblem } from '@shared/text';
import { callServer, explain, problemOf } from '../server';
import type { Session } from '../session';
import { hashAnswer } from '../wake/challenge';

export type QuestionProblems = Partial<Record<'question' | 'answer' | 'form', string | null>>;

/** Only the answer's hash leaves the phone. Null when the question was queued. */
export async function writeQuestion(
  session: Session,
  draft: { id: string; question: string; answer: string },
): Promise<QuestionProblems | null> {
  const question = cleanLine(draft.question);
  const problems = {
    question: lineProblem(question, MAX_LENGTH.question, 'Write a question.'),
    answer: lineProblem(cleanLine(draft.answer), MAX_LENGTH.answer, 'Give the answer.'),
  };
  if (problems.question || problems.answer) return problems;
  try {
    const answerHash = await hashAnswer(session, draft.answer);
    const queued = await callServer(session, 'writeChallenge', {
      id: draft.id,
      question,
      answerHash,
    });
    void session.change((state) => ({ ...state, questions: upsert([queued], state.questions) }));
    return null;
  } catch (error) {
    return { form: explain(error) };
  }
}

export const withdrawQuestion = (session: Session, id: string): Promise<string | null> =>
  problemOf(
    callServer(session, 'withdrawChallenge', { id }).then(() =>
      session.change((state) => ({ ...state, questions: withoutId(state.questions, id) })),
    ),
  );
