import type { Units } from '@ows/core/contract/settings';
import type { Movement } from '@ows/core/exercises/catalogue';
import type { SetAim } from '@ows/core/workouts/progression';
import { amountOf, type LoggedSet } from '@ows/core/workouts/records';
import { signedWeight } from '@/data/format';
import { formatAmount } from '@/data/exerciseNames';

/** "8 reps" or "8 reps +5 kg". */
export function describeSet(set: LoggedSet, units: Units): string {
  return describeAim(set, { target: amountOf(set), weightKg: set.weightKg }, units);
}

/** "8 reps +5 kg", or "Max". */
export function describeAim({ exerciseId }: Movement, { target, weightKg }: SetAim, units: Units): string {
  const amount = formatAmount(exerciseId, target);
  return weightKg === 0 ? amount : `${amount} ${signedWeight(weightKg, units)}`;
}
