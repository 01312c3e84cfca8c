import { submitAttempt } from '@ows/core/contract/api/races';
import { idSchema } from '@ows/core/contract/fields';
import type { RaceAttempt } from '@ows/core/contract/race';
import { t } from 'i18next';
import * as z from 'zod';
import { api } from '@/api/client';
import { ApiError } from '@/api/failure';
import { defineOutboxJob } from '@/api/outbox';
import { attempts, isDamagedTrack, loadAttempt, runs } from '@/data/races';
import { syncNow } from './catchUp';
import { refreshRunLists } from './runLists';

/** Null when it has been deleted since. A damaged track is refused for good, or it would block the lane. */
async function attemptBody(id: string): Promise<Omit<RaceAttempt, 'photos' | 'reelPath'> | null> {
  const attempt = await loadAttempt(id).catch((error: unknown) => {
    throw isDamagedTrack(error)
      ? new ApiError('refused', { message: t('races:result.trackDamaged') })
      : error;
  });
  if (!attempt) return null;
  const { photos, reelPath, ...body } = attempt;
  return body;
}

export const submission = defineOutboxJob({
  kind: 'submission',
  lane: 'races',
  payload: z.object({ id: idSchema, runId: idSchema }),
  async send({ id, runId }) {
    const body = await attemptBody(id);
    if (!body) return;
    // The athlete's own run must be there first. A refusal of the sync is none of the result.
    if ((await runs.get(runId))?.mine) {
      await syncNow().catch((error: unknown) => {
        throw error instanceof ApiError && !error.retry ? new ApiError('server') : error;
      });
    }
    await api(submitAttempt, { params: { id }, body });
    await attempts.update(id, (saved) => ({ ...saved, submitted: true, refusal: null }));
    await runs.update(runId, (run) => ({ ...run, locked: true }));
    refreshRunLists();
  },
  onRejected: ({ id }, refusal) =>
    attempts.update(id, (saved) => ({ ...saved, refusal: refusal?.message ?? null })),
});
