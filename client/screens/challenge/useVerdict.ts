import { useState } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { feel } from '@/components/feel';
import type { Verdict } from '@/flows/wake/challenge';

const TONES = { right: 'awake', solved: 'awake', wrong: 'danger', ignored: undefined } as const;

/** A wrong attempt shakes red, and a right one springs green. */
export function useVerdict() {
  const [verdict, setVerdict] = useState<Verdict>('ignored');
  const shift = useSharedValue(0);
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }, { scale: scale.get() }],
  }));

  function show(next: Verdict) {
    if (next === 'ignored') return;
    setVerdict(next);
    if (next === 'wrong') {
      feel.wrong();
      shift.set(withSequence(...[-10, 10, -6, 6, 0].map((x) => withTiming(x, { duration: 45 }))));
    } else {
      feel.right();
      scale.set(withSequence(withTiming(1.04, { duration: 70 }), withSpring(1)));
    }
  }
  return { verdict, tone: TONES[verdict], style, show, clear: () => setVerdict('ignored') };
}
