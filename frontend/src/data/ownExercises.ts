import { type OwnExerciseDraft, ownIdOf } from '@ows/core/exercises/own';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { Collection } from './collection';
import { newId } from './ids';

export const ownExercises = new Collection({
  name: 'exercises',
  scope: 'athlete',
  ...RECORD_KINDS.exercises,
});

export function addOwnExercise(draft: OwnExerciseDraft): Promise<void> {
  return ownExercises.put({
    id: newId(),
    exerciseId: ownIdOf(draft),
    notes: draft.notes,
    createdAt: new Date().toISOString(),
  });
}
