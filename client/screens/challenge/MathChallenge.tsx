import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { MAX_ANSWER_DIGITS, PROBLEMS_IN_A_ROW } from '@shared/challenges/math';
import { Card } from '@/components/Card';
import { Middle } from '@/components/EmptyState';
import { Inline } from '@/components/layout';
import { useAnnouncement } from '@/components/Notice';
import { Page } from '@/components/Page';
import { spokenProblem, Sum } from '@/components/Sum';
import { Type } from '@/components/Type';
import { colors, radii, space } from '@/constants/tokens';
import { describeMath } from '@/constants/wording';
import { useWakeActions } from '@/hooks/wake';
import type { ChallengeProps } from './challengeProps';
import { Keypad } from './Keypad';
import { useVerdict } from './useVerdict';

export function MathChallenge({ event, challenge, header }: ChallengeProps<'math'>) {
  const { attemptChallenge } = useWakeActions();
  const { verdict, tone, style, show, clear } = useVerdict();
  const [typed, setTyped] = useState('');
  const { solved, serial, difficulty } = challenge;
  const needed = PROBLEMS_IN_A_ROW[difficulty];
  const afterAnswer =
    solved > 0 ? `Right. ${needed - solved} more to go.` : 'Not quite. Here is a new one.';
  const progress = serial === 0 ? describeMath(difficulty) : afterAnswer;
  useAnnouncement(`${progress} ${spokenProblem(challenge)}`);

  function type(digit: string) {
    clear();
    setTyped((digits) => (digits + digit).replace(/^0(?=\d)/, '').slice(0, MAX_ANSWER_DIGITS));
  }
  function submit() {
    if (typed === '') return;
    show(attemptChallenge(event.id, { type: 'mathAnswered', serial, answer: Number(typed) }));
    setTyped('');
  }

  const keypad = (
    <Keypad onDigit={type} onErase={() => setTyped(typed.slice(0, -1))} onSubmit={submit} />
  );
  return (
    <Page header={header} footer={keypad}>
      <Inline
        gap="xs"
        role="progressbar"
        aria-label="Problems solved"
        aria-valuemin={0}
        aria-valuemax={needed}
        aria-valuenow={solved}
      >
        {Array.from({ length: needed }, (_, step) => (
          <View key={step} style={[styles.step, step < solved && styles.solved]} />
        ))}
      </Inline>
      <Middle>
        <Animated.View style={[styles.wide, style]}>
          <Card hero tone={tone} style={styles.board}>
            <Sum problem={challenge} variant="hero" />
            <Type center aria-live="polite" variant="display" tone={typed ? 'text' : 'secondary'}>
              {`= ${typed || '?'}`}
            </Type>
          </Card>
        </Animated.View>
        <Type
          center
          role="status"
          variant="label"
          tone={verdict === 'wrong' ? 'cost' : 'secondary'}
        >
          {progress}
        </Type>
      </Middle>
    </Page>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  solved: { backgroundColor: colors.awake },
  wide: { alignSelf: 'stretch' },
  board: { gap: 0, paddingHorizontal: space.xs },
});
