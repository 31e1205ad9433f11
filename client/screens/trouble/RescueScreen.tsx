import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { termsOf } from '@shared/challenges/math';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { digitsIn } from '@shared/text';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Type } from '@/components/Type';
import { space } from '@/constants/tokens';
import { useWakeActions } from '@/hooks/wake';

/** The challenge in its plainest form, for when its own screen has crashed. The alarm rings on. */
export function RescueScreen({ event: { id, challenge } }: { event: LiveEvent }) {
  const { attemptChallenge, answerQuestion, tell } = useWakeActions();
  const [typed, setTyped] = useState('');
  const [wasWrong, setWrong] = useState(false);
  useEffect(() => {
    if (challenge.type === 'getup') void tell(id, { type: 'cameraFailed' });
  }, [challenge.type, id, tell]);
  if (challenge.type === 'getup') return null;

  async function submit() {
    const verdict =
      challenge.type === 'math'
        ? attemptChallenge(id, {
            type: 'mathAnswered',
            serial: challenge.serial,
            answer: Number(digitsIn(typed)),
          })
        : await answerQuestion(id, typed);
    setWrong(verdict === 'wrong');
    setTyped('');
  }
  return (
    <ScrollView role="main" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Type tone="secondary">
        The alarm screen ran into a problem. Answer here to stop the alarm.
      </Type>
      <Type role="heading" variant="title">
        {challenge.type === 'math' ? termsOf(challenge).join(' ') : challenge.question}
      </Type>
      <Field
        label="Answer"
        inputMode={challenge.type === 'math' ? 'numeric' : 'text'}
        value={typed}
        problem={wasWrong ? 'Not quite.' : null}
        onChangeText={setTyped}
      />
      <Button tone="awake" label="Check answer" disabled={typed === ''} onPress={submit} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, padding: space.lg, paddingTop: 2 * space.huge },
});
