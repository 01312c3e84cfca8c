import * as z from 'zod';
import { type ExerciseId, isExerciseId, VARIANT_IDS } from '../exercises/ids';

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const exerciseIdSchema = z.string().refine(isExerciseId, 'There is no such exercise') as z.ZodType<
  ExerciseId,
  ExerciseId
>;
export const variantSchema = z.enum(VARIANT_IDS);
export const scoreSchema = z.int().min(0).max(100);

/** One line that a person typed, without the spaces around it. Messages are shown beside the field. */
export function lineSchema(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min, `Use at least ${min} characters`)
    .max(max, `Use at most ${max} characters`)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'Remove line breaks and control characters');
}

export const displayNameSchema = lineSchema(2, 24);
