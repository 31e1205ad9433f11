import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import type { FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/tokens';
import { DawnGlow } from './DawnGlow';
import { Rise } from './Rise';

/** The height that a floating bar takes at the bottom of the screen, above the safe area. */
export const DockContext = createContext(0);

export const useBottomClearance = (): number =>
  Math.max(useSafeAreaInsets().bottom, space.lg) + use(DockContext);

interface FrameProps extends PropsWithChildren {
  header?: ReactNode;
}

export function Frame({ header, children }: FrameProps) {
  const paddingTop = useSafeAreaInsets().top + space.sm;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <DawnGlow />
      <View role="main" style={[styles.column, { paddingTop }]}>
        {header && <View style={styles.bar}>{header}</View>}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen whose content scrolls between a fixed header and a fixed footer. */
export function Page({ footer, children, ...frame }: FrameProps & { footer?: ReactNode }) {
  const clearance = { paddingBottom: useBottomClearance() };
  return (
    <Frame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grows}
      >
        <Rise style={[styles.content, !footer && clearance]}>{children}</Rise>
      </ScrollView>
      {footer && <View style={[styles.bar, styles.footer, clearance]}>{footer}</View>}
    </Frame>
  );
}

/** A long list inside a `Frame`. Only what is near the screen is rendered. */
export function PageList<Item>({
  extraRoom = 0,
  ...list
}: FlatListProps<Item> & { extraRoom?: number }) {
  const paddingBottom = useBottomClearance() + extraRoom;
  return (
    <Rise style={styles.fills}>
      <FlatList
        tabIndex={0}
        windowSize={5}
        {...list}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Rise>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  bar: { gap: space.sm, paddingHorizontal: space.lg },
  footer: { paddingTop: space.sm },
  fills: { flex: 1 },
  grows: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
