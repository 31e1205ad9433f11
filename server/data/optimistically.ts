import { GrpcStatus } from 'firebase-admin/firestore';

/**
 * Repeats `attempt` when its write's `lastUpdateTime` precondition fails. The calls of a live
 * morning use this in place of `runTransaction`, whose locks outlive a function that dies and would
 * freeze the sleeper's status.
 */
export const optimistically = <T>(attempt: () => Promise<T>, triesLeft = 10): Promise<T> =>
  attempt().catch((error: { code?: unknown }) => {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION || triesLeft === 1) throw error;
    return optimistically(attempt, triesLeft - 1);
  });
