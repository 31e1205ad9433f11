import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney, plural } from '@shared/format/amounts';
import { formatDate } from '@shared/format/days';
import type { FeedRow } from '@shared/history/feed';
import { amountPaid } from '@shared/history/summary';
import { Card, Section } from '@/components/Card';
import { Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import { colors, space, type Tone } from '@/constants/tokens';
import { CHALLENGES, STATUS_TONES } from '@/constants/wording';
import { useTotalsFormat } from '@/hooks/prices';
import { useClockFormat } from '@/hooks/time';

function Entry({
  tone,
  word,
  title,
  children,
}: PropsWithChildren<{ tone: Tone; word: string; title: string }>) {
  return (
    <Card accessible role="article" style={styles.entry}>
      <View style={[styles.edge, { backgroundColor: colors[tone] }]} />
      <Inline wrap spread>
        <Type variant="strong" style={styles.wraps}>
          {title}
        </Type>
        <Type variant="label" tone={tone}>
          {word}
        </Type>
      </Inline>
      {children}
    </Card>
  );
}

function EventEntry({ event, charges }: Extract<FeedRow, { kind: 'event' }>) {
  const format = useClockFormat();
  const formatTotals = useTotalsFormat();
  const { dismissedAt, timeZone } = event;
  const actual =
    dismissedAt === null ? 'never stopped' : `up at ${format.instant(dismissedAt, timeZone)}`;
  const facts = [
    plural(event.snoozeCount, 'snooze'),
    charges.length > 0 ? `${formatTotals(amountPaid(charges))} paid` : 'nothing paid',
    CHALLENGES[event.challengeType].name,
  ];
  return (
    <Entry
      tone={STATUS_TONES[event.status]}
      word={dismissedAt === null ? 'Missed' : 'Awake'}
      title={event.label || 'Alarm'}
    >
      <Type variant="small" tone="text">{`Set for ${format.time(event.time)} · ${actual}`}</Type>
      <Type variant="small">{facts.join(' · ')}</Type>
      {charges.map((charge) => (
        <Type key={charge.id} variant="tag" tone="cost">
          {`Snooze ${charge.snoozeNumber} at ${format.instant(charge.chargedAt, timeZone)}: ${formatMoney(charge)}`}
          {charge.refundedAt !== null && ', refunded'}
        </Type>
      ))}
    </Entry>
  );
}

function NudgeEntry({ nudge }: Extract<FeedRow, { kind: 'nudge' }>) {
  const format = useClockFormat();
  return (
    <Entry
      tone="partner"
      word="Nudge"
      title={`From ${nudge.fromName} at ${format.instant(nudge.sentAt)}`}
    >
      <Type variant="small">{nudge.message}</Type>
    </Entry>
  );
}

export const ActivityRow = memo(function ActivityRow({
  row,
  today,
}: {
  row: FeedRow;
  today: number;
}) {
  if (row.kind === 'day') return <Section title={formatDate(row.date, today)} />;
  return row.kind === 'event' ? <EventEntry {...row} /> : <NudgeEntry {...row} />;
});

const styles = StyleSheet.create({
  entry: { gap: 2, paddingVertical: space.md, paddingLeft: 20, overflow: 'hidden' },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  wraps: { maxWidth: '100%' },
});
