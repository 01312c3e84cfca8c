import { Image } from 'expo-image';
import { forgetSession } from '@/api/session';
import { dropRace } from '@/features/races/underWay';
import { removeAllFiles } from '@/platform/files';
import { healthStore } from '@/platform/health';
import { listKeys, removeValues } from '@/platform/storage';
import { tellOtherTabs } from '@/platform/storageTabs';

/** Resolves to whether the records that this app wrote are gone. Without permission they stay. */
export async function eraseHealthRecords(): Promise<boolean> {
  try {
    if (!(await healthStore?.mayWrite())) return false;
    await healthStore?.removeAll();
    return true;
  } catch {
    return false;
  }
}

/** Empties whole stores rather than naming what is in them, so a new kind of record cannot be forgotten. */
export async function eraseDevice(): Promise<void> {
  await dropRace();
  await forgetSession();
  // One after the other: on a phone both delete in the cache folder, from different threads.
  await Image.clearDiskCache();
  await removeAllFiles();
  await removeValues(await listKeys(''));
  tellOtherTabs('erased', []);
}
