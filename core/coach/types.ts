import type { HoldFault, RepRecord } from '../contract/rep';
import type { CameraExerciseId, VariantId } from '../exercises/ids';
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
  | { kind: 'no-rep'; fault: FaultId }
  | { kind: 'correction'; fault: FaultId }
  | { kind: 'fixed'; fault: FaultId }
  | { kind: 'hold-time'; seconds: number }
  | { kind: 'hold-paused'; fault: FaultId | null }
  | { kind: 'target-reached' }
  | { kind: 'athlete-lost' }
  | { kind: 'athlete-back' }
  | { kind: 'set-ended' };

export type CoachPhase = 'setup' | 'active' | 'lost' | 'ended';

export interface CoachUpdate {
  readonly phase: CoachPhase;
  readonly hint: SetupHint | null;
  readonly reps: number;
  readonly holdMs: number;
  /** Whether the hold timer is running at this frame. */
  readonly holding: boolean;
  readonly formScore: number | null;
  /** 0 at the start pose and 1 at the counting threshold. */
  readonly repProgress: number;
  /** The fault to show now, with the joints to mark on the skeleton. */
  readonly fault: FaultId | null;
  readonly faultJoints: readonly JointIndex[];
  /** What this frame adds, to be said as one utterance in this order. Usually empty. */
  readonly cues: readonly Cue[];
}

export interface SetResult {
  readonly reps: number;
  readonly holdSeconds: number;
  readonly formScore: number | null;
  /** Every attempt in order, those that did not count included. */
  readonly repLog: RepRecord[];
  readonly holdFaults: HoldFault[];
  /** Rules that this view of the athlete could not show. */
  readonly notJudged: FaultId[];
}

export interface CoachOptions {
  readonly exerciseId: CameraExerciseId;
  readonly variant?: VariantId;
  /** Reps, or seconds for a hold. */
  readonly target?: number;
  /** A race ends the set at the target. Otherwise extra reps count and it ends soon after the last. */
  readonly endsAtTarget?: boolean;
}

/** Coaches one set. The next set takes a new coach. */
export interface Coach {
  push(frame: PoseFrame): CoachUpdate;
  result(): SetResult;
}
