import { useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { feel } from '@/components/feel';
import { Column } from '@/components/layout';
import { Problem } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Scanner } from '@/components/Scanner';
import { Type } from '@/components/Type';
import { CAMERA_FAULTS } from '@/constants/wording';
import { useWakeActions } from '@/hooks/wake';
import type { ChallengeProps } from './challengeProps';
import { HARD_MATH_INSTEAD, WayOut } from './WayOut';

export function GetUpChallenge({ event, challenge, header }: ChallengeProps<'getup'>) {
  const { attemptChallenge, tell } = useWakeActions();
  const [wrongScans, setWrongScans] = useState(0);
  const lastValue = useRef<string>(undefined);

  function check(value: string) {
    // The camera reports the same code many times a second.
    if (value === lastValue.current) return;
    lastValue.current = value;
    if (attemptChallenge(event.id, { type: 'codeScanned', value }) === 'solved')
      return feel.right();
    feel.wrong();
    setWrongScans((count) => count + 1);
  }

  return (
    <Page header={header}>
      <Column center>
        <Type variant="caption">Get up and scan</Type>
        <Type center variant="title">
          {challenge.codeName}
        </Type>
      </Column>
      <Scanner
        tone={wrongScans > 0 ? 'danger' : 'action'}
        onScan={check}
        fallback={(fault) => (
          <EmptyState
            icon="camera-off"
            title={CAMERA_FAULTS[fault]}
            detail="You can still stop the alarm."
          >
            <Button
              tone="awake"
              label={HARD_MATH_INSTEAD}
              onPress={() => tell(event.id, { type: 'cameraFailed' })}
            />
          </EmptyState>
        )}
      >
        <Problem
          center
          key={wrongScans}
          text={wrongScans > 0 ? `That is a different code. Find ${challenge.codeName}.` : null}
        />
        <WayOut event={event} />
      </Scanner>
    </Page>
  );
}
