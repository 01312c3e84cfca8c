import { addTip, deleteTip, listTips, reportTip, type Tip } from '@ows/core/contract/api/tips';
import { desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { handle, type Handler } from '../http/handler';
import { forbidden, idTaken } from '../http/refusal';
import { changeStation, refuseRemoved } from './changes';
import { spendAllowance } from './contributors';
import { pageOfPosts, reportPost, TIPS } from './posts';
import { tips } from './tables';

function selectTips(db: Db, where: SQL | undefined, limit: number): Promise<Tip[]> {
  return db
    .select({ ...getTableColumns(tips), authorName: users.displayName })
    .from(tips)
    .innerJoin(users, eq(users.id, tips.userId))
    .where(where)
    .orderBy(desc(tips.createdAt), desc(tips.id))
    .limit(limit);
}

export const tipHandlers: readonly Handler[] = [
  handle(listTips, (call) => pageOfPosts(call, TIPS, selectTips)),

  handle(addTip, (call) =>
    changeStation(call, call.params.id, async (locked, station) => {
      const { db, userId, now, body } = locked;
      const thisTip = eq(tips.id, body.id);
      const [earlier] = await selectTips(db, thisTip, 1);
      if (earlier && (earlier.userId !== userId || earlier.stationId !== station.id)) throw idTaken();
      if (earlier?.text === body.text) return earlier;
      refuseRemoved(station);
      await spendAllowance(locked, 'tips');
      await db
        .insert(tips)
        .values({ ...body, stationId: station.id, userId, createdAt: now })
        .onConflictDoUpdate({
          target: tips.id,
          set: { text: body.text, createdAt: now },
          where: eq(tips.userId, userId),
        });
      return (await selectTips(db, thisTip, 1))[0]!;
    }),
  ),

  handle(deleteTip, async ({ db, userId, params }) => {
    const [tip] = await db.select().from(tips).where(eq(tips.id, params.id));
    if (tip && tip.userId !== userId) throw forbidden('Only its author can delete a tip.');
    await db.delete(tips).where(eq(tips.id, params.id));
  }),

  handle(reportTip, (call) => reportPost(call, TIPS)),
];
