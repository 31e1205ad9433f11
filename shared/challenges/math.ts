import type { Difficulty } from '../model/alarm';
import type { ChallengeOf } from '../model/wakeEvent';

type MathChallenge = ChallengeOf<'math'>;
export type Problem = Pick<MathChallenge, 'difficulty' | 'operands'>;

export const PROBLEMS_IN_A_ROW: Record<Difficulty, number> = { easy: 1, medium: 2, hard: 3 };
export const MAX_ANSWER_DIGITS = 4;

export function drawProblem(difficulty: Difficulty, random: () => number): Problem {
  const between = (min: number, max: number) => min + Math.floor(random() * (max - min + 1));
  // A round number can be worked out without waking up.
  const twoDigit = () => between(1, 9) * 10 + between(2, 9);
  const first = twoDigit();
  if (difficulty === 'easy') return { difficulty, operands: [first, twoDigit(), 0] };
  if (difficulty === 'medium') return { difficulty, operands: [first, between(3, 9), twoDigit()] };
  const second = twoDigit();
  return { difficulty, operands: [first, second, between(100, Math.min(999, first * second))] };
}

export function answerTo({ difficulty, operands: [a, b, c] }: Problem): number {
  return { easy: a + b, medium: a * b + c, hard: a * b - c }[difficulty];
}

export type Operator = '+' | '×' | '−';

export function termsOf({ difficulty, operands: [a, b, c] }: Problem): (number | Operator)[] {
  if (difficulty === 'easy') return [a, '+', b];
  return [a, '×', b, difficulty === 'medium' ? '+' : '−', c];
}

export function startMath(difficulty: Difficulty, random: () => number): MathChallenge {
  return { type: 'math', ...drawProblem(difficulty, random), solved: 0, serial: 0 };
}

/** A problem of the same kind whose answer differs. */
function alter({ difficulty, operands: [a, b, c] }: Problem): Problem['operands'] {
  if (difficulty === 'hard') return [a, b, c === 100 ? c + 1 : c - 1];
  return [a % 10 === 9 ? a - 1 : a + 1, b, c];
}

/** A right answer extends the run and a wrong one resets it. Either way the problem is new. */
export function answerMath(
  challenge: MathChallenge,
  answer: number,
  random: () => number,
): MathChallenge {
  const drawn = drawProblem(challenge.difficulty, random);
  return {
    ...challenge,
    operands: answerTo(drawn) === answerTo(challenge) ? alter(drawn) : drawn.operands,
    solved: answer === answerTo(challenge) ? challenge.solved + 1 : 0,
    serial: challenge.serial + 1,
  };
}
