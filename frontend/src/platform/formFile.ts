import { fileUri } from './files';
import { mimeTypeOf } from './fileTypes';

/** A stored file as a form part, or null when it is gone. React Native streams it from its URI. */
export async function formFile(name: string): Promise<Blob | null> {
  const uri = await fileUri(name);
  return uri ? ({ uri, name: 'upload', type: mimeTypeOf(name) } as unknown as Blob) : null;
}
