import type { FaultId } from '../../coach/faults';
import type { View } from '../../coach/sighting';
import type { CameraExerciseId, VariantId } from '../ids';
import { deadHang, muscleUp, negativePullUp, pullUp, row } from './hanging';
import { handstand, hollowHold, lSit, sidePlank } from './holds';
import { boxJump, burpee, highKnees, jumpingJack, jumpSquat } from './jumping';
import { lunge, squat, wallSit } from './legs';
import { benchPistol, bulgarianSplitSquat, calfRaise, oneLegCalfRaise, pistolSquat, stepUp } from './oneLeg';
import {
  benchDip,
  dip,
  kneePushUp,
  mountainClimber,
  negativeDip,
  negativePushUp,
  ON_BENCH,
  ON_KNEES,
  pikePushUp,
  plank,
  pushUp,
} from './support';
import {
  backExtension,
  crunch,
  gluteBridge,
  hangingLegRaise,
  kneeRaise,
  KNEES_TUCKED,
  legRaise,
  oneLegBridge,
  sitUp,
  superman,
} from './trunk';
import type { EasierVariant, Profile } from './types';

/** A variant that is not listed is counted and judged as the standard one. */
const PROFILES: Record<CameraExerciseId, { standard: Profile } & Partial<Record<VariantId, Profile>>> = {
  squat: { standard: squat },
  'push-up': { standard: pushUp, knee: kneePushUp, negative: negativePushUp },
  lunge: { standard: lunge },
  'pull-up': { standard: pullUp, negative: negativePullUp },
  plank: { standard: plank },
  dip: { standard: dip, bench: benchDip, negative: negativeDip },
  'sit-up': { standard: sitUp },
  crunch: { standard: crunch },
  'leg-raise': { standard: legRaise, hanging: hangingLegRaise, knee: kneeRaise },
  'jumping-jack': { standard: jumpingJack },
  burpee: { standard: burpee },
  'wall-sit': { standard: wallSit },
  'dead-hang': { standard: deadHang },
  row: { standard: row },
  'step-up': { standard: stepUp },
  'glute-bridge': { standard: gluteBridge, 'one-leg': oneLegBridge },
  'mountain-climber': { standard: mountainClimber },
  'high-knees': { standard: highKnees },
  'jump-squat': { standard: jumpSquat },
  'box-jump': { standard: boxJump },
  'pike-push-up': { standard: pikePushUp },
  'bulgarian-split-squat': { standard: bulgarianSplitSquat },
  'pistol-squat': { standard: pistolSquat, bench: benchPistol },
  'calf-raise': { standard: calfRaise, 'one-leg': oneLegCalfRaise },
  'back-extension': { standard: backExtension },
  superman: { standard: superman },
  'muscle-up': { standard: muscleUp },
  'side-plank': { standard: sidePlank },
  'l-sit': { standard: lSit },
  'hollow-hold': { standard: hollowHold },
  handstand: { standard: handstand },
};

export function profileOf(exerciseId: CameraExerciseId, variant: VariantId = 'standard'): Profile {
  return PROFILES[exerciseId][variant] ?? PROFILES[exerciseId].standard;
}

const EASIER: Partial<Record<CameraExerciseId, EasierVariant>> = {
  'push-up': ON_KNEES,
  dip: ON_BENCH,
  'leg-raise': KNEES_TUCKED,
};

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
  if (profile.mode === 'reps') {
    views.set('depth', null);
    if (profile.lowersFor) views.set('too-fast', null);
    else if (!profile.alternates) views.set('lockout', null);
  }
  return [...views].map(([fault, view]) => ({ fault, view }));
}
