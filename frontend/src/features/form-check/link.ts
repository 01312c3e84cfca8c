import { idSchema } from '@ows/core/contract/fields';
import { SET_LIMITS } from '@ows/core/contract/workout';
import { isCameraMovement, isExerciseId, isOwnExercise, variantsOf } from '@ows/core/exercises/ids';
import { largestAmount } from '@ows/core/workouts/sets';
import type { SetPlan } from './types';

export type LinkParams = Partial<Record<string, string | string[]>>;

export interface FormCheckLink extends Pick<SetPlan, 'exerciseId' | 'variant' | 'target' | 'weightKg'> {
  demo: boolean;
}

/** Names the part of a link that makes no sense, so that no set is saved as something that it was not. */
export type LinkProblem = 'exercise' | 'variant' | 'target' | 'weightKg';

export function stationIn({ station }: LinkParams): string | null {
  return idSchema.safeParse(station).data?.toLowerCase() ?? null;
}

export function readLink(params: LinkParams): FormCheckLink | LinkProblem {
  const read = (name: string): string =>
    String(params[name] ?? '')
      .trim()
      .toLowerCase();

  const exerciseId = isOwnExercise(params.exercise) ? params.exercise : read('exercise');
  if (!isExerciseId(exerciseId)) return 'exercise';
  const variant = variantsOf(exerciseId).find((known) => known === (read('variant') || 'standard'));
  if (!variant) return 'variant';
  const target = Number(read('target'));
  if (!Number.isInteger(target) || target < 0 || target > largestAmount(exerciseId)) return 'target';
  const weightKg = Number(read('weightKg'));
  if (!(Math.abs(weightKg) <= SET_LIMITS.weightKg)) return 'weightKg';

  const demo =
    isCameraMovement({ exerciseId, variant }) && 'demo' in params && !['0', 'false'].includes(read('demo'));
  return { exerciseId, variant, target: target || undefined, weightKg, demo };
}
