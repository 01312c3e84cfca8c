import { getAttempt, listAttempts, listRaceDeletions, listRuns } from '@ows/core/contract/api/races';
import { t } from 'i18next';
import { api } from '@/api/client';
import type { OutboxJob } from '@/api/outbox';
import { ownerUserId } from '@/data/owner';
import { attempts, removeAttempt, runs, writeTrack, type SavedAttempt, type SavedRun } from '@/data/races';
import { uploadAttempt, uploadRun } from './raceUploads';
import { attemptBackup, attemptDeletion, runDeletion, runUpload } from './raceJobs';

/** What exists on this device alone. */
export async function listUploadable(): Promise<{ runs: SavedRun[]; attempts: SavedAttempt[] }> {
  return {
    runs: (await runs.list()).records.filter((run) => run.mine && !run.uploaded),
    attempts: (await attempts.list()).records.filter((attempt) => !attempt.uploaded),
  };
}

export async function uploadRuns(ids: readonly string[]): Promise<void> {
  for (const run of (await runs.getMany(ids)).records) if (!run.uploaded) await uploadRun(run);
}

/** As private copies: nothing is ranked until it is submitted. */
export async function uploadAttempts(ids: readonly string[]): Promise<void> {
  for (const { id, runTitle: title } of (await attempts.getMany(ids)).records) {
    await uploadAttempt(id, () => attemptBackup.enqueue({ id }, t('races:outbox.attempt', { title })));
  }
}

async function everyPage<Item>(
  fetchPage: (cursor?: string) => Promise<{ items: Item[]; next: string | null }>,
  cursor?: string,
): Promise<Item[]> {
  const { items, next } = await fetchPage(cursor);
  return next === null ? items : items.concat(await everyPage(fetchPage, next));
}

async function waitingIds(...jobs: Pick<OutboxJob<{ id: string }>, 'waiting'>[]): Promise<string[]> {
  const payloads = await Promise.all(jobs.map((job) => job.waiting()));
  return payloads.flat().map(({ id }) => id);
}

/** Brings the account's runs and attempts to this device. A change that waits in the outbox is the newer one. */
export async function restoreRaces(): Promise<void> {
  const owner = ownerUserId();
  // After a sign-out, a write would land among the guest's records.
  const hasLeft = (): boolean => ownerUserId() !== owner;
  // Read on both sides of the fetch: an item may be sent, or queued, while it is under way.
  const pending = (): Promise<string[]> => waitingIds(runUpload, runDeletion, attemptDeletion);
  const pendingBefore = await pending();
  const ownRuns = await everyPage((cursor) => api(listRuns, { query: { by: 'me', limit: 100, cursor } }));
  const ownAttempts = await everyPage((cursor) => api(listAttempts, { query: { cursor } }));
  const deletions = await everyPage((cursor) => api(listRaceDeletions, { query: { cursor } }));
  const deleted = new Set(deletions.map(({ id }) => id));
  const skipped = new Set([...pendingBefore, ...(await pending()), ...deleted]);
  const { records } = await attempts.getMany(ownAttempts.map(({ id }) => id));
  const isMarkedUploaded = new Map(records.map(({ id, uploaded }) => [id, uploaded]));

  for (const id of await runs.ids()) if (deleted.has(id)) await runs.remove(id);
  for (const id of await attempts.ids()) if (deleted.has(id)) await removeAttempt(id);

  for (const run of ownRuns.filter(({ id }) => !skipped.has(id))) {
    // A guest may have opened its link here.
    await runs.claim(run.id);
    if (hasLeft()) return;
    await runs.put({ ...run, mine: true, uploaded: true });
  }
  for (const { id } of ownAttempts.filter(({ id }) => !skipped.has(id))) {
    if (hasLeft()) return;
    // An upload can arrive although its reply was lost, and deleting the result must then reach the server.
    if (isMarkedUploaded.get(id) === false)
      await attempts.update(id, (saved) => ({ ...saved, uploaded: true }));
    if (isMarkedUploaded.has(id)) continue;
    const { track, ...attempt } = await api(getAttempt, { params: { id } });
    await writeTrack(id, track);
    if (hasLeft()) return removeAttempt(id);
    await attempts.put({ ...attempt, uploaded: true, refusal: null });
  }
}
