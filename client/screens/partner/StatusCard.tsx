import { StyleSheet, View } from 'react-native';
import { formatSpan } from '@shared/format/clock';
import type { Morning } from '@shared/model/partner';
import { inBothZones, statusHeadline, type StatusView } from '@shared/partner/view';
import { DAY } from '@shared/time/units';
import { Card, Divider } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import { colors, radii, sizes, tint } from '@/constants/tokens';
import { STATUS_TONES } from '@/constants/wording';
import { nudgeProgress } from '@/hooks/partner';
import { useAccount } from '@/hooks/session';
import { useClockFormat, useServerNow } from '@/hooks/time';

function momentsOf({ scheduledAt, snoozeUntil, dismissedAt }: Morning): [string, number | null][] {
  return [
    ['Alarm', scheduledAt],
    ['Rings again', snoozeUntil],
    ['Up', dismissedAt],
  ];
}

function SentNudges({ view }: { view: StatusView }) {
  const nudges = useAccount((state) => state.sentNudges).filter(
    (it) => it.wakeEventId === view.morning?.id,
  );
  if (nudges.length === 0) return null;
  return (
    <Column gap="xs" aria-live="polite">
      <Type variant="caption">Your nudges</Type>
      {nudges.reverse().map((nudge) => (
        <Inline wrap key={nudge.id} spread>
          <Type variant="small" tone="text" style={styles.wraps}>
            {nudge.message}
          </Type>
          <Chip
            tone={nudge.deliveredAt === null ? 'secondary' : 'awake'}
            label={nudgeProgress(nudge, view)}
          />
        </Inline>
      ))}
    </Column>
  );
}

export function StatusCard({ view }: { view: StatusView }) {
  const format = useClockFormat();
  const now = useServerNow();
  const { morning, next, updatedAt } = view;
  const tone = STATUS_TONES[view.status];
  const moments = morning ? momentsOf(morning) : [];
  if (next)
    moments.push([`Next alarm · in ${formatSpan(next.scheduledAt - now)}`, next.scheduledAt]);
  const updated =
    now - updatedAt < DAY ? format.dayAndTime(updatedAt) : `${formatSpan(now - updatedAt)} ago`;

  return (
    <Card hero>
      <Inline gap="md">
        <View
          aria-hidden
          style={[styles.ring, { borderColor: colors[tone], backgroundColor: tint(tone) }]}
        >
          <Type variant="bar">{Array.from(view.name)[0]?.toUpperCase()}</Type>
        </View>
        <Column fill>
          <Type variant="strong">{view.name}</Type>
          <Type role="status" variant="title" tone={tone}>
            {statusHeadline(view, format)}
          </Type>
        </Column>
      </Inline>
      {morning?.reported === false && (
        <Type variant="small">Going by the schedule: their phone has not checked in.</Type>
      )}
      <SentNudges view={view} />
      {moments.length > 0 && <Divider />}
      {moments.map(
        ([name, at]) =>
          at !== null && (
            <Column key={name}>
              <Type variant="tag" tone="secondary">
                {name}
              </Type>
              <Type variant="label">{inBothZones(at, view.timeZone, format)}</Type>
            </Column>
          ),
      )}
      <Type
        variant="tag"
        tone="secondary"
      >{`Last updated ${updated}${view.isStale ? ' · stale' : ''}`}</Type>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
  },
  wraps: { maxWidth: '100%' },
});
