import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Readable while a race runs with the screen locked, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeSecret(secret: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, secret, OPTIONS);
}

export function removeSecret(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
