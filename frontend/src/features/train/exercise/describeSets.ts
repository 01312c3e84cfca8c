import type { Units } from '@ows/core/contract/settings';
import { amountOf, type LoggedSet } from '@ows/core/workouts/records';
import { formatWeight } from '@/data/format';
import { formatAmount } from '@/data/exerciseNames';

/** "+5 kg" for added weight and "−10 kg" for assistance. */
export function signedWeight(kg: number, units: Units): string {
  const sign = kg > 0 ? '+' : kg < 0 ? '−' : '';
  return sign + formatWeight(Math.abs(kg), units);
}

/** "8 reps" or "8 reps +5 kg". */
export function describeSet(set: LoggedSet, units: Units): string {
  const amount = formatAmount(set.exerciseId, amountOf(set));
  return set.weightKg === 0 ? amount : `${amount} ${signedWeight(set.weightKg, units)}`;
}
