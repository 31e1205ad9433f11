import { CLOCK_TOLERANCE } from '@shared/limits';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { Notice, useAnnouncement } from '@/components/Notice';
import { Rise } from '@/components/Rise';
import { useRuntime } from '@/hooks/session';
import { useWakeActions } from '@/hooks/wake';

export function NudgeBanner({ event }: { event: LiveEvent }) {
  const { closeNudge } = useWakeActions();
  const nudge = useRuntime(({ nudge: last, clockSkew }) =>
    last && last.sentAt - clockSkew + CLOCK_TOLERANCE >= event.firstRangAt ? last : null,
  );
  useAnnouncement(nudge && `${nudge.title} nudged you. ${nudge.body}`);
  if (!nudge) return null;
  return (
    <Rise key={nudge.sentAt} from={-24}>
      <Notice
        icon="heart"
        tone="partner"
        title={`${nudge.title} nudged you`}
        detail={nudge.body}
        onClose={closeNudge}
      />
    </Rise>
  );
}
