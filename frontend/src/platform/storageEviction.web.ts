import { create } from 'zustand';
import type { Eviction } from './storageTypes';

export const useEviction = create<Eviction>(() => ({ isPossible: false, install: null }));

/** A page on plain HTTP has no storage manager. */
async function note(isKept: (manager: StorageManager) => Promise<boolean>): Promise<void> {
  useEviction.setState({
    isPossible: !(isSecureContext && (await isKept(navigator.storage).catch(() => false))),
  });
}

let asked: Promise<void> | undefined;

/** Once a visit, since Firefox puts the question to the user. */
export function askToKeepStorage(): Promise<void> {
  return (asked ??= note((manager) => manager.persist()));
}

void note((manager) => manager.persisted());

addEventListener('beforeinstallprompt', (event) => {
  async function install(): Promise<void> {
    // An offer can be used once.
    useEviction.setState({ install: null });
    await (event as Event & { prompt(): Promise<unknown> }).prompt();
  }
  useEviction.setState({ install });
});
addEventListener('appinstalled', () => void note((manager) => manager.persist()));
