import type { VariantId } from '../exercises/ids';
import type { FaultId } from './faults';
import type { Finding } from './scoring';
import type { Sighting } from './sighting';
import type { Cue, SetResult } from './types';

/** The part of the coach that differs between counting reps and timing a hold. */
export interface Activity {
  /** Takes a frame in which the needed joints are seen, and adds what to say to `cues`. */
  push(body: Sighting, t: number, cues: Cue[]): void;
  /** Takes a frame in which they are not. */
  miss(t: number, cues: Cue[]): void;
  /** Frames come too seldom for form: from here on only the count or the time is kept. */
  stopJudging(): void;
  readonly variant: VariantId;
  /** Whether the athlete is in the exercise's posture at all. */
  readonly inPosition: boolean;
  readonly inStartPose: boolean;
  /** When the athlete was last at work. */
  readonly workedAt: number;
  readonly reps: number;
  readonly holdMs: number;
  readonly holding: boolean;
  /** 0 at the start pose and 1 at the bottom threshold, and more beyond it. */
  readonly progress: number;
  readonly formScore: number | null;
  readonly finding: Finding | null;
  readonly judged: ReadonlySet<FaultId>;
  details(): Pick<SetResult, 'repLog' | 'holdFaults' | 'holdTimeline'>;
}
