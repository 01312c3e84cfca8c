import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from './ui/ListRow';

export function FreeTrainingButton({ station }: { station?: string }): ReactElement {
  const { t } = useTranslation('freeTraining');
  return (
    <RowGroup>
      <ListRow
        testID="open-free-training"
        icon="scan"
        title={t('title')}
        detail={t('pitch')}
        onPress={() => router.navigate({ pathname: '/free-training', params: station ? { station } : {} })}
      />
    </RowGroup>
  );
}
