import type { NotYet } from '@ows/core/contract/notYet';
import { keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { LOG_DEPTH, type TrainingLog } from '@ows/core/workouts/standing';
import { useMemo } from 'react';
import { Collection } from './collection';
import { lastBestSets, movementWorkouts } from './history/queries';
import { type LiveHistory, useHistory } from './history/useHistory';
import { loadedRecords, useRecords } from './useRecords';

export const notYet = new Collection({ name: 'not-yet', scope: 'athlete', ...RECORD_KINDS['not-yet'] });

const idOf = (movement: Movement): string => keyOf(movement).replace('/', '.');

export function sayNotYet(movement: Movement): Promise<void> {
  return notYet.put({ id: idOf(movement), at: new Date().toISOString() });
}

export function takeBackNotYet(movement: Movement): Promise<void> {
  return notYet.remove(idOf(movement));
}

async function latestWorkouts(): Promise<TrainingLog['workouts']> {
  const done = Object.values(await lastBestSets()).flatMap((best) => best?.set ?? []);
  const entries = done.map(
    async (movement) => [keyOf(movement), await movementWorkouts(movement, { limit: LOG_DEPTH })] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

const byKey = (answers: readonly NotYet[]): TrainingLog['notYet'] =>
  Object.fromEntries(answers.map(({ id, at }) => [id.replace('.', '/'), at]));

export async function readTrainingLog(): Promise<TrainingLog> {
  const [workouts, answers] = await Promise.all([latestWorkouts(), loadedRecords(notYet)]);
  return { workouts, notYet: byKey(answers) };
}

/** What ladders and advice are worked out from, kept up to date. */
export function useTrainingLog(): LiveHistory<TrainingLog> {
  const { status, data: workouts, reload } = useHistory(latestWorkouts);
  const answers = useRecords(notYet);
  const data = useMemo(
    () => workouts && { workouts, notYet: byKey(answers.records) },
    [workouts, answers.records],
  );
  if (data && answers.status !== 'loading') return { status: 'ready', data, reload };
  return { status: status === 'failed' ? 'failed' : 'loading', data: undefined, reload };
}
