import { getDocumentAsync } from 'expo-document-picker';

import type { PickedVideo } from './types';

const TYPES = ['video/*', '.mp4', '.mov', '.webm', '.mkv'];

/** Call it straight from a press, or the browser blocks its dialog. Null when cancelled. */
export async function pickVideo(): Promise<PickedVideo | null> {
  const { uri, file } = (await getDocumentAsync({ type: TYPES, base64: false })).assets?.[0] ?? {};
  return uri ? { uri, file, release: () => URL.revokeObjectURL(uri) } : null;
}
