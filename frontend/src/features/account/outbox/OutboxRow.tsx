import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { outboxItems } from '@/api/outboxStore';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/data/useRecords';
import { useSyncStatus } from '@/sync/status';

export function OutboxRow(): ReactElement {
  const { t } = useTranslation('outbox');
  const { records } = useRecords(outboxItems);
  const changes = useSyncStatus(({ waiting }) => waiting.size);
  return (
    <ListRow
      testID="open-outbox"
      icon="paper-plane"
      title={t('title')}
      detail={t('count', { count: records.length + changes })}
      onPress={() => router.push('/outbox')}
    />
  );
}
