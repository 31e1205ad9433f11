import { StyleSheet } from 'react-native';
import { weekdayName } from '@shared/format/days';
import { resultOfDay } from '@shared/history/recent';
import type { StatusView } from '@shared/partner/view';
import { dayOfDate } from '@shared/time/zone';
import { Card, Section } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import type { Tone } from '@/constants/tokens';
import { VERDICTS } from '@/constants/wording';
import { useOwnView } from '@/hooks/partner';
import { useClockFormat } from '@/hooks/time';

function Mornings({ name, tone, view }: { name: string; tone: Tone; view: StatusView | null }) {
  const format = useClockFormat();
  return (
    <Column fill gap="sm">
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
            <Type fill variant="small" tone="text">
              {`${weekdayName(dayOfDate(localDate))} ${result}${snoozeCount > 0 ? ` ×${snoozeCount}` : ''}`}
            </Type>
          </Inline>
        );
      })}
    </Column>
  );
}

export function RecentMornings({ partner }: { partner: StatusView }) {
  const own = useOwnView();
  return (
    <Section title="Last seven mornings">
      <Card>
        <Inline style={styles.columns}>
          <Mornings name="You" tone="action" view={own} />
          <Mornings name={partner.name} tone="partner" view={partner} />
        </Inline>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
});
