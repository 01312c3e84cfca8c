import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { fileUri } from '../files';

/** From Android 11, adding to the gallery takes no permission. */
const FIRST_ANDROID_WITHOUT_PERMISSION = 30;

/** Copies a file from `platform/files` to the gallery. It asks to add, never to read. */
export async function saveToGallery(name: string): Promise<'saved' | 'downloaded' | 'denied'> {
  const uri = await fileUri(name);
  if (!uri) throw new Error(`No file named ${name}`);
  const mustAsk = Platform.OS !== 'android' || Platform.Version < FIRST_ANDROID_WITHOUT_PERMISSION;
  if (mustAsk && !(await requestPermissionsAsync(true, [])).granted) return 'denied';
  await Asset.create(uri);
  return 'saved';
}
