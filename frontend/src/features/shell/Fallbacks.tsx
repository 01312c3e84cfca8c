import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Empty, Failed } from '@/components/ui/States';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return <Failed message={t('crashed')} onRetry={retry} />;
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Empty testID="not-found" icon="compass" title={t('notFound.title')}>
      <Button
        testID="go-to-map"
        kind="secondary"
        label={t('notFound.action')}
        onPress={() => router.replace('/')}
      />
    </Empty>
  );
}
