import type { LiveEvent } from '@shared/model/wakeEvent';
import { Button } from '@/components/Button';
import { Type } from '@/components/Type';
import { useStreaks } from '@/hooks/history';
import { useRuntime } from '@/hooks/session';
import { useClockFormat } from '@/hooks/time';
import { useSnoozeOffer, useWakeActions } from '@/hooks/wake';

const WHY_NOT = {
  'used-up': 'No snoozes are left this morning.',
  capped: "You have reached this month's spending cap.",
};

export function SnoozeButton({ event, now }: { event: LiveEvent; now: number }) {
  const { snooze } = useWakeActions();
  const offer = useSnoozeOffer(event, now);
  const format = useClockFormat();
  const streak = useStreaks().current;
  const isPaying = useRuntime((state) => state.checkout !== null);
  if (!offer.available) {
    return offer.reason === 'off' ? null : (
      <Type center variant="small">
        {WHY_NOT[offer.reason]}
      </Type>
    );
  }

  const cost = offer.credit ? 'paid by your credit' : (offer.price?.displayPrice ?? 'free');
  const warnings = [
    offer.endsStreak && streak > 0 && `This snooze ends your ${streak}-day streak.`,
    offer.interruptedAt !== null &&
      (offer.interruptedAt > now
        ? `Another alarm rings at ${format.instant(offer.interruptedAt)}.`
        : 'Another alarm is ringing too.'),
  ].filter(Boolean);
  return (
    <>
      <Button
        compact
        kind={offer.price && !offer.credit ? 'tinted' : 'plain'}
        tone={offer.price && !offer.credit ? 'cost' : undefined}
        label="Snooze"
        detail={`${event.alarm.snoozeMinutes} min · ${cost} · ${offer.left} left`}
        busy={isPaying}
        onPress={() => snooze(event.id)}
      />
      {warnings.length > 0 && (
        <Type center variant="tag" tone="partner">
          {warnings.join(' ')}
        </Type>
      )}
    </>
  );
}
