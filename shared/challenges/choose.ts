import { sortedBy } from '../lists';
import type { Alarm } from '../model/alarm';
import type { PartnerChallenge } from '../model/partner';
import type { User } from '../model/user';
import type { Challenge } from '../model/wakeEvent';
import { startMath } from './math';

export type Question = Pick<PartnerChallenge, 'id' | 'question' | 'answerHash'>;

/** The current partner's oldest question that has not been asked, or else their latest. */
export function nextQuestion(
  questions: readonly PartnerChallenge[],
  user: Pick<User, 'partnerId'>,
): Question | undefined {
  const fromPartner = questions.filter((question) => question.authorId === user.partnerId);
  const inOrder = sortedBy(fromPartner, (question) => question.createdAt);
  return inOrder.find((question) => question.askedAt === null) ?? inOrder.at(-1);
}

/** What an alarm asks for at ring time. Its stored settings stay as they are. */
export function challengeFor(
  alarm: Alarm,
  { isPro, question }: { isPro: boolean; question: Question | undefined },
  random: () => number,
): Challenge {
  if (alarm.challengeType === 'math' || !isPro) return startMath(alarm.difficulty, random);
  if (alarm.challengeType === 'getup' && alarm.wakeCodeValue !== null) {
    const codeName = alarm.wakeCodeName || 'your wake code';
    return { type: 'getup', codeValue: alarm.wakeCodeValue, codeName };
  }
  if (alarm.challengeType === 'partner' && question) {
    const { id: questionId, answerHash } = question;
    return { type: 'partner', questionId, question: question.question, answerHash };
  }
  return startMath('hard', random);
}
