import { removeFile } from '@/platform/files';

export const EXPORT_FILE = 'export/outdoor-workout-station.json';

/** Left for the next launch, because the app that it was shared to may read it after the sheet has closed. */
export function removeLastExport(): Promise<void> {
  return removeFile(EXPORT_FILE);
}
