import { create } from 'zustand';

/** Lets other screens know of a race under way without loading its code. */
export const useRaceUnderWay = create<{ runId: string | null; drop: (() => Promise<void>) | null }>(() => ({
  runId: null,
  drop: null,
}));

/** Stops any race from tracking and writing, as erasing the device's data needs. */
export async function dropRace(): Promise<void> {
  await useRaceUnderWay.getState().drop?.();
}
