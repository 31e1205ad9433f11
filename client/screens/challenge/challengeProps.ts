import type { ReactNode } from 'react';
import type { Challenge, ChallengeOf, LiveEvent } from '@shared/model/wakeEvent';

export interface ChallengeProps<Type extends Challenge['type']> {
  event: LiveEvent;
  challenge: ChallengeOf<Type>;
  header: ReactNode;
}
