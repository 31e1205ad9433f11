import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone } from '@/constants/tokens';
import { Card, Divider } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Switch } from './Switch';
import { Touchable } from './Touchable';
import { Type } from './Type';

interface Content {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
}

interface Props extends Content {
  value?: string;
  accessory?: ReactNode;
  onPress?(): unknown;
}

export function Row({ icon, tone, label, detail, value, accessory, onPress }: Props) {
  const content = (
    <>
      <IconTile name={icon} tone={tone} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Type variant="strong" style={styles.wraps}>
            {label}
          </Type>
          {value !== undefined && (
            <Type variant="small" style={styles.wraps}>
              {value}
            </Type>
          )}
        </View>
        {detail !== undefined && <Type variant="small">{detail}</Type>}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: Content & { value: boolean; onChange(value: boolean): void }) {
  return (
    <Row
      {...content}
      accessory={<Switch label={content.label} value={value} onChange={onChange} />}
    />
  );
}

export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key: string }).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingVertical: 6,
  },
  words: { flex: 1, paddingVertical: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  wraps: { maxWidth: '100%' },
  // The glyph is narrower than its box, and large text needs the room.
  chevron: { marginHorizontal: -space.sm },
});
