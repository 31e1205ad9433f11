import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { digitsIn } from '@shared/text';
import { Button } from '@/components/Button';
import { feel } from '@/components/feel';
import { variants } from '@/components/Type';
import { colors, radii } from '@/constants/tokens';

/** Points of dragging for one step. */
const NOTCH = 14;

interface Props {
  name: string;
  value: string;
  onType(digits: string): void;
  onStep(steps: number): void;
  onLeave(): void;
}

/** Two digits that can be typed, stepped, or dragged up and down. */
export function Dial({ name, value, onType, onStep, onLeave }: Props) {
  const [isFocused, setFocused] = useState(false);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-6, 6])
    .onChange(({ translationY, changeY }) => {
      const steps = Math.round((translationY - changeY) / NOTCH) - Math.round(translationY / NOTCH);
      if (steps === 0) return;
      feel.notch();
      onStep(steps);
    });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <Button
          compact
          iconOnly
          kind="quiet"
          icon="chevron-up"
          label={`${name} later`}
          onPress={() => onStep(1)}
        />
        <TextInput
          selectTextOnFocus
          aria-label={name}
          allowFontScaling={false}
          inputMode="numeric"
          keyboardAppearance="dark"
          selectionColor={colors.action}
          value={value}
          onChangeText={(text) => onType(digitsIn(text).slice(-2))}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onLeave();
          }}
          style={[variants.picker, styles.digits, isFocused && styles.focused]}
        />
        <Button
          compact
          iconOnly
          kind="quiet"
          icon="chevron-down"
          label={`${name} earlier`}
          onPress={() => onStep(-1)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  digits: {
    width: 86,
    height: 76,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.action },
});
