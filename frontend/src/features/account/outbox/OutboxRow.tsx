import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { outboxItems } from '@/api/outboxStore';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/data/useRecords';

export function OutboxRow(): ReactElement {
  const { t } = useTranslation('outbox');
  const { records } = useRecords(outboxItems);
  return (
    <ListRow
      testID="open-outbox"
      icon="paper-plane"
      title={t('title')}
      detail={t('count', { count: records.length })}
      onPress={() => router.push('/outbox')}
    />
  );
}
