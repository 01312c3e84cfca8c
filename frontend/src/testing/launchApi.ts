import type { Session } from '@ows/core/contract/api/accounts';

/** What outlives the app: its storage and the keychain. */
export const device = { storage: new Map<string, string>(), keychain: new Map<string, string>() };

export function sessionOf(name: 'ann' | 'bo'): Session {
  const userId = `00000000-0000-4000-8000-00000000000${name === 'ann' ? 'a' : 'b'}`;
  return {
    token: `${name}-token`,
    profile: { userId, displayName: name, email: null, healthSync: false, units: 'metric' },
  };
}

/** Forgets every module and timer, as killing the app does. Require what the test needs after it. */
export async function relaunch(): Promise<void> {
  jest.resetModules();
  jest.clearAllTimers();
  const { storage, keychain } = device;
  jest.doMock('@/platform/storage', () => jest.requireActual('./memoryStorage').memoryStorage(storage));
  jest.doMock('expo-secure-store', () => ({
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  }));
  jest.doMock('@/platform/files', () => ({
    fileUri: async (name: string) => (name.includes('gone') ? null : `file:///documents/${name}`),
  }));
  jest.doMock('@/platform/connection', () => ({ watchConnection: () => undefined }));
  jest.doMock('@/components/ui/toast', () => ({ toast: jest.fn(), reportSave: (write: unknown) => write }));
  jest.doMock('@/api/address', () => ({ API_ORIGIN: 'https://stations.test' }));
  jest.doMock('@/data/useRecords', () => ({}));
  jest.requireActual('@/locales/i18n');
  await jest.requireActual('@/data/owner').loadOwner();
}

export async function installFresh(): Promise<void> {
  device.storage.clear();
  device.keychain.clear();
  await relaunch();
}
