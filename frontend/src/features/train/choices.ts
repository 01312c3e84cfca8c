import type { Units } from '@ows/core/contract/settings';
import { isSameMovement, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { adviceFor, nextSetOf, type SetAim } from '@ows/core/workouts/progression';
import type { TrainingLog } from '@ows/core/workouts/standing';
import { create } from 'zustand';
import { useSettings } from '@/data/settings';
import { openExercise, startSet } from '@/data/trainingLinks';
import { readTrainingLog } from '@/data/trainingLog';
import { workouts } from '@/data/workouts';

/** What the athlete set in place of the advice. A target belongs to a movement, and a weight to all of an exercise's variants. */
export interface Choices {
  readonly targets: Partial<Record<string, number | null>>;
  readonly weightsKg: Partial<Record<string, number>>;
}

const NONE: Choices = { targets: {}, weightsKg: {} };
export const useChoices = create<Choices>(() => NONE);

export function choose(movement: Movement, { target, weightKg }: Partial<SetAim>): void {
  useChoices.setState(({ targets, weightsKg }) => ({
    targets: target === undefined ? targets : { ...targets, [keyOf(movement)]: target },
    weightsKg: weightKg === undefined ? weightsKg : { ...weightsKg, [movement.exerciseId]: weightKg },
  }));
}

export function forgetChoices(movement: Movement): void {
  useChoices.setState(({ targets, weightsKg }) => ({
    targets: { ...targets, [keyOf(movement)]: undefined },
    weightsKg: { ...weightsKg, [movement.exerciseId]: undefined },
  }));
}

// Once a set is saved, the advice builds on it. Another owner starts afresh.
workouts.subscribe((change) =>
  change ? change.record?.sets.forEach(forgetChoices) : useChoices.setState(NONE),
);

/** The set that the movement's page shows, and that its card starts. */
export function aimOf(
  log: TrainingLog,
  movement: Movement,
  { targets, weightsKg }: Choices,
  units: Units,
): SetAim {
  const next = nextSetOf(log, movement, units);
  const target = targets[keyOf(movement)];
  return {
    target: target === undefined ? next.target : target,
    weightKg: weightsKg[movement.exerciseId] ?? next.weightKg,
  };
}

/** A history that cannot be read keeps nobody from training. */
export const EMPTY_LOG: TrainingLog = { workouts: {}, notYet: {} };

/** Starts the set that the movement's page would. Where that advises another rung, it opens the page, which says why. */
export async function startAsAdvised(movement: Movement): Promise<void> {
  const log = await readTrainingLog().catch(() => EMPTY_LOG);
  const { units } = useSettings.getState();
  if (isSameMovement(adviceFor(log, movement, units), movement))
    startSet(movement, aimOf(log, movement, useChoices.getState(), units));
  else openExercise(movement);
}
