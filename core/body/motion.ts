import { blend, type Posture, type Side } from './posture';
import type { Prop } from './props';
import { jointsOf, type Skeleton, skeletonOf } from './skeleton';
import { cosDeg, ease, lerp, type Vec } from './vector';

/** How a rep or a hold is done. A motion ignores the faults that it cannot have. */
export interface Form {
  /** 1 is full depth. A pull-up under 0.85 leaves the chin under the bar. */
  readonly depth: number;
  /** The share of the way that the athlete stays bent between reps. 0 locks out. */
  readonly noLockout: number;
  /** Degrees by which the hips bend out of the body's line: down when positive, piked when negative. */
  readonly sagDeg: number;
  /** Extra forward lean of the back at the bottom. */
  readonly leanDeg: number;
  /** Bend in knees that should be straight. */
  readonly kneesBentDeg: number;
  /** From 0, none, to 1, plain to see. */
  readonly kneesCave: number;
  readonly asymmetry: number;
  readonly kipping: number;
  /** Feet set too far from the hands or hips. */
  readonly feetFar: number;
  /** A negative that is a drop. */
  readonly hurry: number;
}

const GOOD_FORM: Form = {
  depth: 1,
  noLockout: 0,
  sagDeg: 0,
  leanDeg: 0,
  kneesBentDeg: 0,
  kneesCave: 0,
  asymmetry: 0,
  kipping: 0,
  feetFar: 0,
  hurry: 0,
};

export interface Moment {
  /** 0 to 1 through the rep. */
  readonly phase: number;
  /** 0 at the start pose and 1 at full depth, there and back once a rep. */
  readonly travel: number;
  /** The leading side, which changes every rep. */
  readonly lead: Side;
  readonly form: Form;
}

export interface Motion {
  /** How long a rep, or one breath of a hold, takes. */
  readonly seconds: number;
  /** The side to draw it from: 0 faces the athlete and 90 looks at their left. */
  readonly viewDeg: number;
  /** Where the phone goes, when that is not the same side. */
  readonly phoneDeg?: number;
  /** The phase that shows it best in one picture, when that is not the middle. */
  readonly stillPhase?: number;
  /** Metres forward that each rep ends. */
  readonly strideM?: number;
  readonly posture: (moment: Moment) => Posture;
  readonly props?: readonly Prop[];
  /** Props that move with the athlete. */
  readonly held?: (skeleton: Skeleton, moment: Moment) => Prop[];
  /** The joint angle that a rep closes, in degrees. */
  readonly angle?: (skeleton: Skeleton) => number;
}

/** `cycle` counts reps: 2.5 is the far point of the third. */
export function momentAt(cycle: number, form: Form = GOOD_FORM): Moment {
  const rep = Math.floor(cycle);
  const phase = cycle - rep;
  const travel = lerp(form.noLockout, form.depth, (1 - cosDeg(360 * phase)) / 2);
  return { phase, travel, lead: rep % 2 === 0 ? 1 : -1, form };
}

export function postureAt(motion: Motion, cycle: number, form: Partial<Form> = {}): Posture {
  return motion.posture(momentAt(cycle, { ...GOOD_FORM, ...form }));
}

export function jointsAt(motion: Motion, cycle: number, form?: Partial<Form>): Vec[] {
  return jointsOf(skeletonOf(postureAt(motion, cycle, form)));
}

const DEEPEST = 1.3;

/** The `depth` at which the motion's own joint angle is `degrees` at the far point. */
export function depthForAngle(motion: Motion, degrees: number, form: Partial<Form> = {}): number {
  const { angle } = motion;
  if (!angle) throw new Error('This motion has no joint angle to aim for');
  let [shallow, deep] = [0, DEEPEST];
  while (deep - shallow > 1e-6) {
    const depth = (shallow + deep) / 2;
    if (angle(skeletonOf(postureAt(motion, 0.5, { ...form, depth }))) > degrees) shallow = depth;
    else deep = depth;
  }
  return deep;
}

export type Key = readonly [phase: number, posture: Posture];

/** Eases from each posture to the next, for movements with more than two ends. */
export function throughKeys(phase: number, first: Posture, ...keys: Key[]): Posture {
  let [start, from]: Key = [0, first];
  for (const [end, to] of keys) {
    if (phase < end) return blend(from, to, ease(phase, start, end));
    [start, from] = [end, to];
  }
  return from;
}

/** A position that is held: it moves only with the breath, which runs from 0 to 1 and back. */
export function holding(
  viewDeg: number,
  posture: (breath: number, form: Form) => Posture,
  props?: readonly Prop[],
): Motion {
  return {
    seconds: 4,
    viewDeg,
    props,
    posture: ({ phase, form }) => posture((1 - cosDeg(360 * phase)) / 2, form),
  };
}

/** The lowering half of a movement, done slowly. `down` runs from 0 to 1, and `back` is the easy way up again. */
export function negative(
  down: (share: number, moment: Moment) => Posture,
  back: readonly Key[],
): Pick<Motion, 'seconds' | 'stillPhase' | 'posture'> {
  return {
    seconds: 8,
    stillPhase: 0.27,
    posture(moment) {
      const { phase, form } = moment;
      const lowered = down(form.depth * ease(phase, 0, lerp(0.5, 0.12, form.hurry)), moment);
      return phase < 0.5
        ? lowered
        : throughKeys(phase, lowered, [0.5, lowered], ...back, [1, down(0, moment)]);
    },
  };
}
