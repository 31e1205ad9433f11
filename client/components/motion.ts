import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

// React Native's own Animated serves the first screens, so that Reanimated need not load for them.

const glide = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.quad),
    useNativeDriver: Platform.OS !== 'web',
    isInteraction: false,
  });

/** A value that glides to `target`, or jumps there for someone who has asked for less motion. */
export function useGlide(target: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      glide(value, target, reduced ? 0 : 200).start(),
    );
  }, [value, target]);
  return value;
}

/** A value that swings between 0 and 1, or rests for someone who has asked for less motion. */
export function usePulse(): Animated.Value {
  const [value] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const swing = Animated.loop(Animated.sequence([glide(value, 1, 700), glide(value, 0, 700)]));
    const asked = AccessibilityInfo.isReduceMotionEnabled().then(
      (reduced) => reduced || swing.start(),
    );
    return () => void asked.then(() => swing.stop());
  }, [value]);
  return value;
}
