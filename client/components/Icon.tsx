import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tint, type Tone } from '@/constants/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'secondary', size = 18 }: Props) {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Feather name={name} size={size} color={colors[tone]} />
    </View>
  );
}

export function IconTile({ name, tone = 'action', size = 36 }: Props) {
  const borderRadius = size > 48 ? radii.bar : radii.chip;
  return (
    <View
      style={[styles.box, { width: size, height: size, borderRadius, backgroundColor: tint(tone) }]}
    >
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
