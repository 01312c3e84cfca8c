import AsyncStorage from '@react-native-async-storage/async-storage';

export function readValue(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

export async function readValues(keys: readonly string[]): Promise<(string | null)[]> {
  const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  return keys.map((key) => found.get(key) ?? null);
}

export function writeValue(key: string, value: string): Promise<void> {
  return AsyncStorage.setItem(key, value);
}

export async function removeValues(keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
