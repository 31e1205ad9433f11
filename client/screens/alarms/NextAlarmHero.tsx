import { StyleSheet } from 'react-native';
import { formatSpan } from '@shared/format/clock';
import { formatDate } from '@shared/format/days';
import { EARLY_WAKE_WINDOW } from '@shared/limits';
import { localDay } from '@shared/time/zone';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ClockDigits } from '@/components/ClockDigits';
import { Column, Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import { space } from '@/constants/tokens';
import type { NextAlarm } from '@/flows/alarms/upcoming';
import { useAlarmActions, useIsUnderWay, useNextAlarm, useSkipAhead } from '@/hooks/alarms';
import { useSnoozePrices } from '@/hooks/prices';
import { useAccount } from '@/hooks/session';
import { useClockFormat } from '@/hooks/time';
import { useWakeActions } from '@/hooks/wake';
import { PartnerLine } from './PartnerLine';

function Upcoming({ next: { alarm, occurrence }, now }: { next: NextAlarm; now: number }) {
  const { uses24Hour, timeZone } = useClockFormat();
  const { accepted, skipNext } = useAlarmActions();
  const { startEarlyWake } = useWakeActions();
  const priceOf = useSnoozePrices();
  const isSkipping = useSkipAhead(alarm, now) !== null;
  const maySkip = !useIsUnderWay(alarm.id) && !isSkipping && alarm.repeatDays.length > 0;
  const wait = occurrence.scheduledAt - now;
  const isPaid = alarm.snoozeMode === 'paid';
  const unpaidSnooze = alarm.snoozeMode === 'off' ? 'No snooze' : 'Snooze is free';
  return (
    <>
      <Column>
        <Type variant="caption">{`Next alarm · ${formatDate(occurrence.localDate, localDay(now, timeZone))}`}</Type>
        <Inline wrap spread>
          <ClockDigits time={alarm.time} uses24Hour={uses24Hour} variant="hero" />
          <Column>
            <Type variant="strong" tone="action">{`in ${formatSpan(wait)}`}</Type>
            <Type variant="small" tone={isPaid ? 'cost' : 'secondary'}>
              {isPaid
                ? `Snooze costs ${priceOf(alarm.snoozePriceTier).displayPrice}`
                : unpaidSnooze}
            </Type>
          </Column>
        </Inline>
      </Column>
      {(maySkip || wait <= EARLY_WAKE_WINDOW) && (
        <Inline wrap>
          {wait <= EARLY_WAKE_WINDOW && (
            <Button
              compact
              kind="tinted"
              tone="awake"
              icon="sunrise"
              label="I'm already up"
              onPress={startEarlyWake}
              style={styles.action}
            />
          )}
          {maySkip && (
            <Button
              compact
              kind="tinted"
              icon="skip-forward"
              label="Skip next"
              onPress={() => accepted(skipNext(alarm.id))}
              style={styles.action}
            />
          )}
        </Inline>
      )}
    </>
  );
}

export function NextAlarmHero({ now }: { now: number }) {
  const next = useNextAlarm(now);
  const isPaired = useAccount((state) => state.partnerStatus !== null);
  return (
    <Card hero tone={next && 'action'} style={styles.hero}>
      {next ? (
        <Upcoming next={next} now={now} />
      ) : (
        <Column>
          <Type variant="caption">Next alarm</Type>
          <Type variant="title">Nothing is set to ring</Type>
        </Column>
      )}
      {isPaired && <PartnerLine />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm },
  action: { flexGrow: 1 },
});
