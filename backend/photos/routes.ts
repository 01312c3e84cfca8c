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
import { REPORTS_TO_REMOVE } from '@ows/core/contract/api/stations';
import { idSchema, instantSchema } from '@ows/core/contract/fields';
import type { StationPhoto } from '@ows/core/contract/station';
import { and, desc, eq, getTableColumns, notExists, type SQL, sql } from 'drizzle-orm';
import type { FastifyError, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { users } from '../accounts/tables';
import { publicLink } from '../config';
import type { Db } from '../db/database';
import { readCursor, toPage } from '../http/cursor';
import { type Call, handle } from '../http/handler';
import { forbidden, idTaken, invalid, notFound, tooLarge } from '../http/refusal';
import type { Resource } from '../resource';
import { MINUTE_MS } from '../services';
import { findStation, refuseRemoved } from '../stations/changes';
import { emptyTrash, keepFile, moveToTrash, readMedia, removeTrashed, writeProvisionally } from './media';
import { reencode } from './reencode';
import { photoReports, photos } from './tables';

const cursorKey = z.tuple([instantSchema, idSchema]);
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
  // A name of its own, so that two tries of one upload never write the same file.
  const storagePath = `${folderOf(userId)}/${randomUUID()}.jpg`;
  await writeProvisionally(call, storagePath, bytes);
  await db.transaction(async (tx) => {
    const added = await tx
      .insert(photos)
      .values({ id: query.photoId, stationId: params.id, userId, storagePath, width, height, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (added.length > 0) await keepFile(tx, storagePath);
  });
  const photo = await findUploaded(call);
  if (photo?.storagePath !== storagePath) await removeTrashed(call, storagePath);
  if (!photo) throw notFound('photo');
  return photo;
}

export const photosResource: Resource = {
  handlers: [
    handle(uploadPhoto, addPhoto),

    handle(listPhotos, async ({ db, userId, params, query }) => {
      const after = query.cursor ? readCursor(cursorKey, query.cursor) : null;
      const myReport = and(eq(photoReports.photoId, photos.id), eq(photoReports.userId, userId));
      const shown = and(
        eq(photos.stationId, params.id),
        eq(photos.hidden, false),
        notExists(db.select().from(photoReports).where(myReport)),
        after ? sql`(${photos.createdAt}, ${photos.id}) < (${after[0]}, ${after[1]})` : undefined,
      );
      return toPage(await selectPhotos(db, shown, query.limit + 1), query.limit, ({ createdAt, id }) => [
        createdAt,
        id,
      ]);
    }),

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
        await db.delete(photos).where(thisPhoto);
        await moveToTrash({ ...call, db }, photo.storagePath);
      });
      await removeTrashed(call, photo.storagePath);
    }),

    handle(reportPhoto, ({ db, now, userId, params }) =>
      db.transaction(async (tx) => {
        const thisPhoto = eq(photos.id, params.id);
        const [photo] = await tx.select().from(photos).where(thisPhoto).for('no key update');
        if (!photo) throw notFound('photo');
        await tx
          .insert(photoReports)
          .values({ photoId: photo.id, userId, createdAt: now })
          .onConflictDoNothing();
        if ((await tx.$count(photoReports, eq(photoReports.photoId, photo.id))) >= REPORTS_TO_REMOVE) {
          await tx.update(photos).set({ hidden: true }).where(thisPhoto);
        }
      }),
    ),
  ],

  jobs: [{ name: 'empty-media-trash', everyMs: 10 * MINUTE_MS, run: emptyTrash }],

  exportFor: async ({ db, config }, userId) => ({
    photos: (await db.select().from(photos).where(eq(photos.userId, userId))).map((photo) => ({
      ...photo,
      url: publicLink(config, urlOf(photoFile, { params: photo })),
    })),
    photoReports: await db.select().from(photoReports).where(eq(photoReports.userId, userId)),
  }),

  beforeErase: (context, userId) => moveToTrash(context, folderOf(userId)),
  afterErase: (context, userId) => removeTrashed(context, folderOf(userId)),
};
