import { useStore } from 'zustand';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { snoozeOffer } from '@/flows/money/offer';
import { snooze } from '@/flows/money/snooze';
import type { Session } from '@/flows/session';
import { answerQuestion, attemptChallenge, tell } from '@/flows/wake/challenge';
import { activeEvents, frontEvent } from '@/flows/wake/transitions';
import {
  endTrial,
  LOCK_TEST_DELAY,
  startEarlyWake,
  startPractice,
  startTestRing,
} from '@/flows/wake/trials';
import { useAccount, useBound, useSession } from './session';

export { LOCK_TEST_DELAY };

const FLOWS = {
  answerQuestion,
  attemptChallenge,
  endTrial,
  startEarlyWake,
  startPractice,
  startTestRing,
  tell,
  // Called through a function, so that the payment code loads at the tap and not before Ringing.
  snooze: (session: Session, eventId: string) => snooze(session, eventId),
  closeNudge: ({ runtime }: Session) => runtime.setState({ nudge: null }),
  closeWakeCard: ({ runtime }: Session) => runtime.setState({ wokeAt: null }),
};

export const useWakeActions = () => useBound(useSession(), FLOWS);

export const useFrontEvent = () => useAccount(frontEvent);

export const useSnoozingEvent = () =>
  useAccount((state) => activeEvents(state).find((event) => event.status === 'snoozing'));

export function useSnoozeOffer(event: LiveEvent, now: number) {
  const { store, history } = useSession();
  return snoozeOffer(useStore(store), useStore(history.index).summaries, event, now);
}
