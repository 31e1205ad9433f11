import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/constants/tokens';

const FALL_OFF = [0.32, 0.2, 0.09, 0.025, 0];

export function DawnGlow() {
  const id = `glow${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 70" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id} cx="50" cy="0" r="70" gradientUnits="userSpaceOnUse">
            {FALL_OFF.map((opacity, index) => (
              <Stop
                key={opacity}
                offset={index / 4}
                stopColor={colors.action}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width="100" height="70" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 440, pointerEvents: 'none' },
});
