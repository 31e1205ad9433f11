import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, wash } from '@/constants/tokens';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Column, Inline } from './layout';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

/** One of a few things side by side, outlined in orange when chosen. */
export function Option({
  label,
  chosen,
  style,
  ...touch
}: TouchableProps & { label: string; chosen: boolean }) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      {...touch}
      style={[styles.option, chosen && styles.chosen, style]}
    >
      <Type center variant="label" tone={chosen ? 'action' : 'secondary'}>
        {label}
      </Type>
    </Touchable>
  );
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  nameOf(option: Value): string;
  onChange(option: Value): void;
}

export function Segmented<Value>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Option
          key={String(option)}
          label={nameOf(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        />
      ))}
    </Inline>
  );
}

interface ChoiceCardProps extends PropsWithChildren {
  title: string;
  detail: string;
  icon?: IconName;
  chosen: boolean;
  onChoose(): void;
  /** Stands beside the title. */
  badge?: ReactNode;
  /** A control of its own, outside the part that chooses. */
  accessory?: ReactNode;
}

export function ChoiceCard({
  title,
  detail,
  icon,
  chosen,
  onChoose,
  badge,
  accessory,
  children,
}: ChoiceCardProps) {
  return (
    <Card style={[styles.card, chosen && styles.chosen]}>
      <Inline>
        <Touchable role="radio" aria-checked={chosen} onPress={onChoose} style={styles.choice}>
          {icon && <IconTile name={icon} tone={chosen ? 'action' : 'secondary'} />}
          <Column fill>
            <Inline wrap spread>
              <Type variant="strong" tone={chosen ? 'action' : 'text'} style={styles.title}>
                {title}
              </Type>
              {badge}
            </Inline>
            <Type variant="small">{detail}</Type>
          </Column>
        </Touchable>
        {accessory}
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  chosen: { borderColor: colors.action, backgroundColor: wash('action') },
  segment: { flexGrow: 1, paddingHorizontal: space.md },
  title: { maxWidth: '100%' },
  card: { paddingVertical: space.md },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
