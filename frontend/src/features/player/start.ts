import { router } from 'expo-router';
import { Linking } from 'react-native';
import { GUEST, useOwner } from '@/data/owner';
import { CURRENT, PLAYS } from '@/data/playing';
import { listKeys } from '@/platform/storage';

/** Takes a killed app back to its workout. Keys are read first, so that start-up loads none of the player's code. */
export default async function resumeWorkout(): Promise<void> {
  const keys = await Promise.all(
    [useOwner.getState().owner, GUEST].map((owner) => listKeys(`${PLAYS}/${owner}/`)),
  );
  // A player that is opening finds the workout by itself.
  if (keys.flat().length === 0 || (await Linking.getInitialURL())?.includes('/play/')) return;
  const { takeStoredPlay } = await import('./plays');
  if (await takeStoredPlay(() => true)) router.navigate(`/play/${CURRENT}`);
}
