import type { EquipmentId } from '../stations/equipment';
import type { ExerciseFacts, VariantFacts } from './facts';
import { CARDIO } from './groups/cardio';
import { CORE } from './groups/core';
import { LEGS } from './groups/legs';
import { MOBILITY } from './groups/mobility';
import { PULL } from './groups/pull';
import { PUSH } from './groups/push';
import {
  EXERCISE_IDS,
  type ExerciseId,
  type ExerciseMode,
  isCameraExercise,
  isOwnExercise,
  type LibraryExerciseId,
  modeOf,
  type MovementKey,
  type VariantId,
  variantsOf,
} from './ids';

/** One way of doing an exercise. Targets and records belong to a movement. */
export interface Movement {
  readonly exerciseId: ExerciseId;
  readonly variant: VariantId;
}

export interface Exercise extends ExerciseFacts {
  readonly id: ExerciseId;
  /** The key of its name among the `exercises` strings. An athlete's own has its name in its id. */
  readonly name: `${ExerciseId}.name`;
  readonly mode: ExerciseMode;
  /** The usual equipment of the standard variant. */
  readonly equipmentNeeded: EquipmentId | null;
  /** The coach's profile, or `manual` when the athlete counts. */
  readonly poseProfile: string;
}

const FACTS: Record<LibraryExerciseId, ExerciseFacts> = {
  ...LEGS,
  ...PUSH,
  ...PULL,
  ...CORE,
  ...CARDIO,
  ...MOBILITY,
};

function exerciseFactsOf(id: ExerciseId): ExerciseFacts {
  if (!isOwnExercise(id)) return FACTS[id];
  const range = modeOf(id) === 'hold' ? ([15, 60] as const) : ([5, 15] as const);
  return {
    group: 'own',
    muscles: [],
    weight: 'added-or-assisted',
    variants: { standard: { level: 'beginner', range } },
  };
}

export function exerciseOf(id: ExerciseId): Exercise {
  return {
    ...exerciseFactsOf(id),
    id,
    name: `${id}.name`,
    mode: modeOf(id),
    equipmentNeeded: exerciseFactsOf(id).variants.standard.needs?.[0] ?? null,
    poseProfile: isCameraExercise(id) ? id : 'manual',
  };
}

/** Every variant of every exercise, in the library's order. */
export const MOVEMENTS: readonly Movement[] = EXERCISE_IDS.flatMap((exerciseId) =>
  variantsOf(exerciseId).map((variant) => ({ exerciseId, variant })),
);

/** A variant that the exercise does not have is taken for the standard one. */
export function keyOf({ exerciseId, variant }: Movement): MovementKey {
  const isOther = variant !== 'standard' && variantsOf(exerciseId).includes(variant);
  return isOther ? (`${exerciseId}/${variant}` as MovementKey) : exerciseId;
}

const BY_KEY = new Map(MOVEMENTS.map((movement) => [keyOf(movement), movement]));

export function movementOf(key: MovementKey): Movement {
  if (isOwnExercise(key)) return { exerciseId: key, variant: 'standard' };
  const movement = BY_KEY.get(key);
  if (!movement) throw new Error(`There is no exercise called ${key}`);
  return movement;
}

export function isSameMovement(a: Movement, b: Movement): boolean {
  return a.exerciseId === b.exerciseId && a.variant === b.variant;
}

export function factsOf({ exerciseId, variant }: Movement): VariantFacts {
  const { variants } = exerciseFactsOf(exerciseId);
  return variants[variant] ?? variants.standard;
}

/** Whether the movement needs nothing, or one of the pieces that it can be done on is there. */
export function canDoWith(movement: Movement, equipment: readonly EquipmentId[]): boolean {
  return factsOf(movement).needs?.some((piece) => equipment.includes(piece)) ?? true;
}

/** What can be done on a piece of equipment, starting with what it was built for. */
export function exercisesOn(piece: EquipmentId): Movement[] {
  const rank = (movement: Movement): number => {
    const { needs = [], suits = [] } = factsOf(movement);
    return [...needs, ...suits].indexOf(piece);
  };
  return MOVEMENTS.filter((movement) => rank(movement) >= 0).sort((a, b) => rank(a) - rank(b));
}
