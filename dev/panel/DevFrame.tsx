import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Type } from '@/components/Type';
import { colors } from '@/constants/tokens';
import type { FrameProps } from '@/launch';
import { purchaseSheet } from '../standIns/store';
import { Panel } from './Panel';
import { PurchaseSheet } from './PurchaseSheet';

/** The app with a strip below it. The panel pushes the app up, and never covers it. */
export function DevFrame({ app, children }: FrameProps) {
  const [isOpen, setOpen] = useState(false);
  const { offer } = useStore(purchaseSheet);
  return (
    <View style={styles.frame}>
      {children}
      <View role="complementary" aria-label="Stand-ins" style={styles.tools}>
        {offer && <PurchaseSheet {...offer} />}
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.strip}
        >
          <Type center variant="tab" tone="secondary">
            Stand-ins
          </Type>
        </Pressable>
        {isOpen && <Panel app={app} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  tools: { backgroundColor: colors.border, paddingBottom: initialWindowMetrics?.insets.bottom },
  strip: { height: 24, justifyContent: 'center' },
});
