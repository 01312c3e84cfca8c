import * as z from 'zod';
import { exerciseIdSchema, idSchema, instantSchema, lineSchema } from '../contract/fields';
import { isOwnExercise, type OwnExerciseId } from './ids';

const MAX_NOTES = 500;
const notesSchema = z.string().trim().max(MAX_NOTES, `Use at most ${MAX_NOTES} characters`);

export const ownExerciseDraftSchema = z.object({
  name: lineSchema(2, 40).refine((name) => [...name].length >= 2, 'Use at least 2 characters'),
  mode: z.enum(['reps', 'hold']),
  notes: notesSchema,
});
export type OwnExerciseDraft = z.infer<typeof ownExerciseDraftSchema>;

/** An entry in the athlete's library. Sets and workouts hold `exerciseId` alone, and outlive it. */
export const ownExerciseSchema = z.object({
  id: idSchema,
  exerciseId: exerciseIdSchema.refine(isOwnExercise),
  notes: notesSchema,
  createdAt: instantSchema,
});
export type OwnExercise = z.infer<typeof ownExerciseSchema>;

export function ownIdOf({ name, mode }: Pick<OwnExerciseDraft, 'name' | 'mode'>): OwnExerciseId {
  return `own:${mode}:${name.normalize().replace(/\s+/g, ' ')}`;
}
