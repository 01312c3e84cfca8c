import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import type { LiveRoutine } from '@/data/routines';

interface Props extends Partial<Pick<LiveRoutine, 'status' | 'reload'>> {
  message: string;
}

/** Stands in for an exercise or routine that is still being read, could not be read or does not exist. */
export function MissingScreen({ message, status = 'ready', reload }: Props): ReactElement {
  const { t } = useTranslation('train');
  return (
    <DetailScreen testID="train-missing" title={t('title')}>
      {status === 'loading' && <Loading />}
      {status === 'failed' && reload && <Failed onRetry={reload} />}
      {status === 'ready' && (
        <Empty icon="barbell" title={message}>
          <Button
            testID="to-train"
            kind="secondary"
            label={t('toTrain')}
            onPress={() => router.dismissTo('/train')}
          />
        </Empty>
      )}
    </DetailScreen>
  );
}
