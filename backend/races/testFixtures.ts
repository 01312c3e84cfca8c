import { randomUUID } from 'node:crypto';
import { deleteAttempt, saveRun, submitAttempt } from '@ows/core/contract/api/races';
import type { RaceAttempt, Run } from '@ows/core/contract/race';
import { simulatedAttempt, simulatedRun, type SimulatedAthlete } from '@ows/core/races/simulate';
import type { TestApi, TestAthlete } from '../testing/testApi';

/** Saves a shared run of three stops as this athlete's. */
export function createRun(owner: TestAthlete, change: Partial<Run> = {}): Promise<Run> {
  const body = { ...simulatedRun(randomUUID()), ...change };
  return owner.call(saveRun, { params: { id: body.id }, body });
}

/** Races the run and submits the attempt, which must verify. */
export async function submitRace(
  athlete: TestAthlete,
  run: Run,
  how: Omit<SimulatedAthlete, 'id'> = {},
): Promise<RaceAttempt> {
  const body = simulatedAttempt(run, { ...how, id: randomUUID() });
  await athlete.call(submitAttempt, { params: { id: body.id }, body });
  return body;
}

export async function fillForErasure(_api: TestApi, athlete: TestAthlete, other: TestAthlete): Promise<void> {
  for (const run of [await createRun(athlete), await createRun(other)]) {
    await submitRace(athlete, run);
    await submitRace(other, run);
  }
  await athlete.call(deleteAttempt, { params: { id: randomUUID() } });
}
