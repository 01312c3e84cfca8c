import type { Units } from '../contract/settings';
import { SET_LIMITS } from '../contract/workout';
import { exerciseOf, keyOf, type Movement } from '../exercises/catalogue';
import type { ExerciseId } from '../exercises/ids';
import type { Digest } from '../progress/digest';

const KG_PER_UNIT: Record<Units, number> = { metric: 1, imperial: 0.45359237 };
/** The smallest plates that an athlete is likely to own, in their own unit. */
const STEP: Record<Units, number> = { metric: 2.5, imperial: 5 };

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals)) || 0;

/** Kilograms are stored to 10 g, so pounds come back to a tenth. */
export const inUnits = (kg: number, units: Units): number =>
  rounded(kg / KG_PER_UNIT[units], units === 'metric' ? 2 : 1);
const inKg = (value: number, units: Units): number => rounded(value * KG_PER_UNIT[units], 2);

/** The next whole step up or down from any weight: from 11 lb that is 15 or 10. */
export function steppedWeight(kg: number, way: 1 | -1, units: Units): number {
  const steps = way * Math.floor((way * inUnits(kg, units)) / STEP[units] + 1);
  return inKg(steps * STEP[units], units);
}

/** Below zero is a band's help. */
export function weightLimitsOf(exerciseId: ExerciseId): { minKg: number; maxKg: number } {
  const { weight } = exerciseOf(exerciseId);
  return {
    minKg: weight === 'added-or-assisted' ? -SET_LIMITS.weightKg : 0,
    maxKg: weight ? SET_LIMITS.weightKg : 0,
  };
}

/** Kilograms from "7,5", "+7.5 kg" or "−10". Nothing typed is no weight, and null is not a weight. */
export function parseWeight(text: string, units: Units): number | null {
  if (text.trim() === '') return 0;
  const [, sign, digits, unit] =
    /^([-−–+]?) ?(\d+(?:[.,]\d{0,2})?|[.,]\d{1,2}) ?(kg|lb)?s?$/.exec(text.trim().toLowerCase()) ?? [];
  if (!digits) return null;
  const value = Number(digits.replace(',', '.')) * (sign && sign !== '+' ? -1 : 1);
  return inKg(value, unit ? (unit === 'kg' ? 'metric' : 'imperial') : units);
}

/** What was used last time, as far as the exercise takes a weight. */
export function lastWeightIn(lastBests: Digest['lastBests'] | undefined, movement: Movement): number {
  const { minKg, maxKg } = weightLimitsOf(movement.exerciseId);
  return Math.min(maxKg, Math.max(minKg, lastBests?.[keyOf(movement)]?.set.weightKg ?? 0));
}
