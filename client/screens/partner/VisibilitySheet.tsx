import { formatRepeat } from '@shared/format/days';
import { Loading } from '@/components/EmptyState';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useOwnView } from '@/hooks/partner';
import { useAccount } from '@/hooks/session';
import { useClockFormat } from '@/hooks/time';
import { StatusCard } from './StatusCard';

export function VisibilitySheet({ onClose }: { onClose(): void }) {
  const own = useOwnView();
  const format = useClockFormat();
  const schedule = useAccount((state) => state.ownStatus?.schedule) ?? [];
  const alarms = schedule.map(
    ({ time, repeatDays }) => `${format.time(time)} · ${formatRepeat(repeatDays)}`,
  );
  return (
    <Sheet title="What my partner sees" onClose={onClose}>
      {own ? <StatusCard view={own} /> : <Loading />}
      <RowGroup>
        <Row icon="bell" label="Your shared alarms" detail={alarms.join('\n') || 'None'} />
        <Row
          icon="eye"
          tone="partner"
          label="Also shared"
          detail="Your name, time zone and last seven shared mornings, and whether you have Pro or have muted nudges."
        />
        <Row
          icon="eye-off"
          tone="secondary"
          label="Never shared"
          detail="Labels, wake codes, money, and alarms that you keep to yourself."
        />
      </RowGroup>
    </Sheet>
  );
}
