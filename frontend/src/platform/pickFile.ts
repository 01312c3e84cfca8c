import { getDocumentAsync } from 'expo-document-picker';
import { readTemporary, removeTemporary } from './files';

export type PickedText = { text: string } | 'cancelled' | 'too-large';

/** Offers every file, because mail and cloud apps often hand over JSON under another type. */
export async function pickTextFile(maxBytes: number): Promise<PickedText> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked) return 'cancelled';
  try {
    return (picked.size ?? 0) > maxBytes ? 'too-large' : { text: await readTemporary(picked.uri) };
  } finally {
    removeTemporary(picked.uri);
  }
}
