import { assetFile } from '../bundledDataFiles';

export async function readLandJson(): Promise<string> {
  return (await assetFile(require('@generated/land.bin'))).text();
}
