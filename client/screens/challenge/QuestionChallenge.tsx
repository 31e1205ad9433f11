import { useState } from 'react';
import Animated from 'react-native-reanimated';
import { MAX_LENGTH } from '@shared/limits';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Page } from '@/components/Page';
import { useAccount } from '@/hooks/session';
import { useWakeActions } from '@/hooks/wake';
import { QuestionCard } from '../common/QuestionCard';
import type { ChallengeProps } from './challengeProps';
import { useVerdict } from './useVerdict';
import { WayOut } from './WayOut';

export function QuestionChallenge({ event, challenge, header }: ChallengeProps<'partner'>) {
  const { answerQuestion } = useWakeActions();
  const author = useAccount((state) => state.partnerStatus?.displayName ?? 'Your partner');
  const { verdict, style, show, clear } = useVerdict();
  const [answer, setAnswer] = useState('');
  const submit = async () => answer.trim() !== '' && show(await answerQuestion(event.id, answer));
  return (
    <Page header={header} footer={<Button tone="awake" label="Check answer" onPress={submit} />}>
      <QuestionCard author={author} question={challenge.question} />
      <Animated.View style={style}>
        <Field
          label="Your answer"
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          limit={MAX_LENGTH.answer}
          value={answer}
          problem={verdict === 'wrong' ? 'Not quite. Try again.' : null}
          onChangeText={(text) => {
            clear();
            setAnswer(text);
          }}
          onSubmitEditing={submit}
        />
      </Animated.View>
      <WayOut event={event} />
    </Page>
  );
}
