import { formatSpan } from '@shared/format/clock';
import type { Nudge } from '@shared/model/partner';
import { isLive } from '@shared/model/wakeEvent';
import { upcomingShared } from '@shared/partner/mornings';
import { viewStatus, type StatusView } from '@shared/partner/view';
import { SECOND } from '@shared/time/units';
import { useAccount, useRuntime } from './session';
import { useServerNow } from './time';

export const useIsOffline = () =>
  useRuntime(({ online, inContact, login }) => !online || !inContact || login === 'lost');

/** The partner's day. Null while unpaired, or until their status has first been heard. */
export function usePartnerView(): StatusView | null {
  const snapshot = useAccount((state) => state.partnerStatus);
  const contactLostAt = useRuntime((state) => state.contactLostAt);
  const isOffline = useIsOffline();
  const now = useServerNow(snapshot ? 5 * SECOND : undefined);
  if (!snapshot) return null;
  if (!isOffline) return viewStatus(snapshot, now);
  // Offline, silence from their phone means nothing, so the status stays as it was last known.
  const knownUntil = Math.max(contactLostAt, snapshot.updatedAt);
  return { ...viewStatus(snapshot, knownUntil), next: upcomingShared(snapshot, now)[0] };
}

export function useOwnView(): StatusView | null {
  const snapshot = useAccount((state) => state.ownStatus);
  const now = useServerNow();
  return snapshot && viewStatus(snapshot, now);
}

export const liveMorning = ({ morning }: StatusView) =>
  morning && isLive(morning) ? morning : null;

export function nudgeProgress(nudge: Nudge, { morning }: StatusView): string {
  const upAfter = (morning?.dismissedAt ?? 0) - nudge.sentAt;
  if (nudge.deliveredAt === null) return 'Sent';
  return upAfter > 0 ? `Up ${formatSpan(upAfter)} later` : 'Delivered';
}
