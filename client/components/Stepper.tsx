import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Inline } from './layout';
import { Type } from './Type';

interface Props {
  label: string;
  value: number;
  min?: number;
  max?: number;
  step?: number;
  text: string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min = -Infinity,
  max = Infinity,
  step = 1,
  text,
  onChange,
}: Props) {
  const stepBy = (change: number) => (
    <Button
      compact
      iconOnly
      kind="tinted"
      icon={change > 0 ? 'plus' : 'minus'}
      label={`${change > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      disabled={value + change < min || value + change > max}
      onPress={() => onChange(value + change)}
    />
  );
  return (
    <Inline wrap spread>
      <Type variant="strong">{label}</Type>
      <Inline gap="xs">
        {stepBy(-step)}
        <Type center variant="strong" aria-live="polite" style={styles.value}>
          {text}
        </Type>
        {stepBy(step)}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 76 },
});
