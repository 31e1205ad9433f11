import { StyleSheet } from 'react-native';
import { plural } from '@shared/format/amounts';
import { LATENESS_DAYS } from '@shared/history/recent';
import { Card, Section } from '@/components/Card';
import { Loading } from '@/components/EmptyState';
import { IconTile, type IconName } from '@/components/Icon';
import { Inline } from '@/components/layout';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { space, type Tone } from '@/constants/tokens';
import { useStats } from '@/hooks/history';
import { useTotalsFormat } from '@/hooks/prices';
import { useToday } from '@/hooks/time';
import { BackHeader } from '../common/BackHeader';
import { HistoryFault } from '../common/HistoryFault';
import { WeekBars } from './WeekBars';

function Tile({
  icon,
  tone,
  label,
  value,
}: {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <IconTile name={icon} tone={tone} size={32} />
      <Type variant="title">{value}</Type>
      <Type variant="tag" tone="secondary">
        {label}
      </Type>
    </Card>
  );
}

export function StatsScreen() {
  const { streaks, totals, minutesLate, week, loading, failed, retry } = useStats(useToday());
  const formatTotals = useTotalsFormat();
  const current = plural(streaks.current, 'day');
  const lateness =
    minutesLate === null || loading || failed ? '–' : `${Math.round(minutesLate)} min`;
  return (
    <Page header={<BackHeader title="Stats" />}>
      <Card
        hero
        accessible
        role="group"
        aria-label={`Current streak: ${current}`}
        tone="action"
        style={styles.hero}
      >
        <Type variant="caption">Current streak</Type>
        <Type center variant="picker" tone="action">
          {current}
        </Type>
        <Type center variant="small">
          Mornings up with at most one snooze
        </Type>
      </Card>
      <Inline wrap gap="md" style={styles.tiles}>
        <Tile
          icon="award"
          tone="partner"
          label="Longest streak"
          value={plural(streaks.longest, 'day')}
        />
        <Tile
          icon="clock"
          tone="action"
          label={`Average late, ${LATENESS_DAYS} days`}
          value={lateness}
        />
        <Tile icon="moon" tone="secondary" label="Total snoozes" value={String(totals.snoozes)} />
        <Tile icon="credit-card" tone="cost" label="Total paid" value={formatTotals(totals.paid)} />
      </Inline>
      <Section title="Last 7 days">
        {failed && <HistoryFault onRetry={retry} />}
        {loading ? <Loading /> : !failed && <WeekBars week={week} />}
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 0 },
  tiles: { alignItems: 'stretch' },
  tile: { flexBasis: '40%', flexGrow: 1, gap: space.xs, padding: space.md },
});
