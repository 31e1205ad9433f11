import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tint } from '@/constants/tokens';
import { Button } from './Button';
import { Inline } from './layout';
import { Type } from './Type';

interface Props {
  title: string;
  center?: boolean;
  left?: ReactNode;
  right?: ReactNode;
}

/** The header at the top of every screen. */
export function Capsule({ title, center, left, right }: Props) {
  return (
    <Inline gap="xs" style={styles.capsule}>
      {left}
      <Type fill center={center} role="heading" variant="bar" style={!left && styles.inset}>
        {title}
      </Type>
      {right}
    </Inline>
  );
}

export function BackCapsule({ title, onBack }: { title: string; onBack(): void }) {
  const back = (
    <Button
      compact
      iconOnly
      kind="quiet"
      tone="text"
      icon="arrow-left"
      label="Back"
      onPress={onBack}
    />
  );
  return <Capsule title={title} left={back} />;
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: 62,
    padding: space.sm,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: tint('text', 0.08),
    backgroundColor: tint('card', 0.7),
  },
  inset: { paddingLeft: space.sm },
});
