import type { Profile } from '../exercises/profiles/types';

/** With frames further apart, a rep's far point or a hold's lapse can fall between two of them. */
const LONGEST_GAP_MS = { steps: 220, reps: 300, hold: 1200 };
/** A frame may come this long after the rest that the coach itself asked for. */
const LATE_MS = 200;
/** Late frames, less those on time, that make a slow device and not a hiccup. */
const PROOF = 8;

/** Notices a device that is too slow to judge form. */
export class FrameRate {
  tooSlow = false;
  private late = 0;
  private readonly longestGapMs: number;

  constructor(profile: Profile) {
    this.longestGapMs =
      LONGEST_GAP_MS[profile.mode === 'reps' && profile.alternates ? 'steps' : profile.mode];
  }

  /** True once, on the frame that proves it. */
  fallsBehind(gapMs: number, restMs: number): boolean {
    if (this.tooSlow) return false;
    const isLate = gapMs > Math.max(this.longestGapMs, restMs + LATE_MS);
    this.late = Math.max(0, this.late + (isLate ? 1 : -1));
    return (this.tooSlow = this.late >= PROOF);
  }
}
