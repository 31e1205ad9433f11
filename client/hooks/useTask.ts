import { useRef, useState } from 'react';

/** Runs one piece of work at a time, so a double tap cannot send twice, and keeps its outcome. */
export function useTask<Outcome = string | null>() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();

  async function run(work: () => Promise<Outcome>, then?: (outcome: Outcome) => void) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setOutcome(undefined);
    try {
      const result = await work();
      setOutcome(result);
      then?.(result);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, busy, outcome, clear: () => setOutcome(undefined) };
}
