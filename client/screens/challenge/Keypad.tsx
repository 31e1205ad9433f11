import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { Inline } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { Type } from '@/components/Type';
import { colors, radii, sizes } from '@/constants/tokens';

interface Props {
  onDigit(digit: string): void;
  onErase(): void;
  onSubmit(): void;
}

export function Keypad({ onDigit, onErase, onSubmit }: Props) {
  const minHeight = Math.max(sizes.target, Math.min(76, useWindowDimensions().height / 11));
  const size = [styles.key, { minHeight }];
  const digitKey = (digit: string) => (
    <Touchable key={digit} onPress={() => onDigit(digit)} style={[size, styles.digit]}>
      <Type center variant="display">
        {digit}
      </Type>
    </Touchable>
  );
  return (
    <>
      {['123', '456', '789'].map((row) => (
        <Inline key={row}>{[...row].map(digitKey)}</Inline>
      ))}
      <Inline>
        <Button iconOnly kind="plain" icon="delete" label="Erase" onPress={onErase} style={size} />
        {digitKey('0')}
        <Button
          iconOnly
          tone="awake"
          icon="check"
          label="Check answer"
          onPress={onSubmit}
          style={size}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1 },
  digit: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
