import { StyleSheet, View } from 'react-native';
import { weekdayName } from '@shared/format/days';
import type { DayResult } from '@shared/history/recent';
import { dayOfDate } from '@shared/time/zone';
import { Card } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import { colors, radii } from '@/constants/tokens';
import { VERDICTS } from '@/constants/wording';

/** The shortest span that a full bar stands for, so that one late minute does not look dire. */
const MIN_SCALE_MINUTES = 15;

function describe({ verdict, minutesLate }: DayResult): string {
  if (verdict === 'none' || verdict === 'missed') return VERDICTS[verdict].word;
  return minutesLate < 1 ? 'On time' : `${Math.round(minutesLate)} min late`;
}

export function WeekBars({ week }: { week: DayResult[] }) {
  const scale = Math.max(MIN_SCALE_MINUTES, ...week.map((day) => day.minutesLate));
  return (
    <Card>
      {week.map((day) => {
        const { tone } = VERDICTS[day.verdict];
        const share = day.verdict === 'missed' ? 1 : day.minutesLate / scale;
        return (
          <Column accessible key={day.date} gap="xs">
            <Inline>
              <Type fill variant="label">
                {weekdayName(dayOfDate(day.date))}
              </Type>
              <Type variant="small" tone={tone}>
                {describe(day)}
              </Type>
            </Inline>
            <View style={styles.track}>
              {day.verdict !== 'none' && (
                <View
                  style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[tone] }]}
                />
              )}
            </View>
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.border },
  bar: { height: 8, minWidth: 8, borderRadius: radii.round },
});
