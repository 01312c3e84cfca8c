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
    }
  | ({
      /** Metres from the start pose, read as an angle that is 90 at `metres`. */
      readonly kind: 'travel';
      readonly metres: number;
    } & TravelSignal);

/** A length that grows on the way to the far point, or shrinks where the metres are negative. */
export type TravelSignal =
  /** Its height in the picture, or the lower one's of the pair. */
  | { readonly joint: PairName; readonly lower?: boolean }
  /** The start pose reads `from`, or whatever it is seen to read. */
  | { readonly measure: MeasureId; readonly from?: number };

type Thresholds = Pick<RepProfile, 'top' | 'bottom' | 'full'>;

/** Tracks travel, with the thresholds in metres, where no joint's angle is read well enough. */
export function byTravel(signal: TravelSignal, metres: Thresholds): Thresholds & { tracked: Tracked } {
  const angleAt = (gone: number): number => 180 - (90 * gone) / metres.full;
  return {
    tracked: { kind: 'travel', metres: metres.full, ...signal },
    top: angleAt(metres.top),
    bottom: angleAt(metres.bottom),
    full: 90,
  };
}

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
  /** Read in the start pose before the rep instead. */
  readonly inStartPose?: boolean;
  /** Not read for this long at first, while the athlete is in the air. */
  readonly afterMs?: number;
  /** Broken past `limit`, which lies beyond the model's own error, and costing the most from `worst` on. */
  readonly limit: number;
  readonly worst: number;
  /** How a measure in metres or shares is shown. Others are degrees. */
  readonly unit?: 'cm' | 'percent' | 'seconds';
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

export interface Alternation {
  /** A step is a swing of the tracked angle by this much, down and up again. */
  readonly swing: number;
  /** Changes its sign as the legs pass, which shows a pass that fell between two frames. */
  readonly lead?: MeasureId;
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
  /** One of these, if there are any, must happen on the way. */
  readonly travel: readonly Travel[];
  /** Any of these makes it another exercise. */
  readonly unless?: readonly Travel[];
  /** True just before a rep leaves the start pose. Without it, the start pose has only moved. */
  readonly setsOff?: readonly Condition[];
  /** How long before, where that is longer than usual. */
  readonly setsOffMs?: number;
  /** True at some moment past halfway, or it does not count. */
  readonly shows?: readonly Condition[];
  /** True at some moment past halfway, or the rep is too shallow. */
  readonly reaches?: readonly Condition[];
  /** Anything quicker is a hop or a slip of the model. */
  readonly shortestMs?: number;
  /** The travel is so small that a step to another spot would pass for it. */
  readonly onTheSpot?: boolean;
  /** A rep counts once both feet have then risen by this many metres. */
  readonly thenJumps?: number;
  /** Only the way out is the work, and it must take this many seconds. The way back is free. */
  readonly lowersFor?: number;
  /** The legs take turns, too quickly to rest in a start pose between them. */
  readonly alternates?: Alternation;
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
  /** What `ruledOutBy` shows, when that is not the standard variant. */
  readonly harder?: VariantId;
  /** Each list must hold whole, with its joints seen. A frame that meets neither tells nothing. */
  readonly shownBy: readonly Condition[];
  readonly ruledOutBy: readonly Condition[];
  /** The half of a rep in which the two differ clearly. */
  readonly near: 'start' | 'far-point';
}

export type Profile = RepProfile | HoldProfile;
