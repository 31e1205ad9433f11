/**
 * Wraps a repeatable job so that runs never overlap. Calls made during a run share one more run
 * after it, so each call is answered by a run that began after the call.
 */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    if (waiting) return waiting;
    waiting = last.then(() => {
      waiting = null;
      return job();
    });
    last = waiting.catch(() => undefined);
    return waiting;
  };
}
