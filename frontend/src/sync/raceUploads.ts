import type { Run, RunDraft } from '@ows/core/contract/race';
import { buildRun } from '@ows/core/races/course';
import { t } from 'i18next';
import { newId } from '@/data/ids';
import { ownerUserId } from '@/data/owner';
import { runs, type SavedAttempt, type SavedRun } from '@/data/races';
import { upload } from './choice';
import { submission } from './raceJobs';

async function uploadRun({ id }: Run): Promise<void> {
  await upload([{ kind: 'runs', id }]);
  await runs.update(id, (run) => ({ ...run, ownerId: ownerUserId(), uploaded: true }));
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

/** A leaderboard needs its run, which goes first if only this device has it. */
export async function submitResult({ id, runId, runTitle: title }: SavedAttempt): Promise<void> {
  const run = await runs.get(runId);
  if (run?.mine && !run.uploaded) await uploadRun(run);
  await upload([{ kind: 'attempts', id }]);
  await submission.enqueue({ id, runId }, t('races:outbox.submission', { title }));
}
