import { fileUri, readBytes } from './files';
import { mimeTypeOf } from './fileTypes';

/** False when the browser has no sheet for this, or refuses to open it so long after the tap. */
async function openSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: DOMException) => error.name === 'AbortError',
  );
}

export async function shareFile(name: string, title: string): Promise<void> {
  const [bytes, href] = await Promise.all([readBytes(name), fileUri(name)]);
  if (!bytes || !href) throw new Error(`No file named ${name}`);
  const file = new File([bytes], name.slice(name.lastIndexOf('/') + 1), { type: mimeTypeOf(name) });
  if (await openSheet({ files: [file], title })) return;
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (await openSheet({ text })) return 'shared';
  await navigator.clipboard.writeText(text);
  return 'copied';
}
