import { Directory, File, Paths } from 'expo-file-system';

// A name is a relative path such as `tracks/<id>/0003.json`. Store names, never URIs: iOS moves the
// app's folder on each update.
const root = (): Directory => new Directory(Paths.document, 'files');
const fileAt = (name: string): File => new File(root(), name);

/** Written beside the tree and moved in, so a killed app never leaves half a file. */
export async function writeFile(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
  const draft = new File(Paths.document, 'files.draft');
  draft.create({ overwrite: true });
  draft.write(content);
  const target = fileAt(name);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  draft.moveSync(target, { overwrite: true });
}

/** Pickers and encoders never clear what they leave in the cache. */
export function removeTemporary(uri: string): void {
  new File(uri).delete();
}

export function readTemporary(uri: string): Promise<string> {
  return new File(uri).text();
}

/** Moves in what a picker, the camera or an encoder left at a temporary URI. */
export async function importFile(name: string, uri: string): Promise<void> {
  await writeFile(name, await new File(uri).bytes());
  removeTemporary(uri);
}

export async function readText(name: string): Promise<string | null> {
  const file = fileAt(name);
  return file.exists ? file.text() : null;
}

export async function readBytes(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const file = fileAt(name);
  return file.exists ? file.bytes() : null;
}

/** For images, players, uploads and the share sheet. Good until the app closes. */
export async function fileUri(name: string): Promise<string | null> {
  const file = fileAt(name);
  return file.exists ? file.uri : null;
}

/** The full names of the files in a folder, sorted. */
export async function listFiles(folder: string): Promise<string[]> {
  const directory = new Directory(root(), folder);
  const entries = directory.exists ? directory.list() : [];
  return entries
    .filter((entry) => entry instanceof File)
    .map((file) => `${folder}/${file.name}`)
    .sort();
}

export async function removeFile(name: string): Promise<void> {
  const file = fileAt(name);
  if (file.exists) file.delete();
}

export async function removeFolder(folder: string): Promise<void> {
  const directory = new Directory(root(), folder);
  if (directory.exists) directory.delete();
}

/** Also empties the cache folder, where pickers and encoders leave their copies. */
export async function removeAllFiles(): Promise<void> {
  if (root().exists) root().delete();
  const draft = new File(Paths.document, 'files.draft');
  for (const entry of [draft, ...Paths.cache.list()]) if (entry.exists) entry.delete();
}
