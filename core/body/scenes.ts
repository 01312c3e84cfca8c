import { depthForAngle, type Form, jointsAt, type Motion, postureAt, throughKeys } from './motion';
import { armSwings, gait, STANDING, WALK_STRIDE_M, waving } from './motions/everyday';
import { crouching, standing } from './motions/stances';
import { blend, moved, type Posture } from './posture';
import { jointsOf, skeletonOf } from './skeleton';
import { add, atan2Deg, between, distance, ease, FORWARD, ORIGIN, rotate, UP, type Vec } from './vector';

/** A stretch of film: the athlete's 33 points at each moment, or null while nobody is there. */
export interface Scene {
  readonly seconds: number;
  readonly jointsAt: (seconds: number) => readonly Vec[] | null;
}

/** A form whose depth may be given as the exact knee, elbow or hip angle at the far point. */
export interface RepForm extends Partial<Form> {
  readonly bottomDeg?: number;
}

function formOf(motion: Motion, { bottomDeg, ...form }: RepForm): Partial<Form> {
  return bottomDeg === undefined ? form : { ...form, depth: depthForAngle(motion, bottomDeg, form) };
}

function posed(seconds: number, postureOf: (share: number) => Posture): Scene {
  return { seconds, jointsAt: (time) => jointsOf(skeletonOf(postureOf(time / seconds))) };
}

export function sequence(scenes: readonly Scene[]): Scene {
  return {
    seconds: scenes.reduce((sum, scene) => sum + scene.seconds, 0),
    jointsAt(time) {
      let start = 0;
      for (const scene of scenes) {
        if (time < start + scene.seconds) return scene.jointsAt(time - start);
        start += scene.seconds;
      }
      const last = scenes.at(-1);
      return last?.jointsAt(last.seconds) ?? null;
    },
  };
}

export interface Placement {
  readonly at?: Vec;
  /** Degrees turned to the left. */
  readonly headingDeg?: number;
  /** Height as a share of the standard body's. */
  readonly scale?: number;
}

/** The same scene somewhere else, or acted by somebody taller or shorter. */
export function placed(scene: Scene, placement: Placement | ((seconds: number) => Placement)): Scene {
  return {
    seconds: scene.seconds,
    jointsAt(time) {
      const {
        at = ORIGIN,
        headingDeg = 0,
        scale = 1,
      } = typeof placement === 'function' ? placement(time) : placement;
      return scene.jointsAt(time)?.map((joint) => add(at, rotate(joint, UP, headingDeg), scale)) ?? null;
    },
  };
}

export function absent(seconds: number): Scene {
  return { seconds, jointsAt: () => null };
}

/** Stays as the scene left the athlete. */
export function freeze(scene: Scene, seconds: number): Scene {
  return { seconds, jointsAt: () => scene.jointsAt(scene.seconds) };
}

export function stand(seconds: number): Scene {
  return posed(seconds, () => STANDING);
}

/** Keeps a hold, or any motion, going at its own pace. */
export function hold(motion: Motion, seconds: number, form: RepForm = {}): Scene {
  const resolved = formOf(motion, form);
  return { seconds, jointsAt: (time) => jointsAt(motion, time / motion.seconds, resolved) };
}

export const wave = (seconds: number): Scene => hold(waving, seconds);
export const swingArms = (seconds: number): Scene => hold(armSwings, seconds);

export function walk(from: Vec, to: Vec, metresPerSecond = 1.1): Scene {
  const metres = distance(from, to);
  const steps = posed(metres / metresPerSecond, (share) => gait(((share * metres) / WALK_STRIDE_M) % 1));
  const headingDeg = atan2Deg(to[0] - from[0], to[2] - from[2]);
  return placed(steps, (time) => ({ at: between(from, to, time / steps.seconds), headingDeg }));
}

/** A travelling exercise turns round after this many reps, to stay in the picture. */
export const REPS_PER_LANE = 3;
const TURN_SECONDS = 1.2;

function laneAt(motion: Motion, rep: number): Required<Omit<Placement, 'scale'>> {
  if (!motion.strideM) return { at: ORIGIN, headingDeg: 0 };
  const headingDeg = 180 * Math.floor(rep / REPS_PER_LANE);
  const along = ((rep % REPS_PER_LANE) - (REPS_PER_LANE - 1) / 2) * motion.strideM;
  return { at: add(ORIGIN, rotate(FORWARD, UP, headingDeg), along), headingDeg };
}

function turnBefore(motion: Motion, rep: number): Scene[] {
  if (!motion.strideM || rep === 0 || rep % REPS_PER_LANE !== 0) return [];
  const onTheSpot = moved(postureAt(motion, 0), [0, 0, motion.strideM / 2]);
  const { headingDeg } = laneAt(motion, rep - 1);
  const at = add(ORIGIN, rotate(FORWARD, UP, headingDeg), (REPS_PER_LANE / 2) * motion.strideM);
  return [
    placed(
      posed(TURN_SECONDS, () => onTheSpot),
      (time) => ({
        at,
        headingDeg: headingDeg + 180 * ease(time, 0, TURN_SECONDS),
      }),
    ),
  ];
}

/** Still in the start pose, where the rep numbered `beforeRep` from 0 begins. */
export function rest(motion: Motion, seconds: number, beforeRep = 0): Scene {
  return placed(
    posed(seconds, () => postureAt(motion, 0)),
    laneAt(motion, beforeRep),
  );
}

export interface RepsOptions {
  readonly secondsEach?: number;
  /** One form for all, or one for each rep, numbered from 0. */
  readonly form?: RepForm | ((rep: number) => RepForm);
}

/** `noLockout` belongs to the end of a rep, and the next one starts from there. */
export function reps(motion: Motion, count: number, { secondsEach, form = {} }: RepsOptions = {}): Scene {
  const seconds = secondsEach ?? motion.seconds;
  const forms = Array.from({ length: count }, (_, rep) =>
    formOf(motion, typeof form === 'function' ? form(rep) : form),
  );
  return sequence(
    forms.flatMap((own, rep) => {
      const wayDown = { ...own, noLockout: forms[rep - 1]?.noLockout ?? 0 };
      const scene = posed(seconds, (share) =>
        postureAt(motion, rep + Math.min(share, 1 - 1e-9), share < 0.5 ? wayDown : own),
      );
      return [...turnBefore(motion, rep), placed(scene, laneAt(motion, rep))];
    }),
  );
}

/** From standing to the start pose: down to the floor or onto a step through a crouch, or up to a bar. */
export function getInto(motion: Motion, seconds = 2.5): Scene {
  const start = postureAt(motion, 0);
  const { pitch } = start.trunk;
  const feetZ = pitch < -45 ? start.legs[0].ankle[2] - 0.1 : pitch > 45 ? start.arms[0].wrist[2] - 0.35 : 0;
  const upright = standing([0, 0, feetZ]);
  const isOnStep = start.legs[0].ankle[1] > 0.15 && start.arms[0].wrist[1] < 1.5;
  const onTheWay =
    pitch > 45
      ? crouching(feetZ)
      : pitch < -45
        ? standing([0, 0, feetZ], 1.3, 60)
        : blend(isOnStep ? standing([0, 0, 0], 1) : upright, start, 0.5);
  const scene = posed(seconds, (share) => throughKeys(share, upright, [0.5, onTheWay], [1, start]));
  return placed(scene, laneAt(motion, 0));
}

export function getOutOf(motion: Motion, seconds?: number): Scene {
  const scene = getInto(motion, seconds);
  return { seconds: scene.seconds, jointsAt: (time) => scene.jointsAt(scene.seconds - time) };
}
