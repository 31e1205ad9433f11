import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/tokens';
import { useGlide } from './motion';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Switch({ label, value, onChange }: Props) {
  const translateX = useGlide(value ? 20 : 0);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, value && styles.thumbOn, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.awake },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.text },
});
