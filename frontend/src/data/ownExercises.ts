import { ownExerciseSchema } from '@ows/core/exercises/own';
import { Collection } from './collection';

export const ownExercises = new Collection({
  name: 'exercises',
  scope: 'athlete',
  schema: ownExerciseSchema,
});
