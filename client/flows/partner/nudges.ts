import { formatCountdown } from '@shared/format/clock';
import { CLOCK_TOLERANCE, NUDGE_COOLDOWN } from '@shared/limits';
import type { InboxMessage } from '@shared/model/partner';
import { nudgeAllowance, type NudgeMessageId } from '@shared/partner/nudges';
import { callServer, explain, explainCode, refusalCode, serverNow } from '../server';
import type { Session } from '../session';
import { mergeNudges } from '../sync/merge';

export async function sendNudge(session: Session, wakeEventId: string, messageId: NudgeMessageId) {
  const { runtime, store } = session;
  const { unansweredNudge } = runtime.getState();
  const isRetry = unansweredNudge?.wakeEventId === wakeEventId;
  const id = isRetry ? unansweredNudge.id : session.services.chance.uuid();
  try {
    // The limits run on the server's clock, so it is asked even during a known cooldown.
    const nudge = await callServer(session, 'sendNudge', { id, wakeEventId, messageId });
    runtime.setState({ unansweredNudge: null });
    void session.change((state) => mergeNudges(state, [nudge]));
  } catch (error) {
    const code = refusalCode(error);
    runtime.setState({ unansweredNudge: code === 'unreachable' ? { id, wakeEventId } : null });
    const wait =
      nudgeAllowance(store.getState().sentNudges, wakeEventId).readyAt - serverNow(session);
    const knowsWait = code === 'nudge-cooldown' && wait > 0 && wait <= NUDGE_COOLDOWN;
    session.toast(
      knowsWait ? `${explainCode(code)} Next in ${formatCountdown(wait)}.` : explain(error),
    );
  }
}

/** A nudge that arrives after its event has ended makes no sound. It is in Activity all the same. */
export function receivePush(session: Session, message: InboxMessage): void {
  const { notifier, speaker, lifecycle } = session.services;
  if (message.sentAt <= session.store.getState().lastPushAt) return;
  void session.change((state) => ({ ...state, lastPushAt: message.sentAt }));

  const sentAt = message.sentAt - session.runtime.getState().clockSkew;
  const { live } = session.store.getState();
  if (!live.some((event) => event.firstRangAt <= sentAt + CLOCK_TOLERANCE)) return;
  session.runtime.setState({ nudge: message });
  if (lifecycle.isInForeground()) speaker.playNudge();
  notifier.presentNudge(message).catch(session.report);
}
