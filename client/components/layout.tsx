import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  center?: boolean;
  fill?: boolean;
}

export function Column({ gap, center, fill, style, ...view }: Props) {
  const own = [gap && { gap: space[gap] }, center && styles.centered, fill && styles.fill];
  return <View {...view} style={[own, style]} />;
}

export function Inline({
  gap = 'sm',
  center,
  fill,
  wrap,
  spread,
  style,
  ...view
}: Props & { wrap?: boolean; spread?: boolean }) {
  const own = [
    wrap && styles.wrap,
    spread && styles.spread,
    center && styles.justified,
    fill && styles.fill,
  ];
  return <View {...view} style={[styles.inline, { gap: space[gap] }, own, style]} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  justified: { justifyContent: 'center' },
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', rowGap: 2 },
});
