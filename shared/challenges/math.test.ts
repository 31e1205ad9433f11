import { seededChance } from '../../test/support/chance';
import { answerMath, answerTo, drawProblem, MAX_ANSWER_DIGITS, startMath, termsOf } from './math';

const FORMS = {
  easy: /^(\d\d)() (\+) (\d\d)$/,
  medium: /^(\d\d) × (\d) (\+) (\d\d)$/,
  hard: /^(\d\d) × (\d\d) (−) (\d\d\d)$/,
};

describe.each(Object.entries(FORMS))('%s problems', (difficulty, form) => {
  test('10,000 have the stated form, and an answer that is right and can be typed', () => {
    const { random } = seededChance(1);
    const typable = new RegExp(`^\\d{1,${MAX_ANSWER_DIGITS}}$`);
    const sources = [() => 0, () => 1 - Number.EPSILON, ...Array(10_000).fill(random)];
    const faulty = sources
      .map((source) => drawProblem(difficulty, source))
      .filter((problem) => {
        const [, a, b, sign, c] = form.exec(termsOf(problem).join(' ')) ?? [];
        const asShown = a * (b || 1) + (sign === '+' ? 1 : -1) * c;
        return answerTo(problem) !== asShown || !typable.test(String(asShown));
      });
    expect(faulty).toEqual([]);
  });

  test('the next one has another answer, even when chance draws the same', () => {
    const repeated = Array.from({ length: 10_000 }, (_, seed) => seed * 7919).filter((seed) => {
      const first = startMath(difficulty, seededChance(seed).random);
      const next = answerMath(first, -1, seededChance(seed).random);
      return answerTo(next) === answerTo(first) || !form.test(termsOf(next).join(' '));
    });
    expect(repeated).toEqual([]);
  });
});
