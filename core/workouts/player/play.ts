import * as z from 'zod';
import { exerciseIdSchema, variantSchema } from '../../contract/fields';
import { type ExerciseSet, exerciseSetSchema, type Workout, workoutSchema } from '../../contract/workout';
import type { Movement } from '../../exercises/catalogue';
import { EQUIPMENT_IDS } from '../../stations/equipment';
import { weightFor } from '../blocks';
import { withTimeForWork } from '../edits';
import { amountOf } from '../records';
import { BLOCK_KINDS, isTimed, type Routine, setsOf } from '../routine';

export const MINUTE_MS = 60_000;
/** To get into place before a timed block's clock starts. */
export const LEAD_IN_MS = 10_000;
const ANOTHER_SET_REST_MS = 90_000;
/** A workout that was left for longer belongs to another visit. */
const JOINED_FOR_MS = 30 * MINUTE_MS;

const place = z.int().nonnegative();
const duration = z.number().nonnegative();

const stepSchema = z.object({
  block: place,
  exerciseId: exerciseIdSchema,
  variant: variantSchema,
  target: exerciseSetSchema.shape.target,
  weightKg: exerciseSetSchema.shape.weightKg,
  restSeconds: place,
});
/** An exercise of the workout, as its remaining sets are to be done. */
export type PlayStep = z.infer<typeof stepSchema>;

const playedPartsSchema = workoutSchema.pick({ startedAt: true, endedAt: true, sets: true });
/** What a play can change of a saved workout. */
export type PlayedParts = z.infer<typeof playedPartsSchema>;

/** A workout under way: all that a killed app needs to carry on. */
export const playSchema = workoutSchema
  .pick({ id: true, startedAt: true, title: true, stationId: true, routineId: true, planDay: true })
  .extend({
    /** What swaps may use. Null where there may be anything. */
    equipment: z.array(z.enum(EQUIPMENT_IDS)).nullable(),
    /** `leftMs` is what remains of an AMRAP, or of an EMOM's minute. */
    blocks: z.array(z.object({ kind: z.enum(BLOCK_KINDS), leftMs: duration })),
    steps: z.array(stepSchema),
    /** The step of each set to come. The first is under way, or follows the rest. */
    queue: z.array(place),
    done: z.array(z.object({ step: place, set: exerciseSetSchema })),
    /** What has been counted of the set under way. */
    open: exerciseSetSchema.nullable(),
    /** Numbers each set that comes up, so that word of an earlier one is ignored. */
    turn: place,
    rest: z.object({ totalMs: duration, leftMs: duration }).nullable(),
    status: z.enum(['running', 'paused', 'ended']),
    /** When it last heard the time, in ms since 1970. */
    atMs: z.number(),
    /** Without pauses: how long it has run, and had run at its last work. */
    activeMs: duration,
    workedMs: duration,
    /** The saved workout that it adds to, as it was when the play began. */
    joined: playedPartsSchema.optional(),
  });
export type Play = z.infer<typeof playSchema>;

export type PlayedWorkout = Workout & Pick<Play, 'joined'>;

type Heading = Pick<Play, 'id' | 'title' | 'stationId' | 'equipment' | 'planDay'>;

const FRESH = {
  done: [],
  open: null,
  turn: 0,
  status: 'running',
  activeMs: 0,
  workedMs: 0,
} satisfies Partial<Play>;

export function restOf(totalMs: number, goneMs = 0): Play['rest'] {
  return totalMs > goneMs ? { totalMs, leftMs: totalMs - Math.max(0, goneMs) } : null;
}

export function startPlay(
  heading: Heading,
  routine: Routine,
  lastWeightOf: (movement: Movement) => number,
  nowMs: number,
): Play {
  const steps = routine.blocks.flatMap(({ kind, steps }, block) =>
    steps.map(({ exerciseId, variant, target, restSeconds, weightKg }) => ({
      block,
      exerciseId,
      variant,
      target: target ?? undefined,
      weightKg: weightFor({ exerciseId, variant, weightKg }, kind, lastWeightOf),
      restSeconds: isTimed(kind) ? 0 : restSeconds,
    })),
  );
  const blocks = routine.blocks.map(({ kind, minutes = 0 }) => ({
    kind,
    leftMs: MINUTE_MS * (kind === 'emom' ? 1 : minutes),
  }));
  return {
    ...FRESH,
    ...heading,
    routineId: routine.id,
    startedAt: new Date(nowMs).toISOString(),
    atMs: nowMs,
    blocks,
    steps,
    queue: setsOf(routine).map(({ stepIndex }) => stepIndex),
    rest: blocks[0] && isTimed(blocks[0].kind) ? restOf(LEAD_IN_MS) : null,
  };
}

/** Sets that were started one by one, and not as a workout, a race or a video. */
export function isLooseSets({ source, title, routineId, fromVideo, sets }: Workout): boolean {
  const isOneExercise = new Set(sets.map(({ exerciseId }) => exerciseId)).size === 1;
  return source === 'free' && title === null && !routineId && !fromVideo && isOneExercise;
}

export function canJoin(workout: Workout, nowMs: number): boolean {
  return isLooseSets(workout) && nowMs - Date.parse(workout.endedAt) < JOINED_FOR_MS;
}

/** One more set like the last of a saved workout, after what is left of the rest. */
export function anotherSet(workout: Workout, equipment: Play['equipment'], nowMs: number): Play {
  const { id, startedAt, endedAt, title, stationId, sets } = workout;
  const { exerciseId, variant, target, weightKg, workEndedAt, manual } = sets.at(-1)!;
  const since = (instant: string): number => Math.max(0, nowMs - Date.parse(instant));
  return {
    ...FRESH,
    id,
    startedAt,
    title,
    stationId,
    equipment,
    atMs: nowMs,
    activeMs: since(startedAt),
    workedMs: Math.max(0, Date.parse(endedAt) - Date.parse(startedAt)),
    blocks: [{ kind: 'straight', leftMs: 0 }],
    steps: [{ block: 0, exerciseId, variant, target, weightKg, restSeconds: ANOTHER_SET_REST_MS / 1000 }],
    queue: [0],
    done: sets.map((set) => ({ step: 0, set })),
    joined: { startedAt, endedAt, sets },
    rest: restOf(ANOTHER_SET_REST_MS, since((!manual && workEndedAt) || endedAt)),
  };
}

export function stepAt({ steps }: Play, index: number | undefined): PlayStep | undefined {
  return index === undefined ? undefined : steps[index];
}

export function blockAt(play: Play, index: number | undefined): Play['blocks'][number] | undefined {
  const step = stepAt(play, index);
  return step && play.blocks[step.block];
}

export function tallyOf({ done, queue }: Play, step: number): { done: number; left: number } {
  return {
    done: done.filter((entry) => entry.step === step).length,
    left: queue.filter((queued) => queued === step).length,
  };
}

/** Of an AMRAP, the rounds in which every exercise was done. A last set that the clock cut short ends none. */
export function roundsDone({ steps, done }: Play, block: number): number {
  const whole = done
    .filter(({ step }) => steps[step]?.block === block)
    .filter(({ set }, at, all) => at < all.length - 1 || amountOf(set) >= (set.target ?? 0));
  const timesDone = (index: number): number => whole.filter(({ step }) => step === index).length;
  return Math.min(...steps.flatMap((step, index) => (step.block === block ? timesDone(index) : [])));
}

/** What is left of the rest, or of the minute or AMRAP that the set under way is in. Null without a clock. */
export function countdownOf(play: Play): number | null {
  const block = blockAt(play, play.queue[0]);
  return play.rest?.leftMs ?? (block && isTimed(block.kind) ? block.leftMs : null);
}

export function setsDone({ done }: Play): ExerciseSet[] {
  return done.map(({ set }) => set);
}

export const hasCounts = (sets: readonly ExerciseSet[]): boolean => sets.some((set) => amountOf(set) > 0);

/** What an ended play leaves in history. Null when nothing was counted. */
export function workoutOf(play: Play, userId: string | null): PlayedWorkout | null {
  const { id, startedAt, workedMs, title, stationId, routineId, planDay, joined } = play;
  const sets = setsDone(play);
  if (!hasCounts(sets)) return null;
  const workout = withTimeForWork({
    id,
    userId,
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + workedMs).toISOString(),
    source: 'free',
    syncedToHealth: false,
    title,
    stationId,
    distanceM: 0,
    routineId,
    planDay,
    sets,
  });
  return joined ? { ...workout, joined } : workout;
}
