import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space, tint } from '@/constants/tokens';
import { useAnnouncement } from './Notice';
import { Rise } from './Rise';
import { Type } from './Type';

/** It sits at the top and takes no taps, so it is never in the way of Dismiss or the keypad. */
export function Toast({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.place, { top: useSafeAreaInsets().top + space.sm }]}>
      <Rise from={-12} style={styles.toast}>
        <Type center variant="label" tone="page">
          {message}
        </Type>
      </Rise>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.column,
    minHeight: 62,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.hero,
    backgroundColor: colors.text,
    boxShadow: `0 8px 24px ${tint('page', 0.6)}`,
  },
});
