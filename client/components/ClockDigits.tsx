import { clockFace } from '@shared/format/clock';
import type { Tone, TypeVariant } from '@/constants/tokens';
import { Type } from './Type';

interface Props {
  time: string;
  uses24Hour: boolean;
  variant: TypeVariant;
  tone?: Tone;
}

export function ClockDigits({ time, uses24Hour, variant, tone }: Props) {
  const { hour, minute, period } = clockFace(time, uses24Hour);
  return (
    <Type variant={variant} tone={tone}>
      {`${hour}:${minute}`}
      {period && <Type variant="period" tone="secondary">{`\u00A0${period}`}</Type>}
    </Type>
  );
}
