import { Section } from '@/components/Card';
import { Row, RowGroup, SwitchRow } from '@/components/Row';
import { CHALLENGES, describeMath, DIFFICULTY_NAMES } from '@/constants/wording';
import { useIsPro } from '@/hooks/session';
import { useRoutes } from '@/navigation/routes';
import { useDraft } from './draft';

export function ChallengeGroup() {
  const routes = useRoutes();
  const { draft, revise } = useDraft();
  const isMath = draft.challengeType === 'math';
  const isLocked = !useIsPro() && !isMath;
  const { name, icon } = CHALLENGES[draft.challengeType];
  const lockedDetail = isLocked ? 'Without Pro, this rings as math.' : undefined;
  return (
    <Section title="Challenge">
      <RowGroup>
        <Row
          icon={isLocked ? 'lock' : icon}
          label="Challenge"
          value={isMath ? `${name} · ${DIFFICULTY_NAMES[draft.difficulty]}` : name}
          detail={isMath ? describeMath(draft.difficulty) : lockedDetail}
          onPress={() => routes.navigate('Challenges')}
        />
        {draft.challengeType === 'getup' && (
          <Row
            icon="map-pin"
            tone={draft.wakeCodeValue ? 'action' : 'cost'}
            label="Wake code"
            value={draft.wakeCodeName ?? 'Register one first'}
            onPress={() => routes.navigate('WakeCodes')}
          />
        )}
        {!isMath && (
          <SwitchRow
            icon="shield"
            label="Strict"
            detail="Removes the way out by hard math after 2 minutes."
            value={draft.strict}
            onChange={(strict) => revise({ strict })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
