import { isEmptyPatch, patchBetween } from '@ows/core/stations/changes';
import { type HistoryKind, withoutUndone } from '@ows/core/stations/history';
import {
  and,
  arrayOverlaps,
  type Column,
  desc,
  eq,
  gte,
  inArray,
  isNull,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Db } from '../db/database';
import type { Context } from '../services';
import { lockStation, patchStation } from './changes';
import { POST_KINDS, restorePosts, setHidden } from './posts';
import { contributors, editRejections, stationEdits, stationHistory, stationReports } from './tables';

/** Whose doings, and from when. With both, only what meets both. */
export interface Scope {
  readonly aliases?: string[];
  readonly since?: string;
}

export interface Undone {
  stationsChanged: number;
  postsHidden: number;
  postsShownAgain: number;
  proposalsClosed: number;
  reportsDropped: number;
}

export function entriesIn({ aliases, since }: Scope): SQL | undefined {
  return and(
    aliases && arrayOverlaps(stationHistory.aliases, aliases),
    since === undefined ? undefined : gte(stationHistory.at, since),
  );
}

function rowsIn(db: Db, { aliases, since }: Scope, author: Column, createdAt: Column): SQL | undefined {
  const accounts = db.select({ id: contributors.userId }).from(contributors);
  return and(
    aliases && inArray(author, accounts.where(inArray(contributors.alias, aliases))),
    since === undefined ? undefined : gte(createdAt, since),
  );
}

async function revertStation(context: Context, id: string): Promise<boolean> {
  const station = await lockStation(context.db, id);
  const entries = await context.db
    .select()
    .from(stationHistory)
    .where(eq(stationHistory.stationId, id))
    .orderBy(desc(stationHistory.id));
  const patch = patchBetween(station, withoutUndone(station, entries));
  if (isEmptyPatch(patch)) return false;
  await patchStation(context, station, patch, { kind: 'undone', by: [] });
  return true;
}

/**
 * Takes back what athletes did in a scope. What the operator did stays, and so does an author's withdrawal,
 * which may be of their home. Call it in a transaction.
 */
export async function undo(context: Context, scope: Scope): Promise<Undone> {
  const { db, now } = context;
  const entries = await db
    .update(stationHistory)
    .set({ undoneAt: now })
    .where(
      and(
        entriesIn(scope),
        isNull(stationHistory.undoneAt),
        sql`cardinality(${stationHistory.aliases}) > 0`,
        ne(stationHistory.kind, 'withdrawn'),
      ),
    )
    .returning();
  const subjectsOf = (...kinds: HistoryKind[]): string[] =>
    entries.flatMap(({ kind, subjectId }) => (subjectId && kinds.includes(kind) ? subjectId : []));
  const undone = {
    stationsChanged: 0,
    postsHidden: 0,
    postsShownAgain: 0,
    proposalsClosed: 0,
    reportsDropped: 0,
  };

  for (const id of new Set(entries.map(({ stationId }) => stationId))) {
    if (await revertStation(context, id)) undone.stationsChanged++;
  }

  // An honest proposal that a vandal answered waits again, and the vandal's own are closed.
  await db
    .update(stationEdits)
    .set({ state: 'open' })
    .where(
      and(
        inArray(stationEdits.id, subjectsOf('edited', 'editRejected')),
        inArray(stationEdits.state, ['applied', 'rejected']),
      ),
    );
  await db.delete(editRejections).where(rowsIn(db, scope, editRejections.userId, editRejections.createdAt));
  const closed = await db
    .update(stationEdits)
    .set({ state: 'withdrawn' })
    .where(
      and(eq(stationEdits.state, 'open'), rowsIn(db, scope, stationEdits.proposedBy, stationEdits.createdAt)),
    )
    .returning();
  undone.proposalsClosed = closed.length;

  for (const kind of POST_KINDS) {
    const { name, posts } = kind;
    undone.postsShownAgain += await restorePosts(context, kind, subjectsOf(`${name}Hidden`));
    undone.postsHidden += await setHidden(
      context,
      kind,
      rowsIn(db, scope, posts.userId, posts.createdAt),
      true,
    );
  }
  for (const reports of [stationReports, ...POST_KINDS.map((kind) => kind.reports)]) {
    const counting = and(eq(reports.dismissed, false), rowsIn(db, scope, reports.userId, reports.createdAt));
    undone.reportsDropped += (await db.delete(reports).where(counting).returning()).length;
  }
  return undone;
}
