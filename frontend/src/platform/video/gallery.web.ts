import { fileUri } from '../files';

/** A browser has no gallery, so the file is downloaded. */
export async function saveToGallery(name: string): Promise<'saved' | 'downloaded' | 'denied'> {
  const href = await fileUri(name);
  if (!href) throw new Error(`No file named ${name}`);
  Object.assign(document.createElement('a'), { href, download: name.split('/').at(-1) }).click();
  return 'downloaded';
}
