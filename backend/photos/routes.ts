import { randomUUID } from 'node:crypto';
import { urlOf } from '@ows/core/contract/api/endpoint';
import {
  deletePhoto,
  listPhotos,
  PHOTO_LIMITS,
  photoFile,
  reportPhoto,
  uploadPhoto,
} from '@ows/core/contract/api/photos';
import type { StationPhoto } from '@ows/core/contract/station';
import { desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { FastifyError, FastifyRequest } from 'fastify';
import { users } from '../accounts/tables';
import { publicLink } from '../config';
import type { Db } from '../db/database';
import { type Call, handle } from '../http/handler';
import { forbidden, idTaken, invalid, notFound, tooLarge } from '../http/refusal';
import type { Resource } from '../resource';
import { MINUTE_MS } from '../services';
import { findStation, refuseRemoved } from '../stations/changes';
import { spendAllowance } from '../stations/contributors';
import { pageOfPosts, PHOTOS, reportPost, touchStationsOf } from '../stations/posts';
import { emptyTrash, keepFile, moveToTrash, readMedia, removeTrashed, writeProvisionally } from './media';
import { reencode } from './reencode';
import { photoReports, photos } from './tables';

const folderOf = (userId: string): string => `photos/${userId}`;

function selectPhotos(db: Db, where: SQL | undefined, limit: number): Promise<StationPhoto[]> {
  return db
    .select({ ...getTableColumns(photos), authorName: users.displayName })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.userId))
    .where(where)
    .orderBy(desc(photos.createdAt), desc(photos.id))
    .limit(limit);
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 0 } });
    if (part) return await part.toBuffer();
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(PHOTO_LIMITS.bytes);
  }
  throw invalid('Send the photo as the only part of a multipart form.');
}

/** The photo that an earlier try of this call stored, if one did. */
async function findUploaded({
  db,
  userId,
  params,
  query,
}: Call<typeof uploadPhoto>): Promise<StationPhoto | undefined> {
  const [photo] = await selectPhotos(db, eq(photos.id, query.photoId), 1);
  if (photo && (photo.userId !== userId || photo.stationId !== params.id)) throw idTaken();
  return photo;
}

async function addPhoto(call: Call<typeof uploadPhoto>): Promise<StationPhoto> {
  const { db, now, userId, params, query } = call;
  const upload = await readUpload(call.request);
  const earlier = await findUploaded(call);
  if (earlier) return earlier;
  refuseRemoved(await findStation(db, params.id));

  const { bytes, width, height } = await reencode(upload);
  await db.transaction((tx) => spendAllowance({ ...call, db: tx }, 'photos'));
  // A name of its own, so that two tries of one upload never write the same file.
  const storagePath = `${folderOf(userId)}/${randomUUID()}.jpg`;
  await writeProvisionally(call, storagePath, bytes);
  await db.transaction(async (tx) => {
    const added = await tx
      .insert(photos)
      .values({ id: query.photoId, stationId: params.id, userId, storagePath, width, height, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return;
    await touchStationsOf({ ...call, db: tx }, PHOTOS, eq(photos.id, query.photoId));
    await keepFile(tx, storagePath);
  });
  const photo = await findUploaded(call);
  if (photo?.storagePath !== storagePath) await removeTrashed(call, storagePath);
  if (!photo) throw notFound('photo');
  return photo;
}

export const photosResource: Resource = {
  handlers: [
    handle(uploadPhoto, addPhoto),

    handle(listPhotos, (call) => pageOfPosts(call, PHOTOS, selectPhotos)),

    handle(photoFile, async (call) => {
      const [photo] = await call.db.select().from(photos).where(eq(photos.id, call.params.id));
      if (!photo || photo.hidden) throw notFound('photo');
      return readMedia(call, photo.storagePath);
    }),

    handle(deletePhoto, async (call) => {
      const thisPhoto = eq(photos.id, call.params.id);
      const [photo] = await call.db.select().from(photos).where(thisPhoto);
      if (!photo) return;
      if (photo.userId !== call.userId) throw forbidden('Only its author can delete a photo.');
      await call.db.transaction(async (db) => {
        await touchStationsOf({ ...call, db }, PHOTOS, thisPhoto);
        await db.delete(photos).where(thisPhoto);
        await moveToTrash({ ...call, db }, photo.storagePath);
      });
      await removeTrashed(call, photo.storagePath);
    }),

    handle(reportPhoto, (call) => reportPost(call, PHOTOS)),
  ],

  jobs: [{ name: 'empty-media-trash', everyMs: 10 * MINUTE_MS, run: emptyTrash }],

  exportFor: async ({ db, config }, userId) => ({
    photos: (await db.select().from(photos).where(eq(photos.userId, userId))).map((photo) => ({
      ...photo,
      url: publicLink(config, urlOf(photoFile, { params: photo })),
    })),
    photoReports: (await db.select().from(photoReports).where(eq(photoReports.userId, userId))).map(
      ({ postId, ...report }) => ({ photoId: postId, ...report }),
    ),
  }),

  async beforeErase(context, userId) {
    await touchStationsOf(context, PHOTOS, eq(photos.userId, userId));
    await moveToTrash(context, folderOf(userId));
  },
  afterErase: (context, userId) => removeTrashed(context, folderOf(userId)),
};
