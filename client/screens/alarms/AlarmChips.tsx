import { formatRepeat } from '@shared/format/days';
import type { Alarm } from '@shared/model/alarm';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/layout';
import type { Tone } from '@/constants/tokens';
import { CHALLENGES } from '@/constants/wording';
import { useNotificationPermission } from '@/hooks/alarms';
import { useSnoozePrices } from '@/hooks/prices';
import { useAccount, useIsPro } from '@/hooks/session';

interface Props {
  alarm: Alarm;
  isOn: boolean;
  isUnderWay: boolean;
}

export function AlarmChips({ alarm, isOn, isUnderWay }: Props) {
  const priceOf = useSnoozePrices();
  const permission = useNotificationPermission() ?? 'granted';
  const isPaired = useAccount((state) => state.profile.pairingId !== null);
  const challenge = CHALLENGES[useIsPro() ? alarm.challengeType : 'math'];
  const lit = (tone: Tone) => (isOn ? tone : 'secondary');
  return (
    <Inline wrap gap="xs">
      {isOn && permission !== 'granted' && <Chip icon="bell-off" tone="cost" label="Can't ring" />}
      {isUnderWay && <Chip icon="lock" tone="action" label="Under way" />}
      <Chip tone={lit('action')} label={formatRepeat(alarm.repeatDays)} />
      <Chip icon={challenge.icon} label={challenge.name} />
      {alarm.snoozeMode === 'paid' && (
        <Chip tone={lit('cost')} label={`${priceOf(alarm.snoozePriceTier).displayPrice} snooze`} />
      )}
      {alarm.shareWithPartner && isPaired && (
        <Chip icon="heart" tone={lit('partner')} label="Shared" />
      )}
    </Inline>
  );
}
