import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { reportSave } from '@/components/ui/toast';
import { loadOwner } from '@/data/owner';
import { loadSettings } from '@/data/settings';
import restoreSession from '@/features/account/start';
import recoverSet from '@/features/form-check/start';
import { startHealthSync } from '@/features/health/healthSync';
import { announceNewAchievements } from '@/features/me/earned';
import { removeLastExport } from '@/features/me/exportFile';
import resumeWorkout from '@/features/player/start';
import resumeRace from '@/features/races/start';
import { dropAlbumsWhileSignedOut } from '@/features/stations/photos/albums';
import { readyForOffline } from '@/platform/offline';
import { removePickedCopies } from '@/platform/videoFile/pickedCopies';
import { fonts } from '@/theme';

/** Loading the other screens waits until the first one has had the network to itself. */
const CACHE_DELAY_MS = 2000;

/** Android can destroy the activity and keep JavaScript running. The app then mounts again. */
function once<Result>(start: () => Result): () => Result {
  let started: { result: Result } | undefined;
  return () => (started ??= { result: start() }).result;
}

const startAccount = once(() => restoreSession(() => import('./outboxJobs')));
const startFollowers = once(() => {
  startHealthSync();
  announceNewAchievements();
  dropAlbumsWhileSignedOut();
});

/** What the first screen cannot do without. */
export async function prepareFirstScreen(): Promise<void> {
  const typefaces = {
    [fonts.display]: BarlowCondensed_700Bold,
    [fonts.text]: Manrope_500Medium,
    [fonts.bold]: Manrope_700Bold,
    ...Ionicons.font,
  };
  // The system font is better than no app.
  await Promise.all([loadAsync(typefaces).catch(() => undefined), loadSettings(), loadOwner()]);
  await startAccount();
}

/** What can wait until the navigator is on screen. */
export function startBackgroundWork(): void {
  startFollowers();
  for (const start of [recoverSet, resumeWorkout, resumeRace, removeLastExport, removePickedCopies])
    void reportSave(start());
  setTimeout(readyForOffline, CACHE_DELAY_MS);
}
