import { SET_LIMITS } from '../contract/workout';
import type { CameraExerciseId } from '../exercises/ids';
import { judgedFaults, profileOf } from '../exercises/profiles/profiles';
import type { Activity } from './activity';
import { HoldSet } from './holdSet';
import { RepSet } from './repSet';
import type { CoachOptions, SetResult } from './types';

export function activityFor(options: CoachOptions): Activity {
  const profile = profileOf(options.exerciseId, options.variant);
  return profile.mode === 'reps' ? new RepSet(profile, options) : new HoldSet(profile, options.variant);
}

export function resultOf(exerciseId: CameraExerciseId, activity: Activity, tooSlow: boolean): SetResult {
  const { reps, holdMs, formScore, judged, variant } = activity;
  const faults = reps + holdMs === 0 || tooSlow ? [] : judgedFaults(exerciseId, variant);
  return {
    reps,
    holdSeconds: Math.min(SET_LIMITS.holdSeconds, Math.floor(holdMs / 1000)),
    formScore,
    variant,
    ...(tooSlow && { tooSlow }),
    ...activity.details(),
    notJudged: faults.map(({ fault }) => fault).filter((fault) => !judged.has(fault)),
  };
}
