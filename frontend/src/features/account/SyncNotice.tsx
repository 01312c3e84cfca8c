import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { requestSync } from '@/sync/start';
import { useSyncStatus } from '@/sync/status';

/** Nothing, unless the last sync failed. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const { phase, failure, isComplete } = useSyncStatus();
  if (failure === null) return null;
  return (
    <Notice
      testID="sync-failed"
      kind="fault"
      message={t(isComplete ? 'sync.failed' : 'sync.notLoaded', { reason: failure })}
    >
      <Button
        testID="sync-retry"
        kind="secondary"
        label={t('common:retry')}
        busy={phase === 'running'}
        onPress={requestSync}
      />
    </Notice>
  );
}
