import {
  backUpAttempt,
  deleteAttempt,
  deleteRun,
  getLeaderboard,
  getRun,
  listNearbyRuns,
  listRuns,
  listRunsAtStation,
  saveRun,
  submitAttempt,
} from '@ows/core/contract/api/races';
import { idSchema } from '@ows/core/contract/fields';
import type { RaceAttempt } from '@ows/core/contract/race';
import { t } from 'i18next';
import * as z from 'zod';
import { api } from '@/api/client';
import { ApiError } from '@/api/failure';
import { defineOutboxJob } from '@/api/outbox';
import { refresh } from '@/api/queries';
import { attempts, loadAttempt, runs } from '@/data/races';

/** The one refusal after which the server holds the attempt. */
const KEPT_UNVERIFIED = 422;

/** One lane, so that a run reaches the server before the attempts on it. */
const byId = { lane: 'races', payload: z.object({ id: idSchema }) };

const refreshRunLists = (): void =>
  void refresh(listRuns, listNearbyRuns, listRunsAtStation, getRun, getLeaderboard);

/** Null when it has been deleted since. A damaged track is refused for good, or it would block the lane. */
async function attemptBody(id: string): Promise<Omit<RaceAttempt, 'photos' | 'reelPath'> | null> {
  const attempt = await loadAttempt(id).catch((error: unknown) => {
    const isDamaged = error instanceof SyntaxError || error instanceof z.ZodError;
    throw isDamaged ? new ApiError('refused', { message: t('races:result.trackDamaged') }) : error;
  });
  if (!attempt) return null;
  const { photos, reelPath, ...body } = attempt;
  return body;
}

export const runUpload = defineOutboxJob({
  lane: byId.lane,
  payload: byId.payload.extend({ isFirst: z.boolean() }),
  kind: 'run',
  async send({ id }) {
    const run = await runs.get(id);
    if (!run) return;
    const { title, visibility, stops, createdAt } = run;
    const { locked } = await api(saveRun, { params: { id }, body: { title, visibility, stops, createdAt } });
    await runs.update(id, (saved) => ({ ...saved, locked }));
    refreshRunLists();
  },
  // The device goes back to what others see: the server's copy, or no shared run at all.
  async onRejected({ id, isFirst }) {
    try {
      const run = await api(getRun, { params: { id } });
      await runs.update(id, (saved) => ({ ...saved, ...run }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // Unreachable, the server may still hold an earlier copy. The next restore brings it.
      if (error.retry && !isFirst) return;
      await runs.update(id, (saved) => ({ ...saved, visibility: 'private', uploaded: false }));
    }
  },
});

export const runDeletion = defineOutboxJob({
  ...byId,
  kind: 'runDeletion',
  send: ({ id }) => api(deleteRun, { params: { id } }).then(refreshRunLists),
});

export const attemptBackup = defineOutboxJob({
  ...byId,
  kind: 'attempt',
  async send({ id }) {
    const body = await attemptBody(id);
    if (body) await api(backUpAttempt, { params: { id }, body });
  },
  onRejected: ({ id }) => attempts.update(id, (saved) => ({ ...saved, uploaded: false })),
});

export const submission = defineOutboxJob({
  lane: byId.lane,
  payload: byId.payload.extend({ runId: idSchema, isFirst: z.boolean().optional() }),
  kind: 'submission',
  async send({ id, runId }) {
    const body = await attemptBody(id);
    if (!body) return;
    await api(submitAttempt, { params: { id }, body });
    await attempts.update(id, (saved) => ({ ...saved, submitted: true, refusal: null }));
    await runs.update(runId, (run) => ({ ...run, locked: true }));
    refreshRunLists();
  },
  onRejected: ({ id, isFirst }, refusal) =>
    attempts.update(id, (saved) => ({
      ...saved,
      uploaded: !isFirst || refusal?.status === KEPT_UNVERIFIED,
      refusal: refusal?.message ?? null,
    })),
});

export const attemptDeletion = defineOutboxJob({
  ...byId,
  kind: 'attemptDeletion',
  send: ({ id }) => api(deleteAttempt, { params: { id } }).then(refreshRunLists),
});
