import type { HoldFault, HoldSpan, Miss, RepRecord } from '../contract/rep';
import type { CameraExerciseId, VariantId } from '../exercises/ids';
import type { PoseDemand } from '../pose/demand';
import type { PoseFrame } from '../pose/frame';
import type { JointIndex } from '../pose/joints';
import type { FaultId } from './faults';

export type SetupHint =
  | 'nobody'
  | 'too-dark'
  | 'step-back'
  | 'come-closer'
  | 'head-cut-off'
  | 'hands-cut-off'
  | 'feet-cut-off'
  | 'turn'
  | 'take-start-pose';

/** Something to show and say. The screen turns it into words. */
export type Cue =
  | { kind: 'setup'; hint: SetupHint }
  | { kind: 'go' }
  | { kind: 'count'; reps: number }
  | { kind: 'no-rep'; reason: Miss }
  | { kind: 'variant'; variant: VariantId }
  | { kind: 'correction'; fault: FaultId }
  | { kind: 'fixed'; fault: FaultId }
  | { kind: 'hold-time'; seconds: number }
  | { kind: 'hold-paused'; fault: FaultId | null }
  | { kind: 'target-reached' }
  | { kind: 'athlete-lost' }
  | { kind: 'athlete-back' }
  | { kind: 'too-slow' }
  | { kind: 'set-ended' };

export type CoachPhase = 'setup' | 'active' | 'lost' | 'ended';

export interface CoachUpdate {
  readonly phase: CoachPhase;
  readonly hint: SetupHint | null;
  readonly inStartPose: boolean;
  readonly reps: number;
  readonly holdMs: number;
  /** Whether the hold timer is running at this frame. */
  readonly holding: boolean;
  readonly formScore: number | null;
  /** 0 at the start pose and 1 at the counting threshold, and more beyond it. */
  readonly repProgress: number;
  /** The fault to show now, with the joints to mark on the skeleton. */
  readonly fault: FaultId | null;
  readonly faultJoints: readonly JointIndex[];
  /** What this frame adds, to be said as one utterance in this order. Usually empty. */
  readonly cues: readonly Cue[];
  /** What the coach needs of the next frame. */
  readonly demand: PoseDemand;
}

export interface SetResult {
  readonly reps: number;
  readonly holdSeconds: number;
  readonly formScore: number | null;
  /** The variant that was seen, or the chosen one where the view could not tell. */
  readonly variant: VariantId;
  /** Every try in order, those that did not count included. */
  readonly repLog: RepRecord[];
  readonly holdFaults: HoldFault[];
  readonly holdTimeline?: HoldSpan[];
  /** Frames came too seldom to judge form, so there is no score. */
  readonly tooSlow?: true;
  /** Rules that this view of the athlete could not show. */
  readonly notJudged: FaultId[];
}

export interface CoachOptions {
  readonly exerciseId: CameraExerciseId;
  readonly variant?: VariantId;
  /** Reps, or seconds for a hold. */
  readonly target?: number;
  /**
   * A `single` set, the default, goes on past its target. A `workout`'s ends soon after the last extra rep.
   * A `race`'s ends at the target, and an easier variant does not count in it.
   */
  readonly mode?: 'single' | 'workout' | 'race';
}

/** Coaches one set. The next set takes a new coach. */
export interface Coach {
  push(frame: PoseFrame): CoachUpdate;
  result(): SetResult;
}
