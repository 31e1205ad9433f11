import { use, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space, tint } from '@/constants/tokens';
import { Button } from './Button';
import { CoveredContext } from './covered';
import { Inline } from './layout';
import { Rise } from './Rise';
import { Type } from './Type';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Floats in the middle as a dialog, which a stray tap beside it does not close. */
  centered?: boolean;
}

export function Sheet({ title, onClose, centered, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = space.xl + (centered ? 0 : insets.bottom);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!use(CoveredContext)}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, centered && styles.middle, { paddingTop: insets.top + space.lg }]}
      >
        {!centered && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <Rise from={24} style={[styles.panel, centered && styles.floating]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <Inline>
              <Type fill role="heading" variant="heading">
                {title}
              </Type>
              {!centered && (
                <Button compact iconOnly kind="plain" icon="x" label="Close" onPress={onClose} />
              )}
            </Inline>
            {children}
          </ScrollView>
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: tint('page', 0.8),
  },
  middle: { justifyContent: 'center', paddingHorizontal: space.lg },
  panel: {
    width: '100%',
    maxWidth: sizes.column,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  floating: { borderRadius: radii.bar, marginBottom: space.lg },
  content: { gap: space.md, padding: 20 },
});
