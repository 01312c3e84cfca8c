import { deleteTip, listTips, reportTip, type Tip } from '@ows/core/contract/api/tips';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '@/api/client';
import { messageOf } from '@/api/failure';
import { useApiMutation } from '@/api/queries';
import { useSession } from '@/api/session';
import { openSignIn } from '@/components/SignInPrompt';
import { Button, IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Column, Row, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { formatDay } from '@/data/format';
import { space } from '@/theme';
import { TipSheet } from './TipSheet';

const TIPS_A_PAGE = 4;

function TipRow({ tip, isOwn }: { tip: Tip; isOwn: boolean }): ReactElement {
  const { t } = useTranslation('stations');
  const action = isOwn ? 'delete' : 'report';
  const removal = useApiMutation(isOwn ? deleteTip : reportTip, [listTips]);

  async function askToRemove(): Promise<void> {
    const question = {
      title: t(`tips.${action}.title`),
      message: t(`photos.${action}.message`),
      confirmLabel: t(`tips.${action}.label`),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    removal.mutate({ params: { id: tip.id } }, { onSuccess: () => toast(t(`tips.${action}.done`), 'good') });
  }

  return (
    <Row testID="tip" style={styles.tip}>
      <Column grow gap="xs">
        <Text>{tip.text}</Text>
        <Text variant="caption" color="muted">
          {t('photos.credit', { name: tip.authorName, day: formatDay(tip.createdAt) })}
        </Text>
      </Column>
      <IconButton
        testID={`tip-${action}`}
        icon={isOwn ? 'trash-outline' : 'flag-outline'}
        color="muted"
        label={t(`tips.${action}.label`)}
        disabled={removal.isPending}
        onPress={() => void askToRemove()}
      />
    </Row>
  );
}

export function TipsSection({ stationId }: { stationId: string }): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const userId = useSession(({ profile }) => profile?.userId);
  const focused = useIsFocused();
  const [isWriting, setWriting] = useState(false);
  const list = useInfiniteQuery({
    queryKey: [listTips.path, stationId, userId],
    queryFn: ({ pageParam }) =>
      api(listTips, { params: { id: stationId }, query: { limit: TIPS_A_PAGE, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    enabled: userId !== undefined && focused,
  });
  const tips = list.data?.pages.flatMap(({ items }) => items) ?? [];

  return (
    <Section title={t('tips.title')}>
      {list.isLoading && <Loading />}
      <RowGroup>
        {tips.map((tip) => (
          <TipRow key={tip.id} tip={tip} isOwn={tip.userId === userId} />
        ))}
        {list.hasNextPage && (
          <Button
            testID="more-tips"
            kind="quiet"
            label={t('tips.more')}
            busy={list.isFetchingNextPage}
            onPress={() => void list.fetchNextPage()}
          />
        )}
        {list.isError && (
          <ListRow
            testID="retry-tips"
            icon="refresh"
            color="caution"
            title={t('tips.failed')}
            detail={messageOf(list.error)}
            onPress={() => void list.refetch()}
          />
        )}
        <ListRow
          testID="add-tip"
          icon="chatbubble-ellipses"
          title={t(userId ? 'tips.add' : 'tips.signIn')}
          detail={t(list.isSuccess && tips.length === 0 ? 'tips.none' : 'tips.hint')}
          onPress={userId ? () => setWriting(true) : openSignIn}
        />
      </RowGroup>
      {isWriting && <TipSheet stationId={stationId} onClose={() => setWriting(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  tip: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.md },
});
