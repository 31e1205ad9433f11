import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tint, type Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

type Kind = 'primary' | 'tinted' | 'plain' | 'quiet';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  kind?: Kind;
  tone?: Tone;
  icon?: IconName;
  /** Shows only the icon. The label is still read out. */
  iconOnly?: boolean;
  compact?: boolean;
  busy?: boolean;
}

function lookOf(kind: Kind, tone: Tone | undefined) {
  const accent = tone ?? 'action';
  switch (kind) {
    case 'primary': {
      const boxShadow = `0 4px 24px ${tint(accent, 0.3)}`;
      return { ink: 'page' as const, box: { backgroundColor: colors[accent], boxShadow } };
    }
    case 'tinted':
      return {
        ink: accent,
        box: { backgroundColor: tint(accent), borderColor: tint(accent, 0.3) },
      };
    case 'plain':
      return { ink: tone ?? 'text', box: styles.plain };
    case 'quiet':
      return { ink: tone ?? 'secondary', box: null };
  }
}

export function Button(props: Props) {
  const { label, detail, kind = 'primary', tone, icon, iconOnly, compact, busy, ...touch } = props;
  const { ink, box } = touch.disabled ? lookOf('plain', 'secondary') : lookOf(kind, tone);
  return (
    <Touchable
      aria-label={iconOnly ? label : undefined}
      aria-busy={busy}
      {...touch}
      disabled={touch.disabled || busy}
      style={[styles.button, !compact && styles.full, iconOnly && styles.square, box, touch.style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} tone={ink} size={compact && !iconOnly ? 16 : 22} />}
      {!iconOnly && (
        <View style={styles.words}>
          <Type center tone={ink} variant={compact ? 'label' : 'strong'}>
            {label}
          </Type>
          {detail !== undefined && (
            <Type center tone={ink} variant="tag">
              {detail}
            </Type>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  full: { minHeight: sizes.control, minWidth: sizes.control, paddingHorizontal: space.lg },
  square: { paddingHorizontal: 0 },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  words: { flexShrink: 1 },
});
