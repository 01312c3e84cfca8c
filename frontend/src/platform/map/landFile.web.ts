import { fetchGenerated } from '../bundledDataFiles.web';

export async function readLandJson(): Promise<string> {
  return (await fetchGenerated('land.json')).text();
}
