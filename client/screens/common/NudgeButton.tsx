import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCountdown } from '@shared/format/clock';
import {
  NUDGE_MESSAGE_IDS,
  NUDGE_MESSAGES,
  nudgeAllowance,
  type NudgeMessageId,
} from '@shared/partner/nudges';
import type { StatusView } from '@shared/partner/view';
import { SECOND } from '@shared/time/units';
import { Button } from '@/components/Button';
import { Inline } from '@/components/layout';
import { Sheet } from '@/components/Sheet';
import { liveMorning } from '@/hooks/partner';
import { usePartnerActions } from '@/hooks/partnerActions';
import { useAccount } from '@/hooks/session';
import { useServerNow } from '@/hooks/time';
import { useTask } from '@/hooks/useTask';

function ReadyNudge({ wakeEventId }: { wakeEventId: string }) {
  const { sendNudge } = usePartnerActions();
  const { run, busy } = useTask<void>();
  const [isChoosing, setChoosing] = useState(false);
  const { left, readyAt } = nudgeAllowance(
    useAccount((state) => state.sentNudges),
    wakeEventId,
  );
  const wait = readyAt - useServerNow(SECOND);
  if (left === 0) return <IdleNudge reason="No nudges left for this alarm" />;

  function send(messageId: NudgeMessageId) {
    setChoosing(false);
    void run(() => sendNudge(wakeEventId, messageId));
  }
  return (
    <Inline style={styles.pair}>
      <Button
        tone="partner"
        kind={wait > 0 ? 'tinted' : 'primary'}
        label="Nudge"
        detail={wait > 0 ? `Again in ${formatCountdown(wait)} · ${left} left` : `${left} left`}
        busy={busy}
        onPress={() => send('rise')}
        style={styles.main}
      />
      <Button
        iconOnly
        kind="tinted"
        tone="partner"
        icon="message-circle"
        label="Choose a message"
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Nudge with a message" onClose={() => setChoosing(false)}>
          {NUDGE_MESSAGE_IDS.map((id) => (
            <Button
              key={id}
              kind="tinted"
              tone="partner"
              label={NUDGE_MESSAGES[id]}
              onPress={() => send(id)}
            />
          ))}
        </Sheet>
      )}
    </Inline>
  );
}

const IdleNudge = ({ reason }: { reason: string }) => (
  <Button disabled label="Nudge" detail={reason} onPress={() => {}} />
);

export function NudgeButton({ partner }: { partner: StatusView }) {
  const isMuted = useAccount((state) => state.partnerStatus?.nudgesMuted);
  const morning = liveMorning(partner);
  if (isMuted) return <IdleNudge reason={`${partner.name} has muted nudges`} />;
  if (!morning) return <IdleNudge reason="Only while their alarm rings or snoozes" />;
  return <ReadyNudge wakeEventId={morning.id} />;
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  main: { flex: 1 },
});
