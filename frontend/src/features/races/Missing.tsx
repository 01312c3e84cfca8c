import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/States';

/** For a run, race or result that is not there. */
export function Missing(words: { title: string; message?: string }): ReactElement {
  const { t } = useTranslation('races');
  return (
    <Empty icon="flag" {...words}>
      <Button
        testID="to-races"
        kind="secondary"
        label={t('toRaces')}
        onPress={() => router.dismissTo('/races')}
      />
    </Empty>
  );
}
