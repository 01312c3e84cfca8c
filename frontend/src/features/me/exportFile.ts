import { removeFolder } from '@/platform/files';

const FOLDER = 'export';
export const EXPORT_FILE = `${FOLDER}/outdoor-workout-station.json`;
export const SETS_FILE = `${FOLDER}/outdoor-workout-station-sets.csv`;

/** Left for the next launch, because the app that it was shared to may read it after the sheet has closed. */
export function removeLastExport(): Promise<void> {
  return removeFolder(FOLDER);
}
