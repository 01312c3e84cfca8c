import { lookUpRuns, MAX_RUNS_LOOKED_UP } from '@ows/core/contract/api/races';
import { runSchema, type Run } from '@ows/core/contract/race';
import { api } from '@/api/client';
import { inBatches } from '@/data/collectionKeys';
import { ownerUserId } from '@/data/owner';
import { runs, type SavedRun } from '@/data/races';

/** The copies of other athletes' runs that this device keeps, to race them offline. */

export function isSameRun(one: Run, other: Run): boolean {
  return JSON.stringify(runSchema.parse(one)) === JSON.stringify(runSchema.parse(other));
}

/** The athlete's own copy changes only by their edits and by sync. Any other gives way to a newer one. */
export function givesWay(saved: SavedRun | null, asOfMs: number): boolean {
  return !saved || (!saved.mine && !saved.withdrawn && asOfMs > (saved.asOfMs ?? -1));
}

/** A link dated ahead, by a wrong clock, must not shut out later ones. */
export async function keepLinkedRun(run: Run, asOfMs: number): Promise<void> {
  if (givesWay(await runs.get(run.id), asOfMs))
    await runs.put({ ...run, mine: false, uploaded: true, asOfMs: Math.min(asOfMs, Date.now()) });
}

/** What the server has just said is the newest there is. */
export async function keepServersRun(run: Run): Promise<void> {
  const saved = await runs.get(run.id);
  if (saved && (saved.mine || (saved.uploaded && !saved.withdrawn && isSameRun(saved, run)))) return;
  const mine = run.ownerId === ownerUserId();
  if (mine) await runs.claim(run.id);
  await runs.put({ ...run, mine, uploaded: true, ...(!mine && { withdrawn: false, asOfMs: Date.now() }) });
}

export async function markWithdrawn(id: string): Promise<void> {
  const saved = await runs.get(id);
  if (!saved || saved.mine || saved.withdrawn) return;
  await runs.update(id, (run) => ({ ...run, ownerId: null, withdrawn: true }));
}

/** Brings every kept copy up to date with the server. */
export async function checkKeptRuns(): Promise<void> {
  const kept = (await runs.list()).records.filter(({ mine }) => !mine).map(({ id }) => id);
  for (const ids of inBatches(kept, MAX_RUNS_LOOKED_UP)) {
    const found = await api(lookUpRuns, { body: { ids } });
    for (const id of ids) {
      const run = found.find((each) => each.id === id);
      await (run ? keepServersRun(run) : markWithdrawn(id));
    }
  }
}
