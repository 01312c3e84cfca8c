import { readValue, removeValues, writeValue } from './storage';

// A browser has no keychain. The page's content security policy keeps other scripts off this origin.
type Name = 'session' | 'tokens-to-revoke';

export function readSecret(name: Name): Promise<string | null> {
  return readValue(name);
}

export function writeSecret(name: Name, secret: string): Promise<void> {
  return writeValue(name, secret);
}

export function removeSecret(name: Name): Promise<void> {
  return removeValues([name]);
}
