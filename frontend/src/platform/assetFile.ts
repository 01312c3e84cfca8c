import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build this uses no network: Android copies the asset out of the app, and iOS reads it in place. */
export async function assetFile(module: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(module).downloadAsync();
  if (!localUri) throw new Error(`The app's "${name}" file could not be opened.`);
  return new File(localUri);
}
