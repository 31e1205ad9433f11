import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space, type Tone } from '@/constants/tokens';
import { IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Mark } from './Mark';
import { Type } from './Type';

/** Fills the free height of a page and centres what is in it. */
export function Middle({ children }: PropsWithChildren) {
  return (
    <Column center gap="md" style={styles.middle}>
      {children}
    </Column>
  );
}

interface Props extends PropsWithChildren {
  /** Without one, the Twinbell mark is shown. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

/** What a screen says when it is empty or could not load. */
export function EmptyState({ icon, tone, title, detail, children }: Props) {
  return (
    <Middle>
      {icon ? <IconTile name={icon} tone={tone} size={80} /> : <Mark size={96} />}
      <Type center variant="title">
        {title}
      </Type>
      <Type center tone="secondary" style={styles.detail}>
        {detail}
      </Type>
      {children}
    </Middle>
  );
}

export function Loading() {
  return (
    <Middle>
      <ActivityIndicator aria-label="Loading" color={colors.action} />
    </Middle>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.sm },
  detail: { paddingHorizontal: space.lg, marginBottom: space.sm },
});
