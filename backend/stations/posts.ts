import type { listPhotos, reportPhoto } from '@ows/core/contract/api/photos';
import { REPORTS_TO_REMOVE } from '@ows/core/contract/api/stations';
import { idSchema, instantSchema } from '@ows/core/contract/fields';
import { and, eq, inArray, notExists, or, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../db/database';
import { readCursor, toPage } from '../http/cursor';
import type { Call } from '../http/handler';
import { notFound } from '../http/refusal';
import { photoReports, photos } from '../photos/tables';
import type { Context } from '../services';
import { noteInHistory } from './changes';
import { spendAllowance } from './contributors';
import { stations, tipReports, tips } from './tables';

export const PHOTOS = { name: 'photo', posts: photos, reports: photoReports } as const;
export const TIPS = { name: 'tip', posts: tips, reports: tipReports } as const;

/** What athletes post at a station. Both kinds are listed, reported, hidden and restored by the same rules. */
export const POST_KINDS = [PHOTOS, TIPS] as const;
export type PostKind = (typeof POST_KINDS)[number];

const cursorKey = z.tuple([instantSchema, idSchema]);

/** `select` orders newest first. */
export async function pageOfPosts<Post extends { id: string; createdAt: string }>(
  { db, userId, params, query }: Call<typeof listPhotos>,
  { posts, reports }: PostKind,
  select: (db: Db, where: SQL | undefined, limit: number) => Promise<Post[]>,
): Promise<{ items: Post[]; next: string | null }> {
  const after = query.cursor ? readCursor(cursorKey, query.cursor) : null;
  const myReport = and(eq(reports.postId, posts.id), eq(reports.userId, userId));
  // A withdrawn station may be somebody's garden, and its id stays listed.
  const removed = and(eq(stations.id, params.id), eq(stations.status, 'removed'));
  const shown = and(
    eq(posts.stationId, params.id),
    eq(posts.hidden, false),
    or(eq(posts.userId, userId), notExists(db.select().from(stations).where(removed))),
    notExists(db.select().from(reports).where(myReport)),
    after ? sql`(${posts.createdAt}, ${posts.id}) < (${after[0]}, ${after[1]})` : undefined,
  );
  return toPage(await select(db, shown, query.limit + 1), query.limit, ({ createdAt, id }) => [
    createdAt,
    id,
  ]);
}

/** The pack counts and previews a station's photos, and is written anew when a station's time moves on. */
export async function touchStationsOf(
  { db, now }: Context,
  kind: PostKind,
  which: SQL | undefined,
): Promise<void> {
  if (kind !== PHOTOS) return;
  await db
    .update(stations)
    .set({ updatedAt: sql`greatest(${stations.updatedAt}, ${now}::timestamptz)` })
    .where(inArray(stations.id, db.select({ id: photos.stationId }).from(photos).where(which)));
}

/** Resolves to the number of posts that it changed. */
export async function setHidden(
  context: Context,
  kind: PostKind,
  which: SQL | undefined,
  hidden: boolean,
): Promise<number> {
  const changing = and(which, eq(kind.posts.hidden, !hidden));
  await touchStationsOf(context, kind, changing);
  return (await context.db.update(kind.posts).set({ hidden }).where(changing).returning()).length;
}

/** Shows posts again and dismisses their reports. */
export async function restorePosts(context: Context, kind: PostKind, ids: string[]): Promise<number> {
  await context.db.update(kind.reports).set({ dismissed: true }).where(inArray(kind.reports.postId, ids));
  return setHidden(context, kind, inArray(kind.posts.id, ids), false);
}

export function reportPost(call: Call<typeof reportPhoto>, kind: PostKind): Promise<void> {
  const { name, posts, reports } = kind;
  const { userId, now, params } = call;
  return call.db.transaction(async (db) => {
    const locked = { ...call, db };
    const thisPost = eq(posts.id, params.id);
    const [post] = await db
      .select({ stationId: posts.stationId })
      .from(posts)
      .where(thisPost)
      .for('no key update');
    if (!post) throw notFound(name);
    const added = await db
      .insert(reports)
      .values({ postId: params.id, userId, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return;
    await spendAllowance(locked, 'postReports');
    const counting = await db
      .select({ userId: reports.userId })
      .from(reports)
      .where(and(eq(reports.postId, params.id), eq(reports.dismissed, false)));
    if (counting.length < REPORTS_TO_REMOVE || (await setHidden(locked, kind, thisPost, true)) === 0) return;
    const by = counting.map((report) => report.userId);
    await noteInHistory(locked, post.stationId, { kind: `${name}Hidden`, by, subjectId: params.id });
  });
}
