import type { DeviceFix } from '@ows/core/races/clock';

export type FixListener = (fixes: DeviceFix[]) => void;

/** `background` goes on with the screen locked, `screen` only while the app shows, and `none` has no GPS. */
export type TrackingMode = 'background' | 'screen' | 'none';

export interface TrackingNotice {
  readonly title: string;
  readonly body: string;
}

export interface RaceGps {
  /** Fixes by time, not distance, while the app is on screen. Resolves to the function that ends them. */
  watch(onFixes: FixListener): Promise<() => void>;
  /** Whether tracking with the screen locked has what it needs besides the location permission. */
  mayTrackInBackground(options: { mayAsk: boolean }): Promise<boolean>;
  /** Resolves to whether fixes will reach the background listener with the screen locked. Never rejects. */
  startBackground(notice: TrackingNotice): Promise<boolean>;
  stopBackground(): Promise<void>;
  /** Call once, at module level: the system may start the app with no screen just to deliver fixes. */
  onBackgroundFixes(onFixes: (fixes: DeviceFix[]) => Promise<void>): void;
}
