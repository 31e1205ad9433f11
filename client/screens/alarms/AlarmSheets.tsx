import { formatRepeat } from '@shared/format/days';
import { FREE_ALARMS } from '@shared/limits';
import type { Alarm } from '@shared/model/alarm';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { useAlarmActions, useAlarmList } from '@/hooks/alarms';
import { useClockFormat } from '@/hooks/time';
import { useWakeActions } from '@/hooks/wake';

interface Props {
  alarm: Alarm;
  onClose(): void;
}

interface MenuProps extends Props {
  title: string;
  isSkipping: boolean;
  onEdit(): void;
}

export function AlarmMenu({ alarm, title, isSkipping, onEdit, onClose }: MenuProps) {
  const { accepted, skipNext } = useAlarmActions();
  const { startTestRing } = useWakeActions();
  const closeAnd = (action: () => unknown) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <Row icon="edit-2" label="Edit" onPress={closeAnd(onEdit)} />
        {alarm.enabled && alarm.repeatDays.length > 0 && !isSkipping && (
          <Row
            icon="skip-forward"
            label="Skip next"
            detail="One morning off. Your streak is safe."
            onPress={closeAnd(() => accepted(skipNext(alarm.id)))}
          />
        )}
        <Row
          icon="volume-2"
          label="Test ring"
          detail="Nothing is recorded or shared."
          onPress={closeAnd(() => startTestRing(alarm))}
        />
      </RowGroup>
    </Sheet>
  );
}

export function SwapSheet({ alarm, onClose }: Props) {
  const format = useClockFormat();
  const { accepted, swapAlarms } = useAlarmActions();
  const enabled = useAlarmList().filter((other) => other.enabled);
  return (
    <Sheet title="Swap an alarm" onClose={onClose}>
      <Type tone="secondary">
        {`The free plan rings ${FREE_ALARMS} alarms. Which one should ${format.time(alarm.time)} replace?`}
      </Type>
      <RowGroup>
        {enabled.map((other) => (
          <Row
            key={other.id}
            icon="repeat"
            label={`Switch off ${format.time(other.time)}`}
            detail={other.label || formatRepeat(other.repeatDays)}
            onPress={() => {
              onClose();
              accepted(swapAlarms(other.id, alarm.id));
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
