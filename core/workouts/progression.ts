import { SET_LIMITS } from '../contract/workout';
import { exerciseOf, factsOf, type Movement, movementOf } from '../exercises/catalogue';
import { modeOf } from '../exercises/ids';
import { amountOf, type LoggedSet } from './records';
import { ROUTINE_LIMITS } from './routine';

export interface Progression extends Movement {
  readonly reason: 'first' | 'more' | 'form' | 'easier' | 'harder' | 'heavier';
  readonly target: number;
  readonly weightKg: number;
}

const SOUND_FORM = 75;
export const WEIGHT_STEP_KG = 2.5;
const HOLD_STEP_SECONDS = 5;

/** What to aim for, from the sets of the last time that the movement was done. */
export function nextProgression(
  { exerciseId, variant }: Movement,
  lastSets: readonly LoggedSet[],
): Progression {
  const movement = { exerciseId, variant };
  const { range, easier, harder } = factsOf(movement);
  const [first, mastered] = range;
  const beginning = (next: Movement, reason: Progression['reason']): Progression => ({
    ...next,
    reason,
    target: factsOf(next).range[0],
    weightKg: 0,
  });
  const best = [...lastSets].sort((a, b) => b.weightKg - a.weightKg || amountOf(b) - amountOf(a))[0];
  if (!best) return beginning(movement, 'first');

  const { weightKg } = best;
  const amount = Math.min(amountOf(best), ROUTINE_LIMITS.target);
  if (easier && weightKg <= 0 && amount < first / 2) return beginning(movementOf(easier), 'easier');
  if ((best.formScore ?? SOUND_FORM) < SOUND_FORM)
    return { ...movement, reason: 'form', target: amount, weightKg };
  if (amount >= mastered) {
    if (harder && weightKg === 0) return beginning(movementOf(harder), 'harder');
    if (exerciseOf(exerciseId).weight && weightKg + WEIGHT_STEP_KG <= SET_LIMITS.weightKg) {
      const heavier = weightKg < 0 ? Math.min(0, weightKg + WEIGHT_STEP_KG) : weightKg + WEIGHT_STEP_KG;
      return {
        ...movement,
        reason: 'heavier',
        target: Math.round((first + mastered) / 2),
        weightKg: heavier,
      };
    }
  }
  const step = modeOf(exerciseId) === 'hold' ? HOLD_STEP_SECONDS : 1;
  const target = amount + step * Math.max(1, Math.round(amount / 10 / step));
  return { ...movement, reason: 'more', target: Math.min(target, ROUTINE_LIMITS.target), weightKg };
}
