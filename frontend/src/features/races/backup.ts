import { getAttempt, listAttempts, listRuns } from '@ows/core/contract/api/races';
import { t } from 'i18next';
import { api } from '@/api/client';
import type { OutboxJob } from '@/api/outbox';
import { attempts, runs, writeTrack, type SavedAttempt, type SavedRun } from '@/data/races';
import { prepareUpload, uploadRun } from './actions';
import { attemptBackup, attemptDeletion, runDeletion, runUpload } from './jobs';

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
  for (const attempt of (await attempts.getMany(ids)).records) {
    await prepareUpload(attempt);
    await attemptBackup.enqueue({ id: attempt.id }, t('races:outbox.attempt', { title: attempt.runTitle }));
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
  // Read on both sides of the fetch: an item may be sent, or queued, while it is under way.
  const pending = (): Promise<string[]> => waitingIds(runUpload, runDeletion, attemptDeletion);
  const pendingBefore = await pending();
  const ownRuns = await everyPage((cursor) => api(listRuns, { query: { by: 'me', limit: 100, cursor } }));
  const ownAttempts = await everyPage((cursor) => api(listAttempts, { query: { cursor } }));
  const skipped = new Set([...pendingBefore, ...(await pending()), ...(await attempts.ids())]);

  for (const run of ownRuns) if (!skipped.has(run.id)) await runs.put({ ...run, mine: true, uploaded: true });
  for (const { id } of ownAttempts) {
    if (skipped.has(id)) continue;
    const { track, ...attempt } = await api(getAttempt, { params: { id } });
    await writeTrack(id, track);
    await attempts.put({ ...attempt, uploaded: true, refusal: null });
  }
}
