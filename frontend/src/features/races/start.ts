import { router } from 'expo-router';
import { GUEST, useOwner } from '@/data/owner';
import { listKeys } from '@/platform/storage';

/** Takes a killed app back to its race. Keys alone are read, so that start-up loads none of the race's code. */
export default async function start(): Promise<void> {
  const owners = [useOwner.getState().owner, GUEST];
  const keys = await Promise.all(owners.map((owner) => listKeys(`liveRace/${owner}/`)));
  if (keys.flat().length > 0) router.navigate('/race');
}
