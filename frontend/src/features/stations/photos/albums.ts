import { photoFile } from '@ows/core/contract/api/photos';
import { idSchema, instantSchema } from '@ows/core/contract/fields';
import { stationPhotoSchema, type StationPhoto } from '@ows/core/contract/station';
import * as z from 'zod';
import { apiUrl } from '@/api/address';
import { useSession } from '@/api/session';
import { Collection } from '@/data/collection';
import { fileUri, listFiles, removeFile, removeFolder, writeFile } from '@/platform/files';

export const MAX_ALBUMS = 20;

/** The photos of the stations that were looked at last, under each station's id, for use offline. */
export const albums = new Collection({
  name: 'station-albums',
  scope: 'device',
  schema: z.object({ id: idSchema, photos: z.array(stationPhotoSchema), seenAt: instantSchema }),
});

const folderOf = (stationId: string): string => `station-photos/${stationId}`;

export function fileOf({ stationId, id }: Pick<StationPhoto, 'stationId' | 'id'>): string {
  return `${folderOf(stationId)}/${id}.jpg`;
}

async function dropAlbum(stationId: string): Promise<void> {
  await removeFolder(folderOf(stationId));
  await albums.remove(stationId);
}

async function dropAlbums(): Promise<void> {
  for (const id of await albums.ids()) await dropAlbum(id);
}

/** A signed-out device cannot learn that a photo was deleted, so it keeps none. */
export function dropAlbumsWhileSignedOut(): void {
  const dropIfSignedOut = ({ token }: { token: string | null }): void => {
    if (token === null) dropAlbums().catch(() => undefined);
  };
  dropIfSignedOut(useSession.getState());
  useSession.subscribe(dropIfSignedOut);
}

/** Replaces a station's album. The files of photos that have gone, and of the oldest albums, go too. */
export async function changeAlbum(
  stationId: string,
  change: (photos: StationPhoto[]) => StationPhoto[],
): Promise<void> {
  const photos = change((await albums.get(stationId))?.photos ?? []);
  if (photos.length === 0) return dropAlbum(stationId);
  await albums.put({ id: stationId, photos, seenAt: new Date().toISOString() });

  const kept = new Set(photos.map(fileOf));
  for (const name of await listFiles(folderOf(stationId))) if (!kept.has(name)) await removeFile(name);
  const newestFirst = (await albums.list()).records.sort((a, b) => b.seenAt.localeCompare(a.seenAt));
  for (const { id } of newestFirst.slice(MAX_ALBUMS)) await dropAlbum(id);
}

/** Pictures are only ever shown from the device, so looking at one offline makes no request. */
export async function photoUri(photo: StationPhoto, download: AbortSignal | null): Promise<string | null> {
  const stored = await fileUri(fileOf(photo));
  if (stored || !download) return stored;
  const response = await fetch(apiUrl(photoFile, { params: { id: photo.id } }), {
    signal: download,
    cache: 'no-store',
  });
  if (!response.ok) return null;
  await writeFile(fileOf(photo), new Uint8Array(await response.arrayBuffer()));
  return fileUri(fileOf(photo));
}
