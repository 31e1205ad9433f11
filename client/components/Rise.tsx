import { Animated, type ViewProps } from 'react-native';
import { useGlide } from './motion';

/** Rises and fades in. It starts legible and takes taps at once, so nothing waits for it. */
export function Rise({ from = 12, style, ...view }: ViewProps & { from?: number }) {
  const progress = useGlide(1, 0);
  const between = (outputRange: number[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const entering = { opacity: between([0.4, 1]), transform: [{ translateY: between([from, 0]) }] };
  return <Animated.View {...view} style={[style, entering]} />;
}
