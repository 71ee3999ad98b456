import { startTransition, useEffect, useState } from "react";

const PAUSE_MS = 250;

/**
 * How many of `count` tabs to have ready, at first only Home. React draws the others in short slices
 * that give way to any tap, so that their first opening is as quick as a later one.
 */
export default function useDrawnAhead(count) {
  const [ready, setReady] = useState(1);
  useEffect(() => {
    if (ready === count) return;
    const timer = setTimeout(() => startTransition(() => setReady(ready + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [ready, count]);
  return ready;
}
