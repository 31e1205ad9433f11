import { Animated, StyleSheet } from 'react-native';
import { plural } from '@shared/format/amounts';
import { fullWeekday } from '@shared/format/days';
import type { Challenge, LiveEvent } from '@shared/model/wakeEvent';
import { titleOf } from '@shared/plan/rings';
import { SECOND } from '@shared/time/units';
import { localDay, localTime, weekdayOfDay } from '@shared/time/zone';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ClockDigits } from '@/components/ClockDigits';
import { Middle } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { Mark } from '@/components/Mark';
import { usePulse } from '@/components/motion';
import { Page } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { Type } from '@/components/Type';
import { CHALLENGES, describeMath } from '@/constants/wording';
import { useStreaks } from '@/hooks/history';
import { useAccount } from '@/hooks/session';
import { useClockFormat, useNow } from '@/hooks/time';
import { useWakeActions } from '@/hooks/wake';
import { NudgeBanner } from '../common/NudgeBanner';
import { SnoozeButton } from './SnoozeButton';

function taskOf(challenge: Challenge): string {
  if (challenge.type === 'math') return describeMath(challenge.difficulty);
  return challenge.type === 'getup'
    ? `Scan ${challenge.codeName}`
    : "Answer your partner's question";
}

export function RingingScreen({ event }: { event: LiveEvent }) {
  const { tell, endTrial } = useWakeActions();
  const { timeZone, uses24Hour } = useClockFormat();
  const now = useNow(SECOND);
  const streak = useStreaks().current;
  const waiting = useAccount((state) => state.live.filter(({ id }) => id !== event.id).length);
  const scale = usePulse().interpolate({ inputRange: [0, 1], outputRange: [0.97, 1] });
  const isTest = event.mode === 'test';

  const footer = (
    <>
      <Button
        tone="awake"
        label="Dismiss"
        onPress={() => tell(event.id, { type: 'challengeOpened' })}
      />
      {isTest ? (
        <Button compact kind="plain" label="End test" onPress={endTrial} />
      ) : (
        <SnoozeButton event={event} now={now} />
      )}
    </>
  );
  return (
    <Page header={<NudgeBanner />} footer={footer}>
      <Middle>
        <Column center style={styles.clock}>
          <Mark size={56} />
          <Animated.View style={{ transform: [{ scale }] }}>
            <ClockDigits
              time={localTime(now, timeZone)}
              uses24Hour={uses24Hour}
              variant="ringing"
            />
          </Animated.View>
          <Type center role="heading" variant="title">
            {titleOf(event)}
          </Type>
        </Column>
        <Type variant="caption">
          {isTest ? 'Test ring' : fullWeekday(weekdayOfDay(localDay(now, timeZone)))}
        </Type>
        {!isTest && streak > 0 && <Chip icon="zap" tone="action" label={`${streak}-day streak`} />}
        {waiting > 0 && (
          <Chip icon="bell" tone="partner" label={`${plural(waiting, 'more alarm')} after this`} />
        )}
      </Middle>
      <RowGroup>
        <Row
          icon={CHALLENGES[event.challenge.type].icon}
          label={taskOf(event.challenge)}
          detail="to stop the alarm"
        />
      </RowGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  clock: { alignSelf: 'stretch' },
});
