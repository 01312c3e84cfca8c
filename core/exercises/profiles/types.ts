import type { FaultId } from '../../coach/faults';
import type { MeasureId } from '../../coach/measures';
import type { SidednessId } from '../../coach/sides';
import type { PairName, View } from '../../coach/sighting';
import type { VariantId } from '../ids';

/** A measure's allowed range. A measure whose joints are unseen breaks no condition. */
export interface Condition {
  readonly measure: MeasureId;
  readonly min: number;
  readonly max: number;
}

export const over = (measure: MeasureId, min: number): Condition => ({ measure, min, max: Infinity });
export const under = (measure: MeasureId, max: number): Condition => ({ measure, min: -Infinity, max });
export const within = (measure: MeasureId, min: number, max: number): Condition => ({ measure, min, max });

/** One way of standing, lying or hanging for an exercise. */
export interface Stance {
  /** True from start to finish. */
  readonly always: readonly Condition[];
  /** Also true in the start pose. */
  readonly atStart?: readonly Condition[];
}

/** The angle that a rep closes. It is large in the start pose and small at the far point. */
export type Tracked =
  | {
      /** A limb that carries the body, with its `end` planted. */
      readonly kind: 'limb';
      readonly root: PairName;
      readonly joint: PairName;
      readonly end: PairName;
      /** The least that the limb may read in a start pose. */
      readonly straightFrom: number;
      readonly hangs?: boolean;
      /** The model reads it at most this much too straight, whatever a wobbling scale makes of its height. */
      readonly mostOverread?: number;
      /** Follow the more bent side instead of both. */
      readonly oneSided?: boolean;
      /** With `end` unseen, the lower bone is taken to lean by this share of the upper one's tilt. */
      readonly lowerLean?: number;
    }
  | {
      /** A `relative` measure reads 180 in the start pose, wherever the phone is. */
      readonly kind: 'absolute' | 'relative';
      readonly measure: MeasureId;
    };

/** Movement since the start of the rep that shows it to be this exercise. */
export type Travel =
  | {
      readonly joint: PairName;
      /** Metres in the picture: up when positive. */
      readonly rises: number;
      /** A joint that must come to meet it by less than that. */
      readonly planted?: PairName;
      /** With that joint unseen, this travel proves nothing. */
      readonly onlyIfSeen?: boolean;
    }
  | { readonly measure: MeasureId; readonly grows: number };

export interface Rule {
  readonly fault: FaultId;
  readonly measure: MeasureId;
  /** What is judged of a rep. A hold is judged moment by moment. */
  readonly of?: 'mean' | 'lowest' | 'highest' | 'range';
  /** Read through the whole rep instead of only past the bottom threshold. */
  readonly throughout?: boolean;
  /** Broken past `limit`, which lies beyond the model's own error, and costing the most from `worst` on. */
  readonly limit: number;
  readonly worst: number;
  /** How a measure in metres or shares is shown. Others are degrees. */
  readonly unit?: 'cm' | 'percent';
  /** Tells which side is at fault. */
  readonly side?: SidednessId;
  /** The only view that can show it. */
  readonly view?: View;
  /** How far off that view it still shows, when further than most rules. */
  readonly viewWithinDeg?: number;
  readonly marks: readonly PairName[];
  /** Stops a hold's timer. */
  readonly stops?: boolean;
}

interface Common {
  /** The joints that must be seen, on one side at least. */
  readonly needs: readonly PairName[];
  /** More joints that must be seen until the set has started. */
  readonly needsToStart?: readonly PairName[];
  /** The view that the setup guide asks for, where one is clearly better. */
  readonly bestView?: View;
  readonly stances: readonly Stance[];
  /** The most important first. */
  readonly rules: readonly Rule[];
}

export interface RepProfile extends Common {
  readonly mode: 'reps';
  readonly tracked: Tracked;
  /** A rep goes from over `top` to under `bottom` and back. */
  readonly top: number;
  readonly bottom: number;
  /** Full depth, which lies beyond `bottom`. */
  readonly full: number;
  /** A rep that starts under this angle breaks the lockout rule. */
  readonly lockout?: number;
  /** The joints to mark for depth and lockout. */
  readonly marks: readonly PairName[];
  /** One of these must happen on the way. */
  readonly travel: readonly Travel[];
  /** True for most of the time near the far point. */
  readonly atFarPoint?: readonly Condition[];
  /** The work is done at the far point, so letting go there ends a rep too. */
  readonly mayLetGo?: boolean;
  /** Tells the working side of one-sided work. */
  readonly side?: SidednessId;
}

export interface HoldProfile extends Common {
  readonly mode: 'hold';
  /** The joint that stays where it is. */
  readonly still: PairName;
}

/** How the camera tells an easier variant, counted alike, from the exercise itself. */
export interface EasierVariant {
  readonly variant: VariantId;
  /** Each list must hold whole, with its joints seen. A frame that meets neither tells nothing. */
  readonly shownBy: readonly Condition[];
  readonly ruledOutBy: readonly Condition[];
  /** The half of a rep in which the two differ clearly. */
  readonly near: 'start' | 'far-point';
}

export type Profile = RepProfile | HoldProfile;
