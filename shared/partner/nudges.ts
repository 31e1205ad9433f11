import { MAX_NUDGES, NUDGE_COOLDOWN } from '../limits';
import type { Nudge } from '../model/partner';

export const NUDGE_MESSAGE_IDS = ['rise', 'coffee', 'believe', 'miss', 'day'] as const;
export type NudgeMessageId = (typeof NUDGE_MESSAGE_IDS)[number];

export const NUDGE_MESSAGES: Record<NudgeMessageId, string> = {
  rise: 'Time to get up, sleepyhead.',
  coffee: 'Your coffee is calling.',
  believe: 'Feet on the floor. You can do it.',
  miss: 'Wake up, I miss you.',
  day: 'A good day is waiting for you.',
};

/** How many nudges a morning has left, and when the next may go. Times are the server's. */
export function nudgeAllowance(
  sent: readonly Pick<Nudge, 'wakeEventId' | 'sentAt'>[],
  wakeEventId: string,
): { left: number; readyAt: number } {
  const used = sent.filter((nudge) => nudge.wakeEventId === wakeEventId).length;
  return {
    left: Math.max(0, MAX_NUDGES - used),
    readyAt: Math.max(0, ...sent.map((nudge) => nudge.sentAt + NUDGE_COOLDOWN)),
  };
}
