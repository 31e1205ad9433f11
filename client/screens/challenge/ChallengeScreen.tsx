import type { LiveEvent } from '@shared/model/wakeEvent';
import { makesSound } from '@shared/wake/event';
import { BackCapsule } from '@/components/Capsule';
import { useWakeActions } from '@/hooks/wake';
import { NudgeBanner } from '../common/NudgeBanner';
import { GetUpChallenge } from './GetUpChallenge';
import { MathChallenge } from './MathChallenge';
import { QuestionChallenge } from './QuestionChallenge';

const TITLES: Record<LiveEvent['mode'], string> = {
  real: 'Challenge',
  early: 'Up early',
  test: 'Test ring',
  practice: 'Practice',
};

export function ChallengeScreen({ event }: { event: LiveEvent }) {
  const { tell, endTrial } = useWakeActions();
  const { challenge } = event;
  const back = () => (makesSound(event) ? tell(event.id, { type: 'challengeClosed' }) : endTrial());
  const header = (
    <>
      <NudgeBanner />
      <BackCapsule title={TITLES[event.mode]} onBack={back} />
    </>
  );
  switch (challenge.type) {
    case 'math':
      return <MathChallenge event={event} challenge={challenge} header={header} />;
    case 'getup':
      return <GetUpChallenge event={event} challenge={challenge} header={header} />;
    case 'partner':
      return <QuestionChallenge event={event} challenge={challenge} header={header} />;
  }
}
