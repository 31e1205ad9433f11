import type { CheckIn } from '@shared/model/user';
import { timeOfMinutes } from '@shared/time/zone';
import { Card } from '@/components/Card';
import { RowGroup, SwitchRow } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { Type } from '@/components/Type';
import { usePreferenceActions } from '@/hooks/preferences';
import { useProfile } from '@/hooks/session';
import { useClockFormat } from '@/hooks/time';

const SUGGESTED: CheckIn = { afterMinutes: 15, fromHour: 7, untilHour: 23 };

export function CheckInSheet({ name, onClose }: { name: string; onClose(): void }) {
  const { checkIn } = useProfile();
  const { setPreferences } = usePreferenceActions();
  const format = useClockFormat();
  const current = checkIn ?? SUGGESTED;
  const revise = (patch: Partial<CheckIn>) => setPreferences({ checkIn: { ...current, ...patch } });
  const hourStepper = (label: string, field: 'fromHour' | 'untilHour') => (
    <Stepper
      label={label}
      value={current[field]}
      text={format.time(timeOfMinutes(current[field] * 60))}
      onChange={(hour) => revise({ [field]: (hour + 24) % 24 })}
    />
  );
  return (
    <Sheet title="Check-in reminder" onClose={onClose}>
      <RowGroup>
        <SwitchRow
          icon="clock"
          tone="partner"
          label={`Tell me if ${name} is not up`}
          value={checkIn !== null}
          onChange={(on) => setPreferences({ checkIn: on ? SUGGESTED : null })}
        />
      </RowGroup>
      {checkIn && (
        <Card>
          <Stepper
            label="After"
            min={5}
            max={55}
            step={5}
            value={checkIn.afterMinutes}
            text={`${checkIn.afterMinutes} min`}
            onChange={(afterMinutes) => revise({ afterMinutes })}
          />
          <Type variant="caption">Only in these hours of your day</Type>
          {hourStepper('From', 'fromHour')}
          {hourStepper('Until', 'untilHour')}
        </Card>
      )}
      <Type variant="small">
        The reminder is withdrawn when Twinbell sees them up. While it is closed it cannot see, so
        the reminder only asks you to look.
      </Type>
    </Sheet>
  );
}
