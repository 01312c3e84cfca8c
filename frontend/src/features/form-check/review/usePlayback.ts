import type { Span } from '@ows/core/review/reps';
import { useEffect, useState } from 'react';

const FRAME_MS = 1000 / 30;

/** The moment in view, which runs round and round the span at `speed`, and stands still at 0. */
export function usePlayback(
  { fromMs, toMs }: Span,
  openAtMs: number,
  speed: number,
): [number, (atMs: number) => void] {
  const [atMs, setAtMs] = useState(openAtMs);
  useEffect(() => {
    if (speed === 0) return;
    let shownAtMs: number | undefined;
    let request = requestAnimationFrame(function tick(nowMs) {
      request = requestAnimationFrame(tick);
      const elapsedMs = nowMs - (shownAtMs ??= nowMs);
      if (elapsedMs < FRAME_MS - 2) return;
      shownAtMs = nowMs;
      setAtMs((before) => (before >= toMs ? fromMs : Math.min(toMs, before + elapsedMs * speed)));
    });
    return () => cancelAnimationFrame(request);
  }, [fromMs, toMs, speed]);
  return [atMs, setAtMs];
}
