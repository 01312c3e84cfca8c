import * as z from 'zod';
import { exerciseIdSchema, idSchema, instantSchema, lineSchema, variantSchema } from '../contract/fields';
import type { Level } from '../contract/settings';
import { MAX_SETS_PER_WORKOUT } from '../contract/workout';
import { factsOf, type Movement } from '../exercises/catalogue';
import { modeOf, variantsOf } from '../exercises/ids';

const MAX_SETS_PER_STEP = 10;
export const ROUTINE_LIMITS = {
  steps: MAX_SETS_PER_WORKOUT / MAX_SETS_PER_STEP,
  sets: MAX_SETS_PER_STEP,
  target: 1800,
  restSeconds: 600,
} as const;

export const routineStepSchema = z
  .object({
    exerciseId: exerciseIdSchema,
    variant: variantSchema,
    sets: z.int().min(1).max(ROUTINE_LIMITS.sets),
    /** Reps, or seconds for a hold. Null is as many as possible. */
    target: z.int().min(1).max(ROUTINE_LIMITS.target).nullable(),
    /** After each set. */
    restSeconds: z.int().min(0).max(ROUTINE_LIMITS.restSeconds),
  })
  .refine((step) => variantsOf(step.exerciseId).includes(step.variant), 'This exercise has no such variant');
export type RoutineStep = z.infer<typeof routineStepSchema>;

/** `straight` finishes an exercise's sets before the next exercise; `circuit` does one set of each, in rounds. */
export const ORDERS = ['straight', 'circuit'] as const;

export const routineDraftSchema = z.object({
  title: lineSchema(2, 40),
  order: z.enum(ORDERS),
  steps: z
    .array(routineStepSchema)
    .min(1, 'Add at least one exercise')
    .max(ROUTINE_LIMITS.steps, `Use at most ${ROUTINE_LIMITS.steps} exercises`),
});
export type RoutineDraft = z.infer<typeof routineDraftSchema>;

/** A free workout that the athlete put together, as it is stored. */
export const ownRoutineSchema = routineDraftSchema.extend({ id: idSchema, createdAt: instantSchema });
export type OwnRoutine = z.infer<typeof ownRoutineSchema>;

export interface Routine {
  readonly id: string;
  /** Null for a built-in routine, whose name is among the strings. */
  readonly title: string | null;
  /** Null for the athlete's own. */
  readonly level: Level | null;
  readonly order: RoutineDraft['order'];
  readonly steps: readonly RoutineStep[];
}

export function asRoutine({ id, title, order, steps }: OwnRoutine): Routine {
  return { id, title, level: null, order, steps };
}

export interface PlannedSet extends Movement {
  readonly target: number | null;
  /** Zero after the last set. */
  readonly restSeconds: number;
  /** Which of the routine's steps this is, from 0, and which of that step's sets, from 1. */
  readonly stepIndex: number;
  readonly setNumber: number;
  readonly sets: number;
}

/** Every set in the order that it is done. */
export function setsOf({ order, steps }: Pick<Routine, 'order' | 'steps'>): PlannedSet[] {
  const sets = steps.flatMap((step, stepIndex) =>
    Array.from({ length: step.sets }, (_, index) => ({ ...step, stepIndex, setNumber: index + 1 })),
  );
  if (order === 'circuit') sets.sort((a, b) => a.setNumber - b.setNumber);
  return sets.map((set, index) => (index === sets.length - 1 ? { ...set, restSeconds: 0 } : set));
}

const SECONDS_PER_REP = 3;
const SECONDS_TO_GET_READY = 10;

export function estimateMinutes(routine: Pick<Routine, 'order' | 'steps'>): number {
  const seconds = setsOf(routine).reduce((sum, set) => {
    const [first, mastered] = factsOf(set).range;
    const amount = set.target ?? (first + mastered) / 2;
    const work = modeOf(set.exerciseId) === 'hold' ? amount : amount * SECONDS_PER_REP;
    return sum + SECONDS_TO_GET_READY + work + set.restSeconds;
  }, 0);
  return Math.ceil(seconds / 60);
}
