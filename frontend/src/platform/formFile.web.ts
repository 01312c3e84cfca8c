import { readBytes } from './files';
import { mimeTypeOf } from './fileTypes';

export async function formFile(name: string): Promise<Blob | null> {
  const bytes = await readBytes(name);
  return bytes && new File([bytes], 'upload', { type: mimeTypeOf(name) });
}
