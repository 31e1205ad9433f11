import { StyleSheet } from 'react-native';
import { weekdayName } from '@shared/format/days';
import { clockGap, describeGap, type StatusView } from '@shared/partner/view';
import { hourAndMinute, localDay, localTime } from '@shared/time/zone';
import { Card } from '@/components/Card';
import { ClockDigits } from '@/components/ClockDigits';
import { Icon } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Type } from '@/components/Type';
import { space, type Tone } from '@/constants/tokens';
import { usePreferenceActions } from '@/hooks/preferences';
import { useAccount } from '@/hooks/session';
import { useClockFormat, useServerNow } from '@/hooks/time';

function Clock({
  name,
  tone,
  timeZone,
  now,
}: {
  name: string;
  tone: Tone;
  timeZone: string;
  now: number;
}) {
  const { uses24Hour } = useClockFormat();
  const time = localTime(now, timeZone);
  const { hour } = hourAndMinute(time);
  return (
    <Card hero tone={tone} style={styles.clock}>
      <Type center numberOfLines={1} variant="caption" tone={tone}>
        {name}
      </Type>
      <ClockDigits time={time} uses24Hour={uses24Hour} variant="display" />
      <Inline gap="xs">
        <Icon name={hour >= 6 && hour < 18 ? 'sun' : 'moon'} tone={tone} size={16} />
        <Type variant="small">{weekdayName(localDay(now, timeZone))}</Type>
      </Inline>
    </Card>
  );
}

export function Clocks({ partner }: { partner: StatusView }) {
  const { timeZone } = useClockFormat();
  const { noteSeen } = usePreferenceActions();
  const now = useServerNow();
  const gap = clockGap(now, partner.timeZone, timeZone);
  const knownGap = useAccount((state) => state.knownGap) ?? gap;
  return (
    <Column gap="sm">
      {knownGap !== gap && (
        <Notice
          icon="globe"
          tone="partner"
          title="The gap between you has moved"
          detail={`${partner.name} was ${describeGap(knownGap)} and is now ${describeGap(gap)}.`}
          onClose={() => noteSeen({ knownGap: gap })}
        />
      )}
      <Inline style={styles.pair}>
        <Clock name="You" tone="action" timeZone={timeZone} now={now} />
        <Clock name={partner.name} tone="partner" timeZone={partner.timeZone} now={now} />
      </Inline>
      <Type center variant="small">{`${partner.name} is ${describeGap(gap)}`}</Type>
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  clock: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 0, paddingVertical: space.md },
});
