import { startOutbox } from '@/api/outboxSender';
import { loadSession, useSession } from '@/api/session';
import { reportSave } from '@/components/ui/toast';
import { useCameraOpen } from '@/data/cameraOpen';
import { useConnection } from '@/data/connection';
import { ownerUserId } from '@/data/owner';
import { workouts } from '@/data/workouts';
import { followChange } from '@/sync/workoutBackup';

function catchUpIfPossible(): void {
  if (!useSession.getState().token || !useConnection.getState().online || useCameraOpen.getState()) return;
  import('@/sync/catchUp').then(({ catchUp }) => catchUp()).catch(() => undefined);
}

export default async function start(loadOutboxJobs: () => Promise<unknown>): Promise<void> {
  await loadSession();
  startOutbox(loadOutboxJobs);
  workouts.subscribe((change) => {
    if (change && ownerUserId()) void reportSave(followChange(change.id, change.record));
  });
  useSession.subscribe((now, before) => now.token !== before.token && catchUpIfPossible());
  useConnection.subscribe((now, before) => now.online !== before.online && catchUpIfPossible());
  catchUpIfPossible();
}
