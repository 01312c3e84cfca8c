import { reloadAppAsync } from 'expo';

/** Starts the app afresh, with nothing left in memory. */
export function restartApp(): Promise<void> {
  return reloadAppAsync('The athlete deleted their data');
}
