import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { sizes } from '@/constants/tokens';
import { feel } from './feel';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: big enough for a thumb, and felt and seen when pressed. */
export function Touchable({ onPress, style, ...pressable }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={() => {
        feel.tap();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
});
