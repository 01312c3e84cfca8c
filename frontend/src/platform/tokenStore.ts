import * as SecureStore from 'expo-secure-store';

type Name = 'session' | 'tokens-to-revoke';

// Readable while a race runs with the screen locked, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(name: Name): Promise<string | null> {
  return SecureStore.getItemAsync(name, OPTIONS);
}

export function writeSecret(name: Name, secret: string): Promise<void> {
  return SecureStore.setItemAsync(name, secret, OPTIONS);
}

export function removeSecret(name: Name): Promise<void> {
  return SecureStore.deleteItemAsync(name, OPTIONS);
}
