import { digestOf, mergeDigests, type Digest } from './digest';
import type { WorkoutSummary } from './summary';

/** One workout, or a stretch of history whose parts, oldest first, are read only when asked for. */
export type Period = { digest: Digest } & ({ workout: WorkoutSummary } | { parts: () => Promise<Period[]> });

export function periodOf(workouts: readonly WorkoutSummary[]): Period & { parts: () => Promise<Period[]> } {
  const parts = [...workouts]
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
    .map((workout) => ({ digest: digestOf(workout), workout }));
  return { digest: mergeDigests(parts.map((part) => part.digest)), parts: async () => parts };
}

/** The workout with which a period first passed a test that, once passed, stays so. The whole period must pass. */
export async function firstToPass(
  period: Period,
  passes: (soFar: Digest) => boolean,
  before: readonly Digest[] = [],
): Promise<WorkoutSummary | null> {
  if ('workout' in period) return period.workout;
  const parts = await period.parts();
  const upTo = (count: number): Digest =>
    mergeDigests([...before, ...parts.slice(0, count).map((part) => part.digest)]);
  let [low, high] = [0, parts.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(upTo(middle + 1))) high = middle;
    else low = middle + 1;
  }
  const part = parts[low];
  return part ? firstToPass(part, passes, [upTo(low)]) : null;
}
