import { t } from 'i18next';
import { useSession } from '@/api/session';
import { useCameraOpen } from '@/data/cameraOpen';
import { useConnection } from '@/data/connection';
import { ownerUserId, useOwner } from '@/data/owner';
import { watchReturnToForeground } from '@/platform/foreground';
import { followPreferences } from './preferences';
import { AT_REST, useSyncStatus } from './status';

let isOwed = false;

/** Loads the rest of sync when an account first needs it. On the web that is a request, so it waits for the camera. */
export function requestSync(): void {
  if (!ownerUserId()) return;
  isOwed = useCameraOpen.getState();
  if (isOwed) return;
  import('./catchUp').then(
    ({ catchUpWithProfile }) => catchUpWithProfile(),
    () => useSyncStatus.setState({ phase: 'failed', failure: t('account:failure.offline') }),
  );
}

/** Until its ledger has been read, an account's history may still be on its way. */
function resetStatus(): void {
  useSyncStatus.setState(ownerUserId() ? { ...AT_REST, phase: 'running', isComplete: false } : AT_REST);
}

export function startSync(): void {
  followPreferences();
  useOwner.subscribe((now, before) => {
    if (now.owner === before.owner) return;
    resetStatus();
    requestSync();
  });
  useSession.subscribe((now, before) => now.token !== before.token && now.token && requestSync());
  useConnection.subscribe((now, before) => now.online && !before.online && requestSync());
  useCameraOpen.subscribe(() => isOwed && requestSync());
  watchReturnToForeground(requestSync);
  resetStatus();
  requestSync();
}
