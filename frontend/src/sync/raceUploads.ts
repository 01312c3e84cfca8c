import type { Run, RunDraft } from '@ows/core/contract/race';
import { buildRun } from '@ows/core/races/course';
import { t } from 'i18next';
import { newId } from '@/data/ids';
import { ownerUserId } from '@/data/owner';
import { attempts, removeAttempt, runs, type SavedAttempt, type SavedRun } from '@/data/races';
import { attemptDeletion, runDeletion, runUpload, submission } from './raceJobs';

// A record is marked as uploaded only after it is queued: a full disk or a kill then leaves it on offer.

/** Makes a run the signed-in athlete's and queues it for the server. */
export async function uploadRun({ id, title }: Run): Promise<void> {
  const isFirst = !(await runs.get(id))?.uploaded;
  await runs.claim(id);
  await runUpload.enqueue({ id, isFirst }, t('races:outbox.run', { title }));
  await runs.update(id, (run) => ({ ...run, ownerId: ownerUserId(), uploaded: true }));
}

/** Makes an attempt the signed-in athlete's, once `enqueue` has put it in the outbox. */
export async function uploadAttempt(id: string, enqueue: () => Promise<void>): Promise<void> {
  await attempts.claim(id);
  await enqueue();
  await attempts.update(id, (attempt) => ({ ...attempt, userId: ownerUserId(), uploaded: true }));
}

/** A private run stays on the device unless the athlete has already uploaded it. */
export async function saveDraft(draft: RunDraft, edited: SavedRun | null): Promise<Run> {
  const identity = edited ?? { id: newId(), ownerId: ownerUserId(), createdAt: new Date().toISOString() };
  const run = { ...buildRun(draft, identity), mine: true, uploaded: edited?.uploaded ?? false };
  await runs.put(run);
  if (run.visibility === 'shared' || run.uploaded) await uploadRun(run);
  return run;
}

export async function makeShared(run: Run): Promise<void> {
  await runs.update(run.id, (saved) => ({ ...saved, visibility: 'shared' }));
  await uploadRun(run);
}

/** Keeps a run from a link or the server, to race it offline. The athlete's own copy is never replaced. */
export async function keepRun(run: Run): Promise<void> {
  if ((await runs.get(run.id))?.mine) return;
  const mine = run.ownerId !== null && run.ownerId === ownerUserId();
  if (mine) await runs.claim(run.id);
  await runs.put({ ...run, mine, uploaded: true });
}

/** Results on it stay in the history. */
export async function removeRun({ id, title, mine, uploaded }: SavedRun): Promise<void> {
  if (mine && uploaded) await runDeletion.enqueue({ id }, t('races:outbox.runDeletion', { title }));
  await runs.remove(id);
}

/** A leaderboard needs its run, which goes first if only this device has it. */
export async function submitResult({ id, runId, runTitle: title, uploaded }: SavedAttempt): Promise<void> {
  const run = await runs.get(runId);
  if (run?.mine && !run.uploaded) await uploadRun(run);
  await uploadAttempt(id, () =>
    submission.enqueue({ id, runId, isFirst: !uploaded }, t('races:outbox.submission', { title })),
  );
}

export async function removeResult({ id, runTitle: title, uploaded }: SavedAttempt): Promise<void> {
  if (uploaded) await attemptDeletion.enqueue({ id }, t('races:outbox.attemptDeletion', { title }));
  await removeAttempt(id);
}
