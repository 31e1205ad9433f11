import { StyleSheet } from 'react-native';
import { weekdayName } from '@shared/format/days';
import { resultOfDay } from '@shared/history/recent';
import { clockGap, type StatusView } from '@shared/partner/view';
import { dayOfDate } from '@shared/time/zone';
import { Card, Section } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import { space, type Tone } from '@/constants/tokens';
import { VERDICTS } from '@/constants/wording';
import { useOwnView } from '@/hooks/partner';
import { useClockFormat } from '@/hooks/time';

interface Props {
  name: string;
  tone: Tone;
  view: StatusView | null;
  otherClock: { timeZone: string; whose: 'yours' | 'theirs' };
}

function Mornings({ name, tone, view, otherClock: { timeZone, whose } }: Props) {
  const format = useClockFormat();
  return (
    <Column gap="sm" style={styles.person}>
      <Type numberOfLines={1} variant="caption" tone={tone}>
        {name}
      </Type>
      {!view?.past.length && <Type variant="small">None yet</Type>}
      {view?.past.map((morning) => {
        const { localDate, dismissedAt, snoozeCount } = morning;
        const verdict = VERDICTS[resultOfDay(localDate, [morning]).verdict];
        const result =
          dismissedAt === null ? verdict.word : format.instant(dismissedAt, view.timeZone);
        return (
          <Inline key={morning.id}>
            <IconTile name={verdict.icon} tone={verdict.tone} size={24} />
            <Column style={styles.times}>
              <Type variant="small" tone="text">
                {`${weekdayName(dayOfDate(localDate))} ${result}${snoozeCount > 0 ? ` ×${snoozeCount}` : ''}`}
              </Type>
              {dismissedAt !== null && clockGap(dismissedAt, view.timeZone, timeZone) !== 0 && (
                <Type variant="tag" tone="secondary">
                  {`${format.dayAndTime(dismissedAt, timeZone)} ${whose}`}
                </Type>
              )}
            </Column>
          </Inline>
        );
      })}
    </Column>
  );
}

export function RecentMornings({ partner }: { partner: StatusView }) {
  const own = useOwnView();
  const { timeZone } = useClockFormat();
  return (
    <Section title="Last seven mornings">
      <Card>
        <Inline wrap style={styles.columns}>
          <Mornings
            name="You"
            tone="action"
            view={own}
            otherClock={{ timeZone: partner.timeZone, whose: 'theirs' }}
          />
          <Mornings
            name={partner.name}
            tone="partner"
            view={partner}
            otherClock={{ timeZone, whose: 'yours' }}
          />
        </Inline>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', rowGap: space.lg },
  // Side by side where both fit, and otherwise one above the other.
  person: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  times: { flexShrink: 1 },
});
