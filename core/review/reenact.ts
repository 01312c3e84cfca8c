import { type Camera, cameraFor } from '../body/camera';
import { film } from '../body/film';
import { depthForAngle, type Form, type Motion, postureAt } from '../body/motion';
import { motionOf } from '../body/motions';
import { mirrored } from '../body/posture';
import { jointsOf, skeletonOf } from '../body/skeleton';
import { clamp } from '../body/vector';
import type { FaultId } from '../coach/faults';
import { readRule } from '../coach/scoring';
import { type SidednessId, SideVote } from '../coach/sides';
import { Sighting, type View } from '../coach/sighting';
import type { Measurement, RepRecord } from '../contract/rep';
import type { ExerciseSet } from '../contract/workout';
import type { PoseFrame } from '../pose/frame';
import { profileFor, type Remark } from './remarks';
import { farPointOf, middleOf, spanOfRep } from './reps';
import { type Clip, Tape } from './tape';

// Without the athlete's landmarks, the synthetic body acts out what was measured of them.

/** What acts each fault, from good form to its plainest. A fault that is not here is marked on a body in good form. */
const ACTING: Partial<Record<FaultId, readonly [knob: keyof Form, good: number, plainest: number]>> = {
  depth: ['depth', 1, 0.3],
  'chin-under-bar': ['depth', 1, 0.4],
  lockout: ['noLockout', 0, 0.6],
  'hips-sag': ['sagDeg', 0, 50],
  'hips-pike': ['sagDeg', 0, -70],
  'back-angle': ['leanDeg', 0, 55],
  'knees-bent': ['kneesBentDeg', 0, 100],
  'knees-cave': ['kneesCave', 0, 1.4],
  symmetry: ['asymmetry', 0, 1.6],
  kipping: ['kipping', 0, 1.4],
};

const FITTING_STEPS = 24;
const FRAME_MS = 50;
const HOLD_CHANGE_MS = 200;
const FAR_POINT = 0.5;
/** A long lens, so that near limbs are not drawn larger. */
const LENS = { width: 1000, height: 1000, fovDeg: 16 };
const YAW_DEG: Record<View, number> = { front: 0, side: 90 };

interface Actor {
  readonly motion: Motion;
  readonly camera: Camera;
  readonly flipped?: boolean;
}

function actorFor(set: ExerciseSet, view: View | undefined): Actor {
  const motion = motionOf(set.exerciseId, set.variant);
  const yawDeg = view ? YAW_DEG[view] : motion.viewDeg;
  return { motion, camera: cameraFor(motion, { ...LENS, yawDeg, distanceM: 12, heightM: 1.4 }) };
}

function frameOf(
  { motion, camera, flipped }: Actor,
  cycle: number,
  form: Partial<Form>,
  startMs = 0,
): PoseFrame {
  const posture = postureAt(motion, cycle, form);
  const joints = jointsOf(skeletonOf(flipped ? mirrored(posture) : posture));
  return film([{ seconds: 0, jointsAt: () => joints }], camera, { startMs })[0]!;
}

function sightingOf(actor: Actor, cycle: number, form: Partial<Form>): Sighting {
  const body = new Sighting();
  body.load(frameOf(actor, cycle, form));
  return body;
}

/** The form in which the fault's own rule reads of the synthetic body what it read of the athlete. */
function formShowing(set: ExerciseSet, { fault, rule, measurement }: Remark): Partial<Form> {
  const acting = ACTING[fault];
  if (!acting) return {};
  const [knob, good, plainest] = acting;
  const formAt = (share: number): Partial<Form> => ({ [knob]: good + share * (plainest - good) });
  let best = { share: 0.5, error: Infinity };
  if (!rule || !measurement) return formAt(best.share);

  const actor = actorFor(set, rule.view);
  const cycles = rule.of === 'range' ? [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875] : [FAR_POINT];
  for (let step = 1; step <= FITTING_STEPS; step++) {
    const share = step / FITTING_STEPS;
    const readings = cycles.map((cycle) => readRule(rule, sightingOf(actor, cycle, formAt(share))));
    const reading = Math.max(...readings) - (rule.of === 'range' ? Math.min(...readings) : 0);
    const error = Math.abs(reading * (rule.unit ? 100 : 1) - measurement.value);
    if (error < best.error) best = { share, error };
  }
  return formAt(best.share);
}

/** The depth at which the body's joint closes as far as the athlete's did. */
function depthShowing(set: ExerciseSet, motion: Motion, rep: RepRecord): number {
  const profile = profileFor(set);
  const angle = rep.measurements?.find(({ fault }) => fault === 'depth')?.value;
  const isLimb = profile?.mode === 'reps' && profile.tracked.kind === 'limb';
  return isLimb && motion.angle && angle !== undefined ? depthForAngle(motion, angle) : rep.depth / 100;
}

/** The actor, mirrored if the body has on one side what the athlete had on the other. */
function onSide(
  actor: Actor,
  form: Partial<Form>,
  by: SidednessId | undefined,
  side: Measurement['side'],
): Actor {
  const vote = new SideVote(by);
  vote.add(sightingOf(actor, FAR_POINT, form));
  const acted = vote.result().side;
  return { ...actor, flipped: side && acted && acted !== side };
}

function clipOf(frames: readonly PoseFrame[]): Clip {
  const tape = new Tape(Math.max(1, frames.length), 0);
  for (const frame of frames) tape.add(frame);
  return tape.cut(-Infinity, Infinity, Infinity);
}

/** A rep at its stored tempo and depth, with all its faults, seen from where `shown` shows best. */
export function reenactRep(
  set: ExerciseSet,
  rep: RepRecord,
  remarks: readonly Remark[],
  shown?: Remark,
): Clip {
  const plain = actorFor(set, shown?.rule?.view);
  const form: Partial<Form> = Object.assign(
    { depth: depthShowing(set, plain.motion, rep) },
    ...remarks.filter(({ fault }) => fault !== 'depth').map((remark) => formShowing(set, remark)),
  );
  const profile = profileFor(set);
  const actor = shown?.measurement?.side
    ? onSide(plain, form, shown.rule?.side, shown.measurement.side)
    : onSide(plain, form, profile?.mode === 'reps' ? profile.side : undefined, rep.side);
  const { fromMs, toMs } = spanOfRep(rep);
  const far = farPointOf(rep);
  const share = (atMs: number, from: number, to: number): number => clamp((atMs - from) / (to - from), 0, 1);
  const cycleAt = (atMs: number): number =>
    0.5 * share(atMs, fromMs, far.fromMs) + 0.4999 * share(atMs, far.toMs, toMs);
  const moments = Array.from(
    { length: Math.ceil((toMs - fromMs) / FRAME_MS) + 1 },
    (_, i) => fromMs + i * FRAME_MS,
  );
  return clipOf(moments.map((atMs) => frameOf(actor, cycleAt(atMs), form, atMs)));
}

/** When the acted rep shows a fault most. */
export function actedAtMs(rep: RepRecord, { fault, rule }: Remark): number {
  const { fromMs } = spanOfRep(rep);
  const far = farPointOf(rep);
  if (fault === 'lockout') return fromMs;
  return rule?.of === 'range' ? middleOf({ fromMs, toMs: far.fromMs }) : middleOf(far);
}

/** A hold along its stored timeline, with each fault at its worst for as long as it lasted. */
export function reenactHold(set: ExerciseSet, remarks: readonly Remark[], shown?: Remark): Clip {
  const forms = new Map(remarks.map((remark) => [remark.fault, formShowing(set, remark)]));
  const plain = actorFor(set, shown?.rule?.view);
  const actor = shown
    ? onSide(plain, forms.get(shown.fault)!, shown.rule?.side, shown.measurement?.side)
    : plain;
  return clipOf(
    (set.holdTimeline ?? []).flatMap(({ fromMs, toMs, fault }) => {
      const changeMs = Math.min(HOLD_CHANGE_MS, (toMs - fromMs) / 3);
      const form = (fault && forms.get(fault)) ?? {};
      return [fromMs + changeMs, toMs].map((atMs) => frameOf(actor, FAR_POINT, form, atMs));
    }),
  );
}
