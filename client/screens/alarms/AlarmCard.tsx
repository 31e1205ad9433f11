import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, formatRepeat } from '@shared/format/days';
import type { Alarm } from '@shared/model/alarm';
import { localDay } from '@shared/time/zone';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ClockDigits } from '@/components/ClockDigits';
import { Inline } from '@/components/layout';
import { Switch } from '@/components/Switch';
import { Touchable } from '@/components/Touchable';
import { Type } from '@/components/Type';
import { colors, space } from '@/constants/tokens';
import { useAlarmActions, useIsUnderWay, useSkipAhead } from '@/hooks/alarms';
import { useClockFormat } from '@/hooks/time';
import { useRoutes } from '@/navigation/routes';
import { AlarmChips } from './AlarmChips';
import { AlarmMenu, SwapSheet } from './AlarmSheets';

export const AlarmCard = memo(function AlarmCard({ alarm, now }: { alarm: Alarm; now: number }) {
  const routes = useRoutes();
  const format = useClockFormat();
  const { accepted, switchAlarm, undoSkip } = useAlarmActions();
  const isUnderWay = useIsUnderWay(alarm.id);
  const skipped = useSkipAhead(alarm, now);
  const [sheet, setSheet] = useState<'menu' | 'swap' | null>(null);
  const isOn = alarm.enabled || isUnderWay;
  const name = `${format.time(alarm.time)} ${alarm.label || 'alarm'}`;

  function edit() {
    if (accepted(isUnderWay ? 'live' : null)) routes.navigate('Editor', { alarmId: alarm.id });
  }
  function toggle(enabled: boolean) {
    const refusal = switchAlarm(alarm.id, enabled);
    if (refusal === 'two-enabled') setSheet('swap');
    else accepted(refusal);
  }

  return (
    <Card style={[styles.card, !isOn && styles.off]}>
      <Inline gap="xs">
        <Touchable
          aria-label={`Edit ${name}, ${formatRepeat(alarm.repeatDays)}`}
          onPress={edit}
          style={styles.face}
        >
          <ClockDigits
            time={alarm.time}
            uses24Hour={format.uses24Hour}
            variant="time"
            tone={isOn ? 'text' : 'secondary'}
          />
        </Touchable>
        <Button
          compact
          iconOnly
          kind="quiet"
          icon="more-horizontal"
          label={`More for ${name}`}
          onPress={() => setSheet('menu')}
        />
        <Switch label={name} value={isOn} onChange={toggle} />
      </Inline>
      <Touchable onPress={edit} style={styles.details}>
        {alarm.label !== '' && <Type tone={isOn ? 'text' : 'secondary'}>{alarm.label}</Type>}
        <AlarmChips alarm={alarm} isOn={isOn} isUnderWay={isUnderWay} />
      </Touchable>
      {skipped && (
        <Inline>
          <Type fill variant="label" tone="secondary">
            {`Skipping: ${formatDate(skipped, localDay(now, format.timeZone))}`}
          </Type>
          <Button
            compact
            kind="tinted"
            label="Undo skip"
            onPress={() => accepted(undoSkip(alarm.id))}
          />
        </Inline>
      )}
      {sheet === 'menu' && (
        <AlarmMenu
          alarm={alarm}
          title={name}
          isSkipping={skipped !== null}
          onEdit={edit}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'swap' && <SwapSheet alarm={alarm} onClose={() => setSheet(null)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.md },
  off: { backgroundColor: colors.inset },
  face: { flex: 1 },
  details: { gap: space.sm, paddingBottom: space.xs },
});
