import * as z from 'zod';
import { exerciseIdSchema, idSchema, instantSchema, lineSchema, variantSchema } from '../contract/fields';
import type { Level } from '../contract/settings';
import { MAX_SETS_PER_WORKOUT, SET_LIMITS } from '../contract/workout';
import { factsOf, type Movement } from '../exercises/catalogue';
import { modeOf, variantsOf } from '../exercises/ids';

export const ROUTINE_LIMITS = { steps: 20, sets: 10, target: 1800, restSeconds: 600, minutes: 40 } as const;

export const routineStepSchema = z
  .object({
    exerciseId: exerciseIdSchema,
    variant: variantSchema,
    sets: z.int().min(1).max(ROUTINE_LIMITS.sets),
    /** Reps, or seconds for a hold. Null is as many as possible. */
    target: z.int().min(1).max(ROUTINE_LIMITS.target).nullable(),
    /** After each set. */
    restSeconds: z.int().min(0).max(ROUTINE_LIMITS.restSeconds),
    /** Added weight, or assistance when negative. Left out, it is what the athlete used last time. */
    weightKg: z.number().min(-SET_LIMITS.weightKg).max(SET_LIMITS.weightKg).optional(),
  })
  .refine((step) => variantsOf(step.exerciseId).includes(step.variant), 'This exercise has no such variant');
export type RoutineStep = z.infer<typeof routineStepSchema>;

/**
 * `straight` finishes an exercise's sets before the next exercise. `warm-up`, `superset` and `circuit` do one
 * set of each, in rounds. `emom` starts the next exercise every minute, and `amrap` goes round until time is up.
 */
export const BLOCK_KINDS = ['warm-up', 'straight', 'superset', 'circuit', 'emom', 'amrap'] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

/** The clock runs these, so their steps' `sets` and `restSeconds` play no part. */
export const isTimed = (kind: BlockKind): boolean => kind === 'emom' || kind === 'amrap';

const blockSchema = z
  .object({
    kind: z.enum(BLOCK_KINDS),
    steps: z.array(routineStepSchema).min(1, 'Add an exercise to every block').max(ROUTINE_LIMITS.steps),
    /** How long a timed block lasts. */
    minutes: z.int().min(1).max(ROUTINE_LIMITS.minutes).optional(),
  })
  .refine(({ kind, minutes }) => !isTimed(kind) || minutes, 'Say how many minutes the block lasts')
  .refine(({ kind, steps }) => kind !== 'superset' || steps.length !== 1, 'A superset needs two exercises')
  .refine(
    ({ kind, steps, minutes = 0 }) => kind !== 'emom' || minutes >= steps.length,
    'An EMOM needs a minute for each exercise',
  )
  .refine(
    ({ kind, steps }) => kind !== 'amrap' || steps.every(({ target }) => target !== null),
    'Every exercise of an AMRAP needs a target',
  );
export type Block = z.infer<typeof blockSchema>;

export function stepsOf({ blocks }: Pick<Routine, 'blocks'>): RoutineStep[] {
  return blocks.flatMap(({ steps }) => steps);
}

/** Without the warm-up. */
export function workStepsOf({ blocks }: Pick<Routine, 'blocks'>): RoutineStep[] {
  const work = blocks.filter(({ kind }) => kind !== 'warm-up');
  return stepsOf({ blocks: work.length > 0 ? work : blocks });
}

export const routineDraftSchema = z.object({
  title: lineSchema(2, 40),
  blocks: z
    .array(blockSchema)
    .min(1, 'Add at least one exercise')
    .max(ROUTINE_LIMITS.steps)
    .refine(
      (blocks) => stepsOf({ blocks }).length <= ROUTINE_LIMITS.steps,
      `Use at most ${ROUTINE_LIMITS.steps} exercises`,
    )
    .refine(
      (blocks) => blocks.reduce((sum, block) => sum + countSets(block), 0) <= MAX_SETS_PER_WORKOUT,
      `Use at most ${MAX_SETS_PER_WORKOUT} sets`,
    ),
});
export type RoutineDraft = z.infer<typeof routineDraftSchema>;

/** A free workout that the athlete put together, as it is stored. */
export const ownRoutineSchema = routineDraftSchema.extend({ id: idSchema, createdAt: instantSchema });
export type OwnRoutine = z.infer<typeof ownRoutineSchema>;

/** Format 1 was one list of steps, done `straight` or as a `circuit`. */
export function stepsIntoBlock({ order, steps, ...rest }: Record<string, unknown>): Record<string, unknown> {
  return { ...rest, blocks: [{ kind: order, steps }] };
}

export interface Routine {
  readonly id: string;
  /** Null for a built-in routine, whose name is among the strings. */
  readonly title: string | null;
  /** Null for the athlete's own. */
  readonly level: Level | null;
  readonly blocks: readonly Block[];
}

export function asRoutine({ id, title, blocks }: OwnRoutine): Routine {
  return { id, title, level: null, blocks };
}

export interface PlannedSet extends Movement, Pick<RoutineStep, 'target' | 'restSeconds' | 'weightKg'> {
  readonly blockIndex: number;
  /** Its place in `stepsOf(routine)`. */
  readonly stepIndex: number;
}

function countSets({ kind, steps, minutes = 0 }: Block): number {
  if (kind === 'emom') return minutes;
  return steps.reduce((sum, { sets }) => sum + (kind === 'amrap' ? 1 : sets), 0);
}

/** Every set in the order that it is done. Of an AMRAP, one round. */
export function setsOf({ blocks }: Pick<Routine, 'blocks'>): PlannedSet[] {
  let stepIndex = 0;
  return blocks.flatMap((block, blockIndex) => {
    const { kind, steps, minutes = 0 } = block;
    const sets = steps.flatMap(({ exerciseId, variant, target, restSeconds, weightKg, sets }, place) => {
      const set = { exerciseId, variant, target, weightKg, blockIndex, stepIndex: stepIndex++ };
      const length =
        kind === 'emom' ? Math.ceil((minutes - place) / steps.length) : kind === 'amrap' ? 1 : sets;
      return Array.from({ length }, (_, round) => ({
        round,
        set: { ...set, restSeconds: isTimed(kind) ? 0 : restSeconds },
      }));
    });
    if (kind !== 'straight') sets.sort((a, b) => a.round - b.round);
    return sets.map(({ set }) => set);
  });
}

/** Between a timed block and the next one. */
export const REST_AFTER_TIMED_SECONDS = 90;
const SECONDS_PER_REP = 3;
const SECONDS_TO_GET_READY = 10;

/** About how long the work of a set takes. */
export function workSeconds(movement: Movement, amount: number): number {
  return modeOf(movement.exerciseId) === 'hold' ? amount : amount * SECONDS_PER_REP;
}

export function estimateMinutes({ blocks }: Pick<Routine, 'blocks'>): number {
  // Each stretch is work and the rest after it. The last rest is never taken.
  const stretches = blocks.flatMap((block): [work: number, rest: number][] => {
    if (isTimed(block.kind)) return [[60 * (block.minutes ?? 0), REST_AFTER_TIMED_SECONDS]];
    return setsOf({ blocks: [block] }).map((set) => {
      const [first, mastered] = factsOf(set).range;
      return [SECONDS_TO_GET_READY + workSeconds(set, set.target ?? (first + mastered) / 2), set.restSeconds];
    });
  });
  const seconds = stretches.flat().slice(0, -1);
  return Math.ceil(seconds.reduce((sum, part) => sum + part, 0) / 60);
}
