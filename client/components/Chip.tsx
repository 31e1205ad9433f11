import { StyleSheet } from 'react-native';
import { radii, space, tint, type Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Type } from './Type';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'secondary' }: Props) {
  return (
    <Inline gap="xs" style={[styles.chip, { backgroundColor: tint(tone) }]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Type variant="tag" tone={tone} style={styles.label}>
        {label}
      </Type>
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
