import type { CameraExerciseId, VariantId } from '../exercises/ids';
import type { Motion } from './motion';
import { chinUp, deadHang, hangingLegRaise, pullUp } from './motions/hanging';
import { burpee, jumpingJack } from './motions/jumping';
import { forwardLunge, reverseLunge, squat, walkingLunge, wallSit } from './motions/legs';
import { crunch, lyingLegRaise, sitUp } from './motions/lying';
import { benchDip, dip, inclinePushUp, kneePushUp, plank, pushUp } from './motions/support';

type ExerciseId = CameraExerciseId;
type Variants = { readonly standard: Motion } & Partial<Record<VariantId, Motion>>;

const MOTIONS: Record<ExerciseId, Variants> = {
  squat: { standard: squat },
  'push-up': { standard: pushUp, knee: kneePushUp, incline: inclinePushUp },
  lunge: { standard: forwardLunge, reverse: reverseLunge, walking: walkingLunge },
  'pull-up': { standard: pullUp, 'chin-up': chinUp },
  plank: { standard: plank },
  dip: { standard: dip, bench: benchDip },
  'sit-up': { standard: sitUp },
  crunch: { standard: crunch },
  'leg-raise': { standard: lyingLegRaise, hanging: hangingLegRaise },
  'jumping-jack': { standard: jumpingJack },
  burpee: { standard: burpee },
  'wall-sit': { standard: wallSit },
  'dead-hang': { standard: deadHang },
};

export function motionOf(exerciseId: ExerciseId, variant: VariantId = 'standard'): Motion {
  const motion = MOTIONS[exerciseId][variant];
  if (!motion) throw new Error(`${exerciseId} has no ${variant} variant`);
  return motion;
}
