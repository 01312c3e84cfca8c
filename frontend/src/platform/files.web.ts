import { clear, createStore, delMany, get, set } from 'idb-keyval';
import { mimeTypeOf } from './fileTypes';
import { keysStartingWith } from './indexedDbKeys';

const store = createStore('ows-files', 'values');
const objectUrls = new Map<string, string>();

function forgetUrl(name: string): void {
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
}

async function readBlob(name: string): Promise<Blob | null> {
  const content = await get<string | Uint8Array<ArrayBuffer>>(name, store);
  return content === undefined ? null : new Blob([content], { type: mimeTypeOf(name) });
}

function remove(names: string[]): Promise<void> {
  names.forEach(forgetUrl);
  return delMany(names, store);
}

export function writeFile(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
  forgetUrl(name);
  return set(name, content, store);
}

export function removeTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function readTemporary(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

export async function importFile(name: string, uri: string): Promise<void> {
  await writeFile(name, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  removeTemporary(uri);
}

export async function readText(name: string): Promise<string | null> {
  return (await readBlob(name))?.text() ?? null;
}

export async function readBytes(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const blob = await readBlob(name);
  return blob && new Uint8Array(await blob.arrayBuffer());
}

export async function fileUri(name: string): Promise<string | null> {
  const blob = objectUrls.has(name) ? null : await readBlob(name);
  if (blob) objectUrls.set(name, URL.createObjectURL(blob));
  return objectUrls.get(name) ?? null;
}

export async function listFiles(folder: string): Promise<string[]> {
  const names = await keysStartingWith(`${folder}/`, store);
  return names.filter((name) => !name.includes('/', folder.length + 1));
}

export function removeFile(name: string): Promise<void> {
  return remove([name]);
}

export async function removeFolder(folder: string): Promise<void> {
  await remove(await keysStartingWith(`${folder}/`, store));
}

export function removeAllFiles(): Promise<void> {
  [...objectUrls.keys()].forEach(forgetUrl);
  return clear(store);
}
