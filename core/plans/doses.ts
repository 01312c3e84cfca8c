import { factsOf, type Movement } from '../exercises/catalogue';
import { modeOf } from '../exercises/ids';
import { hasFixedDose, raised } from '../workouts/progression';

/** Of one all-out set, what can be done for several with a few reps to spare. */
const WORKING_SHARE = 0.7;
const ROUND_SECONDS = 5;

const ONE_SIDED = [
  ...['split-squat', 'lunge', 'bulgarian-split-squat', 'pistol-squat', 'one-leg-deadlift', 'dead-bug'],
  ...['one-leg', 'archer'],
];

/** Each side is a rep, so these go in twos. */
const leastOf = ({ exerciseId, variant }: Movement): number =>
  ONE_SIDED.includes(exerciseId) || ONE_SIDED.includes(variant) ? 2 : 1;

/** Down to a target that a coach would call: even for two sides, and longer holds in fives. */
export function rounded(movement: Movement, amount: number): number {
  const isLongHold = modeOf(movement.exerciseId) === 'hold' && amount >= 3 * ROUND_SECONDS;
  const step = isLongHold ? ROUND_SECONDS : leastOf(movement);
  return Math.max(step, step * Math.floor(amount / step));
}

export const firstOf = (movement: Movement): number => factsOf(movement).range[0];
export const topOf = (movement: Movement): number => factsOf(movement).range[1];

export function stepUp(movement: Movement, target: number): number {
  const next = rounded(movement, Math.max(raised(movement, target), target + leastOf(movement)));
  return Math.max(target, Math.min(next, topOf(movement)));
}

/** The target for several sets, from one all-out set. A fixed dose was never all-out. */
export function workingTarget(movement: Movement, most: number): number {
  const target = hasFixedDose(movement) ? Math.min(most, firstOf(movement)) : most * WORKING_SHARE;
  return rounded(movement, Math.min(target, topOf(movement)));
}

/** Several sets of this many are worth one at the top of the range. */
export const ceilingOf = (movement: Movement): number =>
  Math.max(firstOf(movement), rounded(movement, Math.round(topOf(movement) * 0.75)));

/** What one all-out set must show before a movement is trained in sets. The goal's ladder is climbed sooner. */
export const entryOf = (movement: Movement, leads: boolean): number =>
  Math.max(2, Math.ceil(firstOf(movement) * (leads ? 0.75 : 1)));
