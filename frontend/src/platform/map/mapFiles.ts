import { assetFile } from '../assetFile';

export async function readLandJson(): Promise<string> {
  return (await assetFile(require('@generated/land.bin'))).text();
}

/** On phones the coastlines and places are part of the app. */
export function keepMapFilesOffline(): () => void {
  return () => undefined;
}
