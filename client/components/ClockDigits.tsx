import { StyleSheet } from 'react-native';
import { clockFace } from '@shared/format/clock';
import type { Tone, TypeVariant } from '@/constants/tokens';
import { Inline } from './layout';
import { Type } from './Type';

interface Props {
  time: string;
  uses24Hour: boolean;
  variant: TypeVariant;
  tone?: Tone;
}

/** Two texts side by side, since on Android a nested one's line height can clip the digits. */
export function ClockDigits({ time, uses24Hour, variant, tone }: Props) {
  const { hour, minute, period } = clockFace(time, uses24Hour);
  return (
    <Inline gap="xs" style={styles.face}>
      <Type variant={variant} tone={tone}>{`${hour}:${minute}`}</Type>
      {period && (
        <Type variant="period" tone="secondary">
          {period}
        </Type>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'baseline' },
});
