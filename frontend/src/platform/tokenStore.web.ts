import { readValue, removeValues, writeValue } from './storage';

// A browser has no keychain. The page's content security policy keeps other scripts off this origin.
const KEY = 'session';

export function readSecret(): Promise<string | null> {
  return readValue(KEY);
}

export function writeSecret(secret: string): Promise<void> {
  return writeValue(KEY, secret);
}

export function removeSecret(): Promise<void> {
  return removeValues([KEY]);
}
