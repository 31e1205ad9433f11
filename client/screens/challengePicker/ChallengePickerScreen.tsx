import { useState } from 'react';
import type { ChallengeType } from '@shared/model/alarm';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChoiceCard } from '@/components/Choice';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { CHALLENGES } from '@/constants/wording';
import { useAccount, useIsPro } from '@/hooks/session';
import { useWakeActions } from '@/hooks/wake';
import { useRoutes } from '@/navigation/routes';
import { BackHeader } from '../common/BackHeader';
import { ProSheet } from '../common/ProSheet';
import { useDraft } from '../editor/draft';
import { DifficultyPicker } from './DifficultyPicker';

const DETAILS: Record<ChallengeType, string> = {
  math: 'Solve problems in a row. A wrong answer starts the run again.',
  getup: 'Scan a barcode in another room. Without a camera, it is 3 hard problems.',
  partner: 'Answer a question from your partner. Without one, it is 3 hard problems.',
};

function QuestionSupply() {
  const partner = useAccount((state) => state.partnerStatus);
  const hasQuestion = useAccount((state) =>
    state.questions.some(({ authorId }) => authorId === partner?.userId),
  );
  if (hasQuestion) return null;
  const lack = partner?.isPro ? 'has not written a question yet' : 'needs Pro to write questions';
  return (
    <Type variant="label" tone="partner">
      {partner ? `${partner.displayName} ${lack}.` : 'You have no partner yet.'}
    </Type>
  );
}

export function ChallengePickerScreen() {
  const routes = useRoutes();
  const { draft, stored, revise } = useDraft();
  const { startPractice } = useWakeActions();
  const isPro = useIsPro();
  const [isOffering, setOffering] = useState(false);
  const isLocked = (type: ChallengeType) => !isPro && type !== 'math';

  function choose(challengeType: ChallengeType) {
    if (isLocked(challengeType) && challengeType !== stored?.challengeType) setOffering(true);
    else revise({ challengeType });
  }

  const footer =
    draft.challengeType === 'getup' && draft.wakeCodeValue === null ? (
      <Button label="Choose a wake code" onPress={() => routes.navigate('WakeCodes')} />
    ) : (
      <Button label="Try it" icon="play" onPress={() => startPractice({ ...draft, label: '' })} />
    );
  return (
    <Page header={<BackHeader title="Challenge" />} footer={footer}>
      {(['math', 'getup', 'partner'] as const).map((type) => (
        <ChoiceCard
          key={type}
          icon={CHALLENGES[type].icon}
          title={CHALLENGES[type].name}
          detail={DETAILS[type]}
          chosen={type === draft.challengeType}
          onChoose={() => choose(type)}
          badge={isLocked(type) && <Chip icon="lock" tone="partner" label="Pro" />}
        >
          {type === 'partner' && draft.challengeType === type && <QuestionSupply />}
        </ChoiceCard>
      ))}
      <DifficultyPicker />
      {isOffering && (
        <ProSheet
          reason="Get-up and partner challenges come with Pro."
          onClose={() => setOffering(false)}
        />
      )}
    </Page>
  );
}
