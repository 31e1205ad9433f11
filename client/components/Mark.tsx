import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK_PATHS, MARK_SIZE } from '@/constants/mark';
import { colors } from '@/constants/tokens';

export function Mark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        {MARK_PATHS.map(({ d, color, strokeWidth }) => (
          <Path
            key={d}
            d={d}
            fill={strokeWidth ? 'none' : colors[color]}
            stroke={strokeWidth ? colors[color] : undefined}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
