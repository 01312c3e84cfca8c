import type { FaultId } from '../../coach/faults';
import type { View } from '../../coach/sighting';
import type { CameraExerciseId, VariantId } from '../ids';
import { deadHang, pullUp } from './hanging';
import { burpee, jumpingJack } from './jumping';
import { lunge, squat, wallSit } from './legs';
import { benchDip, dip, kneePushUp, ON_BENCH, ON_KNEES, plank, pushUp } from './support';
import { crunch, hangingLegRaise, legRaise, sitUp } from './trunk';
import type { EasierVariant, Profile } from './types';

/** A variant that is not listed is counted and judged as the standard one. */
const PROFILES: Record<CameraExerciseId, { standard: Profile } & Partial<Record<VariantId, Profile>>> = {
  squat: { standard: squat },
  'push-up': { standard: pushUp, knee: kneePushUp },
  lunge: { standard: lunge },
  'pull-up': { standard: pullUp },
  plank: { standard: plank },
  dip: { standard: dip, bench: benchDip },
  'sit-up': { standard: sitUp },
  crunch: { standard: crunch },
  'leg-raise': { standard: legRaise, hanging: hangingLegRaise },
  'jumping-jack': { standard: jumpingJack },
  burpee: { standard: burpee },
  'wall-sit': { standard: wallSit },
  'dead-hang': { standard: deadHang },
};

export function profileOf(exerciseId: CameraExerciseId, variant: VariantId = 'standard'): Profile {
  return PROFILES[exerciseId][variant] ?? PROFILES[exerciseId].standard;
}

const EASIER: Partial<Record<CameraExerciseId, EasierVariant>> = { 'push-up': ON_KNEES, dip: ON_BENCH };

export function easierVariantOf(exerciseId: CameraExerciseId): EasierVariant | undefined {
  return EASIER[exerciseId];
}

export interface JudgedFault {
  readonly fault: FaultId;
  /** The only view that shows it, or null for any. */
  readonly view: View | null;
}

/** What the coach looks for in an exercise, the most important first. */
export function judgedFaults(exerciseId: CameraExerciseId, variant?: VariantId): JudgedFault[] {
  const profile = profileOf(exerciseId, variant);
  const views = new Map<FaultId, View | null>(profile.rules.map(({ fault, view }) => [fault, view ?? null]));
  if (profile.mode === 'reps') views.set('depth', null).set('lockout', null);
  return [...views].map(([fault, view]) => ({ fault, view }));
}
