import { type ExerciseId, isOwnExercise, type LibraryExerciseId, type VariantId } from '../exercises/ids';
import type { Motion } from './motion';
import { battleRopes, deadlift, stretch } from './motions/freestanding';
import { chinUp, deadHang, hangingLegRaise, monkeyBars, muscleUp, pullUp, row } from './motions/hanging';
import { burpee, jumpingJack } from './motions/jumping';
import {
  calfRaise,
  forwardLunge,
  pistolSquat,
  reverseLunge,
  squat,
  walkingLunge,
  wallSit,
} from './motions/legs';
import { backExtension, crunch, gluteBridge, lyingLegRaise, sitUp } from './motions/lying';
import {
  cardioMachine,
  chestPress,
  legPress,
  overheadPress,
  pullDown,
  shoulderWheel,
} from './motions/machines';
import { balanceWalk, boxJump, hurdleHop, slalomRun, stepUp } from './motions/obstacles';
import { benchDip, dip, handstand, inclinePushUp, kneePushUp, lSit, plank, pushUp } from './motions/support';

type Variants = { readonly standard: Motion } & Partial<Record<VariantId, Motion>>;

const MOTIONS: Record<LibraryExerciseId, Variants> = {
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
  row: { standard: row },
  'step-up': { standard: stepUp },
  'back-extension': { standard: backExtension },
  'muscle-up': { standard: muscleUp },
  'l-sit': { standard: lSit },
  'pistol-squat': { standard: pistolSquat },
  handstand: { standard: handstand },
  'box-jump': { standard: boxJump },
  'glute-bridge': { standard: gluteBridge },
  'calf-raise': { standard: calfRaise },
  'monkey-bars': { standard: monkeyBars },
  'balance-walk': { standard: balanceWalk },
  deadlift: { standard: deadlift },
  'overhead-press': { standard: overheadPress },
  'chest-press': { standard: chestPress },
  'pull-down': { standard: pullDown },
  'leg-press': { standard: legPress },
  'hurdle-hop': { standard: hurdleHop },
  'slalom-run': { standard: slalomRun },
  'battle-ropes': { standard: battleRopes },
  'cardio-machine': { standard: cardioMachine },
  'shoulder-wheel': { standard: shoulderWheel },
  stretch: { standard: stretch },
};

export function motionOf(exerciseId: ExerciseId, variant: VariantId = 'standard'): Motion {
  const motion = isOwnExercise(exerciseId) ? undefined : MOTIONS[exerciseId][variant];
  if (!motion) throw new Error(`${exerciseId} has no ${variant} motion`);
  return motion;
}
