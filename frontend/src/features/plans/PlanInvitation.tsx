import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';

export function PlanInvitation(): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <RowGroup>
      <ListRow
        testID="make-plan"
        icon="flag"
        title={t('invite.title')}
        detail={t('invite.detail')}
        onPress={() => router.navigate('/plan/edit')}
      />
    </RowGroup>
  );
}
