import { listUploadable, uploadAttempts, uploadRuns } from './raceBackup';
import { listLocalOnly, uploadWorkouts } from './workoutBackup';

export const OFFER_PARTS = ['workouts', 'runs', 'attempts'] as const;
export type OfferPart = (typeof OFFER_PARTS)[number];

/** What is on this device and not in the account. */
export interface Offer {
  ids: Record<OfferPart, string[]>;
  runTitles: string[];
}

const UPLOADERS = { workouts: uploadWorkouts, runs: uploadRuns, attempts: uploadAttempts };

export async function readOffer(): Promise<Offer> {
  const { runs, attempts } = await listUploadable();
  return {
    ids: {
      workouts: await listLocalOnly(),
      runs: runs.map(({ id }) => id),
      attempts: attempts.map(({ id }) => id),
    },
    runTitles: runs.map(({ title }) => title),
  };
}

export function partsOf({ ids }: Offer): OfferPart[] {
  return OFFER_PARTS.filter((part) => ids[part].length > 0);
}

export async function acceptOffer({ ids }: Offer, parts: readonly OfferPart[]): Promise<void> {
  for (const part of parts) await UPLOADERS[part](ids[part]);
}
