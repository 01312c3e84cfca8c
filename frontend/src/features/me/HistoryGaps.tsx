import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Empty, Loading } from '@/components/ui/States';
import { countUnreadable } from '@/data/history/queries';
import { useHistory } from '@/data/history/useHistory';
import { SyncNotice } from '@/features/account/SyncNotice';
import { useSyncStatus } from '@/sync/status';

/** Says what a screen of history leaves out, and why. With `isEmpty`, it claims an empty history only if that is so. */
export function HistoryGaps({ isEmpty = false }: { isEmpty?: boolean }): ReactElement {
  const { t } = useTranslation('me');
  const { failure, phase, isComplete } = useSyncStatus();
  const { status, data: { newer, damaged } = { newer: 0, damaged: 0 } } = useHistory(countUnreadable);
  const isUnexplained = isEmpty && failure === null && newer + damaged === 0;
  const isWaiting = status === 'loading' || (phase === 'running' && !isComplete);
  return (
    <>
      <SyncNotice />
      {newer > 0 && <Notice testID="history-newer" message={t('history.newer', { count: newer })} />}
      {damaged > 0 && (
        <Notice testID="history-damaged" kind="caution" message={t('history.damaged', { count: damaged })} />
      )}
      {isUnexplained && isWaiting && <Loading />}
      {isUnexplained && !isWaiting && (
        <Empty
          testID="no-workouts"
          icon="barbell"
          title={t('history.empty')}
          message={t('history.emptyDetail')}
        >
          <Button testID="go-train" label={t('history.train')} onPress={() => router.navigate('/train')} />
        </Empty>
      )}
    </>
  );
}
