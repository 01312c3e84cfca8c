import { useEffect, useState } from 'react';

const TICK_MS = 200;

/**
 * Whole seconds since `startMs` on the `performance.now()` clock: negative before it, and null without one.
 * Read from the clock and not counted, so that timers which stall in the background lose nothing.
 */
export function useSecondsSince(startMs: number | null): number | null {
  const [reading, setReading] = useState<{ startMs: number; seconds: number }>();
  useEffect(() => {
    if (startMs === null) return;
    let shown: number | undefined;
    const read = (): void => {
      const seconds = Math.floor((performance.now() - startMs) / 1000);
      if (seconds !== shown) setReading({ startMs, seconds });
      shown = seconds;
    };
    read();
    const timer = setInterval(read, TICK_MS);
    return () => clearInterval(timer);
  }, [startMs]);
  return reading?.startMs === startMs ? reading.seconds : null;
}
