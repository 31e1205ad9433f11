import { Refusal, type RefusalCode } from '@shared/api/refusals';
import type { FunctionName, RequestOf, ResultOf } from '@shared/api/requests';
import { CLOCK_TOLERANCE, MAX_NUDGES, MAX_QUEUED_QUESTIONS } from '@shared/limits';
import { SECOND } from '@shared/time/units';
import type { Session } from './session';

/** A difference this small is the time that the reply took. */
const LATENCY = 3 * SECOND;

export const serverNow = ({ services, runtime }: Session): number =>
  services.clock.now() + runtime.getState().clockSkew;

/** Calls a function once, and learns the server's time from the reply. Rejects with a `Refusal`. */
export async function callServer<Name extends FunctionName>(
  session: Session,
  name: Name,
  request: RequestOf<Name>,
): Promise<ResultOf<Name>> {
  const { services, runtime, store } = session;
  if (!runtime.getState().online) throw new Refusal('unreachable');
  const { functions } = await services.backend();
  const { result, serverTime } = await functions.call(name, request);

  const skew = serverTime - services.clock.now();
  runtime.setState({ clockSkew: Math.abs(skew) > LATENCY ? skew : 0 });
  if (Math.abs(skew) < CLOCK_TOLERANCE) {
    store.setState({ clockConfirmedAt: serverTime - 2 * CLOCK_TOLERANCE });
  }
  return result;
}

type SyncRequest = RequestOf<'syncAlarms'>;

/** With no news, this only has the server publish the shared schedule again. */
export const syncRequest = (timeZone: string, news?: Partial<SyncRequest>): SyncRequest => ({
  alarms: [],
  deletions: [],
  timeZone,
  signedOutAt: null,
  ...news,
});

export const syncAlarms = (session: Session, news?: Partial<SyncRequest>) =>
  callServer(session, 'syncAlarms', syncRequest(session.store.getState().watchedZone, news));

export const refusalCode = (error: unknown): RefusalCode =>
  error instanceof Refusal ? error.code : 'unreachable';

const OUR_FAULT = 'Something went wrong on our side. Please try again.';

const EXPLANATIONS: Record<RefusalCode, string> = {
  unauthenticated: 'Please sign in again to do that.',
  'no-profile': 'This account no longer exists.',
  'bad-request': OUR_FAULT,
  'too-large': 'That is too long to send.',
  'rate-limited': 'That was a lot at once. Please try again later.',
  internal: OUR_FAULT,
  unreachable: "You're offline, or Twinbell can't be reached. Try again when you're connected.",
  'code-unknown': "We don't know that code. Check it and try again.",
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-used': 'That code has already been used.',
  'code-own': "That's your own code. Send it to your partner instead.",
  'already-paired': "You're already paired. Unpair first to pair with someone else.",
  'too-many-tries': 'Too many wrong codes. Try again in an hour.',
  'not-paired': "You're no longer paired.",
  'not-ringing': "Their alarm isn't ringing any more.",
  'nudges-muted': 'They have muted nudges.',
  'nudge-cooldown': 'One nudge every 2 minutes. Give them a moment.',
  'nudge-limit': `That was all ${MAX_NUDGES} nudges for this alarm. Maybe call them?`,
  'push-failed': "The nudge could not be sent, so it doesn't count. Try again.",
  'pro-required': 'Partner challenges need Pro on both sides.',
  'queue-full': `${MAX_QUEUED_QUESTIONS} questions are already waiting. Withdraw one first.`,
  'receipt-invalid': 'The store did not confirm that purchase.',
  'receipt-foreign': 'That purchase belongs to another Twinbell account.',
  'store-unreachable': "The store can't be reached just now. Your purchase is safe.",
  'credit-unavailable': 'That credit is no longer available on this phone.',
};

export const explainCode = (code: RefusalCode): string => EXPLANATIONS[code];
export const explain = (error: unknown): string => explainCode(refusalCode(error));

/** What went wrong, in words for the user, or null if the work succeeded. */
export const problemOf = (work: Promise<unknown>): Promise<string | null> =>
  work.then(() => null, explain);
