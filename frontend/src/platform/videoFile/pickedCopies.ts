import { Directory, Paths } from 'expo-file-system';

/** The gallery's picker copies what is picked to this folder and never clears it, so a killed app leaves a copy. */
export async function removePickedCopies(): Promise<void> {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  if (folder.exists) folder.delete();
}
