import { formatCountdown } from '@shared/format/clock';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { SECOND } from '@shared/time/units';
import { wayOutAt } from '@shared/wake/event';
import { Button } from '@/components/Button';
import { Type } from '@/components/Type';
import { useNow } from '@/hooks/time';
import { useWakeActions } from '@/hooks/wake';

export const HARD_MATH_INSTEAD = 'Solve 3 hard problems instead';

export function WayOut({ event }: { event: LiveEvent }) {
  const { tell } = useWakeActions();
  const now = useNow(SECOND);
  const opensAt = wayOutAt(event);
  if (opensAt !== null && now >= opensAt) {
    return (
      <Button
        kind="plain"
        label="I can't do this one"
        detail={HARD_MATH_INSTEAD}
        onPress={() => tell(event.id, { type: 'gaveUp' })}
      />
    );
  }
  return (
    <Type center variant="small">
      {opensAt === null
        ? 'This alarm is strict, so there is no other way.'
        : `Stuck? Hard math opens in ${formatCountdown(opensAt - now)}.`}
    </Type>
  );
}
