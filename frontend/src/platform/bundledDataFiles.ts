import { assetFile } from './assetFile';

export async function readStationPackBytes(): Promise<Uint8Array> {
  return (await assetFile(require('@generated/stations.bin'))).bytes();
}

export async function readPlacesJson(): Promise<string> {
  return (await assetFile(require('@generated/places.bin'))).text();
}
