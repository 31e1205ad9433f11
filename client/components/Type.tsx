import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, typeScale, type Tone, type TypeVariant } from '@/constants/tokens';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  center?: boolean;
  /** Takes the room that is left in a row, and wraps inside it. */
  fill?: boolean;
}

export function Type({ variant = 'body', tone, center, fill, style, ...text }: Props) {
  const isQuiet = variant === 'small' || variant === 'caption';
  return (
    <Text
      maxFontSizeMultiplier={typeScale[variant].maxScale}
      aria-level={text.role === 'heading' ? 1 : undefined}
      {...text}
      style={[
        variants[variant],
        { color: colors[tone ?? (isQuiet ? 'secondary' : 'text')] },
        variant === 'caption' && styles.caption,
        center && styles.center,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([name, { font, size, line }]): [string, TextStyle] => [
      name,
      { fontFamily: font, fontSize: size, lineHeight: line, fontVariant: ['tabular-nums'] },
    ]),
  ),
);

const styles = StyleSheet.create({
  caption: { textTransform: 'uppercase', letterSpacing: 1.2 },
  center: { textAlign: 'center', maxWidth: '100%' },
  fill: { flex: 1 },
});
