import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { discardItem, retryNow } from '@/api/outboxSender';
import { type OutboxItem, outboxItems, useOutboxActivity } from '@/api/outboxStore';
import { useSignedIn } from '@/api/session';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/Progress';
import { DetailScreen, screenStyles } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { useConnection } from '@/data/connection';
import { formatMoment } from '@/data/format';
import { useRecords } from '@/data/useRecords';
import { openSignIn } from '@/components/SignInPrompt';
import { requestSync } from '@/sync/start';
import { useSyncStatus } from '@/sync/status';
import { SyncNotice } from '../SyncNotice';

function ItemCard({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation('outbox');
  const { id, label, queuedAt } = item;
  const progress = useOutboxActivity(({ sending }) => (sending?.id === id ? sending.progress : null));
  const setback = useOutboxActivity(({ setbacks }) => setbacks[id]);
  const waiting = setback
    ? t('willRetry', { reason: setback.message })
    : t('waiting', { moment: formatMoment(queuedAt) });

  async function askToDiscard(): Promise<void> {
    const agreed = await confirm({
      title: t('discard.title'),
      message: t('discard.message', { label }),
      confirmLabel: t('discard.confirm'),
      destructive: true,
    });
    if (agreed) await reportSave(discardItem(item));
  }

  return (
    <Card testID="outbox-item">
      <Row>
        <Column gap="xs" grow>
          <Text variant="strong">{label}</Text>
          <Text variant="small" color={setback && progress === null ? 'caution' : 'muted'}>
            {progress === null ? waiting : t('sending', { count: Math.round(progress * 100) })}
          </Text>
        </Column>
        <IconButton
          testID="outbox-discard"
          icon="trash-outline"
          color="muted"
          label={t('discard.action', { label })}
          disabled={progress !== null}
          onPress={askToDiscard}
        />
      </Row>
      {progress !== null && <ProgressBar progress={progress} label={label} />}
    </Card>
  );
}

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation(['outbox', 'account']);
  const { status, records, reload } = useRecords(outboxItems);
  const signedIn = useSignedIn();
  const online = useConnection((connection) => connection.online);
  const changes = useSyncStatus(({ waiting }) => waiting.size);
  const syncFailed = useSyncStatus(({ failure }) => failure !== null);
  const waitingCount = records.length + changes;
  const hasItems = waitingCount > 0 || syncFailed;

  function sendNow(): void {
    requestSync();
    void retryNow();
  }

  const action = signedIn ? (
    <Button testID="send-now" label={t('sendNow')} disabled={!online} onPress={sendNow} />
  ) : (
    <Button testID="open-sign-in" label={t('account:signIn.title')} onPress={openSignIn} />
  );
  return (
    <DetailScreen
      testID="outbox-screen"
      title={t('title')}
      scroll={!hasItems}
      footer={waitingCount > 0 && action}
    >
      {status === 'loading' && <Loading />}
      {status === 'failed' && <Failed onRetry={reload} />}
      {status === 'ready' && !hasItems && (
        <Empty icon="checkmark-done" title={t('empty')} message={t('emptyDetail')} />
      )}
      {hasItems && (
        <FlatList
          data={[...records].reverse()}
          renderItem={({ item }) => <ItemCard item={item} />}
          contentContainerStyle={screenStyles.content}
          ListHeaderComponent={
            <Column>
              {!(signedIn && online) && <Notice message={t(signedIn ? 'offline' : 'signedOut')} />}
              <SyncNotice />
              {changes > 0 && (
                <Card testID="outbox-changes">
                  <Text variant="strong">{t('account:backup.waiting', { count: changes })}</Text>
                </Card>
              )}
            </Column>
          }
        />
      )}
    </DetailScreen>
  );
}
