import type { FaultId } from '../coach/faults';
import type { MeasureId } from '../coach/measures';
import type { PairName } from '../coach/sighting';
import type { Measurement, RepRecord } from '../contract/rep';
import type { ExerciseSet } from '../contract/workout';
import { isCameraExercise } from '../exercises/ids';
import { profileOf } from '../exercises/profiles/profiles';
import type { Profile, Rule } from '../exercises/profiles/types';
import { farPointOf, middleOf } from './reps';

/** A fault of one rep or hold, with all that is needed to show it. */
export interface Remark {
  readonly fault: FaultId;
  /** Its worst moment. */
  readonly atMs: number;
  readonly marks: readonly PairName[];
  /** Absent from what release 0.1.0 stored, and from a try that was shallow by its travel alone. */
  readonly measurement?: Measurement;
  /** What the measurement is of. */
  readonly measure?: MeasureId | `${PairName}Angle` | 'travel' | 'lowering';
  /** Absent for a rep's depth and lockout, and for a rule that the exercise no longer has. */
  readonly rule?: Rule;
}

export function profileFor({ exerciseId, variant }: ExerciseSet): Profile | null {
  return isCameraExercise(exerciseId) ? profileOf(exerciseId, variant) : null;
}

function remarkOn(
  set: ExerciseSet,
  fault: FaultId,
  measurement: Measurement | undefined,
  fallbackMs: number,
): Remark {
  const profile = profileFor(set);
  const rule = profile?.rules.find((known) => known.fault === fault);
  const remark = { fault, measurement, atMs: measurement?.worstAtMs ?? fallbackMs };
  if (rule) return { ...remark, rule, marks: rule.marks, measure: rule.measure };
  if (profile?.mode === 'reps' && fault === 'too-fast')
    return { ...remark, marks: profile.marks, measure: 'lowering' };
  if (profile?.mode !== 'reps' || (fault !== 'depth' && fault !== 'lockout')) return { ...remark, marks: [] };
  const { tracked, marks } = profile;
  if (tracked.kind === 'travel') return { ...remark, marks, measure: 'travel' };
  return { ...remark, marks, measure: tracked.kind === 'limb' ? `${tracked.joint}Angle` : tracked.measure };
}

/** The most important first. */
export function remarksOnRep(set: ExerciseSet, rep: RepRecord): Remark[] {
  return rep.faults.map((fault) => {
    const measurement = rep.measurements?.find((measured) => measured.fault === fault);
    return remarkOn(set, fault, measurement, middleOf(farPointOf(rep)));
  });
}

export function remarksOnHold(set: ExerciseSet): Remark[] {
  return set.holdFaults.map(({ fault, measurement }) => remarkOn(set, fault, measurement, 0));
}

export interface Gap {
  readonly value: number;
  readonly target: number;
  readonly bound: 'atMost' | 'atLeast';
  readonly by: number;
}

/** A measurement as people say it: hips 30° too high, not at -30°. */
export function gapOf(measurement: Measurement): Gap {
  const sign = measurement.target < 0 ? -1 : 1;
  const [value, target] = [sign * measurement.value, sign * measurement.target];
  const by = Math.round(10 * Math.abs(value - target)) / 10;
  return { value, target, bound: value > target ? 'atMost' : 'atLeast', by };
}

/** Where in the rep log the fault shows most, or -1. */
export function worstRepFor(fault: FaultId, repLog: readonly RepRecord[]): number {
  const sizes = repLog.map(({ faults, measurements }) => {
    const measurement = measurements?.find((measured) => measured.fault === fault);
    return measurement ? gapOf(measurement).by : faults.includes(fault) ? 0 : -Infinity;
  });
  return sizes.reduce((worst, size, index) => (size > (sizes[worst] ?? -Infinity) ? index : worst), -1);
}
