import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, space, tint, wash, type Tone } from '@/constants/tokens';
import { Column } from './layout';
import { Type } from './Type';

interface Props extends ViewProps {
  /** Outlines and washes the card in a colour. */
  tone?: Tone;
  hero?: boolean;
}

export function Card({ tone, hero, style, ...view }: Props) {
  const toned = tone && { backgroundColor: wash(tone), borderColor: tint(tone, 0.35) };
  return <View {...view} style={[styles.card, hero && styles.hero, toned, style]} />;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm" style={styles.section}>
      <Type role="heading" aria-level={2} variant="caption" style={styles.caption}>
        {title}
      </Type>
      {children}
    </Column>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  hero: { borderRadius: radii.hero },
  section: { marginTop: space.md },
  caption: { paddingHorizontal: space.xs },
  divider: { height: 1, backgroundColor: tint('text', 0.08) },
});
