import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { removePickedCopies } from './pickedCopies';
import type { PickedVideo } from './types';

function remove(copy: File): void {
  if (copy.exists) copy.delete();
}

/** From the gallery, as it was recorded. The system's picker needs no permission. Null when cancelled. */
export async function pickVideo(): Promise<PickedVideo | null> {
  try {
    const picked = await launchImageLibraryAsync({ mediaTypes: ['videos'], shouldDownloadFromNetwork: true });
    const uri = picked.assets?.[0]?.uri;
    return uri ? { uri, release: () => remove(new File(uri)) } : null;
  } catch (error) {
    // It copies first, and only then finds that it cannot read the file.
    await removePickedCopies();
    throw error;
  }
}
