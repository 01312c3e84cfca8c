import type { ClockReading } from '@ows/core/races/clock';
import { MAX_TRACK_GAP_MS } from '@ows/core/races/rules';
import { AppState } from 'react-native';
import type { TrackingMode } from './types';

const isHidden = (): boolean => AppState.currentState !== 'active';
let hiddenSinceReading = isHidden();

AppState.addEventListener('change', () => {
  hiddenSinceReading ||= isHidden();
});

/**
 * A sleeping phone stops the monotonic clock, which looks just like the wall clock being set forward. It can
 * sleep only off screen, and background tracking wakes it with every fix.
 */
export function readClocks(mode: TrackingMode): ClockReading {
  const longestSleepMs = mode === 'background' ? MAX_TRACK_GAP_MS : Infinity;
  const maxSleepMs = hiddenSinceReading ? longestSleepMs : 0;
  hiddenSinceReading = isHidden();
  return { monotonicMs: performance.now(), wallMs: Date.now(), maxSleepMs };
}
