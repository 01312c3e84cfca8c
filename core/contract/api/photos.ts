import * as z from 'zod';
import { stationPhotoSchema } from '../station';
import { endpoint, idParams, pageLimit, pageOf } from './endpoint';

export const PHOTO_LIMITS = { bytes: 8 * 1024 * 1024, pixels: 50_000_000, longEdge: 1600 } as const;

export const listPhotos = endpoint({
  method: 'GET',
  path: '/stations/:id/photos',
  summary: "A station's photos, newest first, without those that the caller reported",
  access: 'athlete',
  params: idParams,
  query: z.object({ limit: pageLimit(20, 50), cursor: z.string().max(120).optional() }),
  reply: pageOf(stationPhotoSchema),
});

export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/stations/:id/photos',
  summary: 'Add a JPEG or PNG photo',
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
  query: z.object({ photoId: idParams.shape.id }),
  upload: true,
  maxBodyBytes: PHOTO_LIMITS.bytes,
  reply: stationPhotoSchema,
});

/** Public, because an image view sends no token. Only athletes are told a photo's id. */
export const photoFile = endpoint({
  method: 'GET',
  path: '/photos/:id/file',
  summary: "A photo's JPEG",
  access: 'public',
  params: idParams,
  download: 'image/jpeg',
});

export const deletePhoto = endpoint({
  method: 'DELETE',
  path: '/photos/:id',
  summary: "Delete one's own photo",
  access: 'athlete',
  params: idParams,
});

export const reportPhoto = endpoint({
  method: 'POST',
  path: '/photos/:id/report',
  summary: 'Report a photo. Each athlete counts once',
  access: 'athlete',
  rate: 'contribute',
  params: idParams,
});
