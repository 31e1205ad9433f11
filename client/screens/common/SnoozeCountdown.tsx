import { StyleSheet } from 'react-native';
import { formatCountdown } from '@shared/format/clock';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { SECOND } from '@shared/time/units';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import { space } from '@/constants/tokens';
import { useNow } from '@/hooks/time';
import { useWakeActions } from '@/hooks/wake';
import { NudgeBanner } from './NudgeBanner';

export function SnoozeCountdown({ event }: { event: LiveEvent }) {
  const { tell, endTrial } = useWakeActions();
  const left = formatCountdown((event.snoozeUntil ?? 0) - useNow(SECOND));
  const isTest = event.mode === 'test';
  return (
    <>
      <NudgeBanner />
      <Card tone="action" style={styles.bar}>
        <Inline>
          <Column fill role="timer">
            <Type variant="tag" tone="action">
              {isTest ? 'Lock your phone now' : 'Snoozing'}
            </Type>
            <Type variant="bar">{`Rings in ${left}`}</Type>
          </Column>
          {isTest ? (
            <Button compact kind="plain" label="End test" onPress={endTrial} />
          ) : (
            <Button
              compact
              tone="awake"
              label="I'm up"
              onPress={() => tell(event.id, { type: 'challengeOpened' })}
            />
          )}
        </Inline>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.sm, paddingRight: space.sm },
});
