import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { discardItem, retryNow } from '@/api/outboxSender';
import type { OutboxItem } from '@/api/outboxStore';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { reportSave } from '@/components/ui/toast';

/** What can be done about a photo that has not gone up yet. */
export function UploadNotice({ item, problem }: { item: OutboxItem; problem?: string }): ReactElement {
  const { t } = useTranslation(['stations', 'common']);

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('photos.delete.title'),
      message: t('photos.deleteWaiting'),
      confirmLabel: t('photos.delete.label'),
      destructive: true,
    };
    if (await confirm(question)) await reportSave(discardItem(item));
  }

  return (
    <Notice
      testID="upload-notice"
      kind={problem ? 'caution' : 'info'}
      message={problem ? t('photos.failedBecause', { reason: problem }) : t('photos.waitingNotice')}
    >
      <Row>
        <Button
          testID="delete-waiting-photo"
          kind="secondary"
          icon="trash"
          label={t('common:delete')}
          onPress={() => void askToDelete()}
          style={styles.half}
        />
        {problem && (
          <Button
            testID="retry-photo"
            kind="secondary"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => void retryNow()}
            style={styles.half}
          />
        )}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
