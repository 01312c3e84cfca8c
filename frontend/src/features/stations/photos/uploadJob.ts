import { deletePhoto, listPhotos, uploadPhoto } from '@ows/core/contract/api/photos';
import { idSchema } from '@ows/core/contract/fields';
import type { Station } from '@ows/core/contract/station';
import { t } from 'i18next';
import * as z from 'zod';
import { api } from '@/api/client';
import { defineOutboxJob } from '@/api/outbox';
import { refresh } from '@/api/queries';
import { newId } from '@/data/ids';
import { importFile, readBytes, removeFile, writeFile } from '@/platform/files';
import { albums, changeAlbum, fileOf } from './albums';

export const uploadFileOf = (photoId: string): string => `photo-uploads/${photoId}.jpg`;

const photoDeletions = defineOutboxJob({
  kind: 'station-photo-deletion',
  lane: 'photos',
  payload: z.object({ photoId: idSchema }),
  async send({ photoId }) {
    await api(deletePhoto, { params: { id: photoId } });
    void refresh(listPhotos);
  },
});

export const photoUploads = defineOutboxJob({
  kind: 'station-photo',
  lane: 'photos',
  payload: z.object({ stationId: idSchema, photoId: idSchema }),
  async send({ stationId, photoId }, { onProgress }) {
    const file = uploadFileOf(photoId);
    // In the album already when the app was killed between sending it and clearing the outbox.
    const wasSent = (await albums.get(stationId))?.photos.some(({ id }) => id === photoId);
    if (!wasSent) {
      const photo = await api(
        uploadPhoto,
        { params: { id: stationId }, query: { photoId } },
        { file, onProgress },
      );
      const bytes = await readBytes(file);
      if (bytes) await writeFile(fileOf(photo), bytes);
      await changeAlbum(stationId, (photos) => [photo, ...photos.filter(({ id }) => id !== photoId)]);
    }
    await removeFile(file);
    void refresh(listPhotos);
  },
  async onRejected({ photoId }, refusal) {
    await removeFile(uploadFileOf(photoId));
    // The athlete deleted it, and a try whose reply was lost may have arrived.
    if (!refusal) await photoDeletions.enqueue({ photoId }, t('stations:photos.delete.label'));
  },
});

/** Resolves once the photo is safe on the device. It is sent when there is a connection. */
export async function queuePhoto(station: Station, uri: string): Promise<void> {
  const photoId = newId();
  await importFile(uploadFileOf(photoId), uri);
  await photoUploads.enqueue(
    { stationId: station.id, photoId },
    t('stations:photos.outboxLabel', { name: station.name }),
  );
}
