import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build this uses no network: Android copies the asset out of the app, and iOS reads it in place. */
export async function assetFile(module: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(module).downloadAsync();
  if (!localUri) throw new Error(`The app's "${name}" file could not be opened.`);
  return new File(localUri);
}

export async function readStationPackBytes(): Promise<Uint8Array> {
  return (await assetFile(require('@generated/stations.bin'))).bytes();
}

export async function readPlacesJson(): Promise<string> {
  return (await assetFile(require('@generated/places.bin'))).text();
}
