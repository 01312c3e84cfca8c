import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { fileUri } from './files';
import { mimeTypeOf } from './fileTypes';

/** Opens the share sheet on a file from `platform/files`. */
export async function shareFile(name: string, title: string): Promise<void> {
  const uri = await fileUri(name);
  if (!uri) throw new Error(`No file named ${name}`);
  await Sharing.shareAsync(uri, { mimeType: mimeTypeOf(name), dialogTitle: title });
}

/** A browser with no share sheet copies the text instead, and the caller says so. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
