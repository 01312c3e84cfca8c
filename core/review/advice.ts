import type { FaultId } from '../coach/faults';
import type { ExerciseSet } from '../contract/workout';
import { amountOf } from '../workouts/records';
import { findingsOf, hasHabit, shareWith } from './findings';

/** What a coach says of a set, besides its count. */
export type Advice =
  | { readonly kind: 'change' | 'improved'; readonly fault: FaultId }
  | { readonly kind: 'more'; readonly by: number }
  | { readonly kind: 'clean' | 'unjudged' };

/** A fault that the view hid this time has not been fixed. */
function improvementOn(before: ExerciseSet, set: ExerciseSet): FaultId | undefined {
  const fault = findingsOf([before])[0]?.fault;
  if (!fault || set.notJudged.includes(fault)) return undefined;
  return shareWith(fault, set) <= shareWith(fault, before) / 2 ? fault : undefined;
}

/** The one thing to change, or the thing that improved since `before`, the last set of the same movement. */
export function adviceOn(set: ExerciseSet, before?: ExerciseSet): Advice {
  const judged = set.formScore !== null;
  const improved = before && judged && !hasHabit(set) && improvementOn(before, set);
  if (improved) return { kind: 'improved', fault: improved };
  const [worst] = findingsOf([set]);
  if (worst) return { kind: 'change', fault: worst.fault };
  if (!judged) return { kind: 'unjudged' };
  const by = before && before.weightKg <= set.weightKg ? amountOf(set) - amountOf(before) : 0;
  return by > 0 ? { kind: 'more', by } : { kind: 'clean' };
}
