import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatSpan } from '@shared/format/clock';
import { formatRepeat, fullWeekday, MONDAY_FIRST } from '@shared/format/days';
import { nextOccurrence } from '@shared/index';
import { Option } from '@/components/Choice';
import { Column } from '@/components/layout';
import { Type } from '@/components/Type';
import { space } from '@/constants/tokens';
import { useClockFormat, useNow } from '@/hooks/time';

/** Below this width, seven full-size squares need the page's margins too. */
const NARROW = 365;

interface Props {
  days: number[];
  time: string | null;
  onChange(days: number[]): void;
}

export function DayPicker({ days, time, onChange }: Props) {
  const { timeZone } = useClockFormat();
  const now = useNow();
  const isNarrow = useWindowDimensions().width < NARROW;
  const toggle = (day: number) =>
    onChange(days.includes(day) ? days.filter((it) => it !== day) : [...days, day].sort());
  return (
    <Column gap="sm">
      <View role="group" aria-label="Repeat days" style={[styles.days, isNarrow && styles.narrow]}>
        {MONDAY_FIRST.map((day) => (
          <Option
            key={day}
            role="checkbox"
            aria-label={fullWeekday(day)}
            label={fullWeekday(day).charAt(0)}
            chosen={days.includes(day)}
            onPress={() => toggle(day)}
            style={styles.day}
          />
        ))}
      </View>
      <Type center variant="small">
        {formatRepeat(days)}
        {time &&
          ` · rings in ${formatSpan(nextOccurrence({ time, repeatDays: days }, now, timeZone) - now)}`}
      </Type>
    </Column>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: space.xs },
  narrow: { gap: 1, marginHorizontal: -13 },
  day: { flex: 1, minHeight: 48 },
});
