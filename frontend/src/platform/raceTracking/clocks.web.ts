import type { ClockReading } from '@ows/core/races/clock';

let hiddenSinceReading = document.hidden;

document.addEventListener('visibilitychange', () => {
  hiddenSinceReading ||= document.hidden;
});

/** Sleep stops a browser's monotonic clock, and a device sleeps only while the page is hidden. */
export function readClocks(): ClockReading {
  const mayHaveStopped = hiddenSinceReading;
  hiddenSinceReading = document.hidden;
  return { monotonicMs: performance.now(), wallMs: Date.now(), mayHaveStopped };
}
