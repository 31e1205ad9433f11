import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { clockFace, timeOfFace, type ClockFace } from '@shared/format/clock';
import { minutesOf, timeOfMinutes } from '@shared/time/zone';
import { Card } from '@/components/Card';
import { Option } from '@/components/Choice';
import { Column } from '@/components/layout';
import { Problem } from '@/components/Notice';
import { Type } from '@/components/Type';
import { space } from '@/constants/tokens';
import { useClockFormat } from '@/hooks/time';
import { Dial } from './Dial';

export const NOT_A_TIME = 'That is not a time. Hours go up to 23, and minutes up to 59.';

interface Props {
  initial: string;
  /** Null while what is typed is not a time. */
  onChange(time: string | null): void;
}

export function TimePicker({ initial, onChange }: Props) {
  const { uses24Hour } = useClockFormat();
  const [face, setFace] = useState(() => clockFace(initial, uses24Hour));
  const time = timeOfFace(face);

  function show(next: ClockFace) {
    setFace(next);
    onChange(timeOfFace(next));
  }
  const moveBy = (minutes: number) =>
    show(clockFace(timeOfMinutes(minutesOf(time ?? initial) + minutes), uses24Hour));
  const tidy = () => time !== null && moveBy(0);
  const period = time ? clockFace(time, uses24Hour).period : face.period;

  return (
    <Card hero style={styles.card}>
      <GestureHandlerRootView style={styles.dials}>
        <Dial
          name="Hour"
          value={face.hour}
          onType={(hour) => show({ ...face, hour })}
          onStep={(steps) => moveBy(60 * steps)}
          onLeave={tidy}
        />
        <Type aria-hidden variant="picker" tone="secondary">
          :
        </Type>
        <Dial
          name="Minute"
          value={face.minute}
          onType={(minute) => show({ ...face, minute })}
          onStep={moveBy}
          onLeave={tidy}
        />
        {period && (
          <Column gap="sm" role="radiogroup" aria-label="AM or PM" style={styles.periods}>
            {(['AM', 'PM'] as const).map((option) => (
              <Option
                key={option}
                label={option}
                chosen={option === period}
                onPress={() =>
                  option !== period && (time ? moveBy(12 * 60) : show({ ...face, period: option }))
                }
                style={styles.period}
              />
            ))}
          </Column>
        )}
      </GestureHandlerRootView>
      <Problem
        center
        text={time === null && face.hour !== '' && face.minute !== '' ? NOT_A_TIME : null}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, paddingHorizontal: space.sm, gap: 0 },
  dials: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  periods: { marginLeft: space.sm },
  period: { paddingHorizontal: space.sm },
});
