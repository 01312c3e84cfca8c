import { getLeaderboard } from '@ows/core/contract/api/races';
import type { LeaderboardEntry } from '@ows/core/contract/race';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '@/api/client';
import type { ApiError } from '@/api/failure';
import { useSession } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Segmented } from '@/components/ui/Segmented';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { formatDay, formatDuration } from '@/data/format';
import { SignInPrompt } from '@/components/SignInPrompt';

const AMONG = ['everyone', 'friends'] as const;

interface Board {
  runId: string;
  userId: string;
  among: (typeof AMONG)[number];
  manual: 'show' | 'hide';
}

function EntryRow({ entry, isOwn }: { entry: LeaderboardEntry; isOwn: boolean }): ReactElement {
  const { t } = useTranslation('races');
  const color = isOwn ? 'emberLight' : 'text';
  const facts = [isOwn && t('board.you'), formatDay(entry.createdAt), entry.manual && t('manual')];
  return (
    <ListRow
      testID={isOwn ? 'leaderboard-own' : 'leaderboard-entry'}
      title={entry.displayName}
      detail={facts.filter(Boolean).join(' · ')}
      leading={
        <Text variant="heading" color={color} center aria-label={t('board.rank', entry)} style={styles.rank}>
          {entry.rank}
        </Text>
      }
      trailing={
        <Text variant="heading" color={color}>
          {formatDuration(entry.totalMs)}
        </Text>
      }
    />
  );
}

function Entries({ runId, userId, among, manual }: Board): ReactElement {
  const { t } = useTranslation('races');
  const pages = useInfiniteQuery({
    queryKey: [getLeaderboard.path, runId, userId, among, manual],
    queryFn: ({ pageParam: cursor }) =>
      api(getLeaderboard, { params: { id: runId }, query: { among, manual, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
  });
  const error = pages.error as ApiError | null;
  if (error?.status === 404)
    return <Empty icon="trophy" title={t('board.none')} message={t('board.noneHint')} />;
  if (error && !pages.data) return <Failed message={error.message} onRetry={() => void pages.refetch()} />;
  if (!pages.data) return <Loading />;

  // An athlete who slips down the board between two pages is in both.
  const entries = [
    ...new Map(pages.data.pages.flatMap((page) => page.items).map((e) => [e.userId, e])).values(),
  ];
  const own = pages.data.pages[0]?.own;
  if (entries.length === 0)
    return <Empty icon="trophy" title={t('board.empty')} message={t('board.emptyHint')} />;
  return (
    <>
      {own && !entries.some((entry) => entry.userId === userId) && (
        <RowGroup>
          <EntryRow entry={own} isOwn />
        </RowGroup>
      )}
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.userId} entry={entry} isOwn={entry.userId === userId} />
        ))}
      </RowGroup>
      {error && (
        <Text variant="small" color="faultText" role="alert">
          {error.message}
        </Text>
      )}
      {pages.hasNextPage && (
        <Button
          testID="leaderboard-more"
          kind="secondary"
          label={t('showMore')}
          busy={pages.isFetchingNextPage}
          onPress={() => void pages.fetchNextPage()}
        />
      )}
    </>
  );
}

/** Each athlete's best on a run. It does not scroll by itself. */
export function Leaderboard({ runId }: { runId: string }): ReactElement {
  const { t } = useTranslation('races');
  const userId = useSession(({ profile }) => profile?.userId);
  const [among, setAmong] = useState<Board['among']>('everyone');
  const [hidesManual, setHidesManual] = useState(false);
  if (!userId) return <SignInPrompt message={t('board.signIn')} />;
  return (
    <Column testID="leaderboard">
      <Segmented
        testID="leaderboard-among"
        options={AMONG.map((value) => ({ value, label: t(`board.${value}`) }))}
        value={among}
        onChange={setAmong}
      />
      <Row>
        <Chip
          testID="hide-manual"
          label={t('board.hideManual')}
          selected={hidesManual}
          onPress={() => setHidesManual(!hidesManual)}
        />
      </Row>
      <Entries runId={runId} userId={userId} among={among} manual={hidesManual ? 'hide' : 'show'} />
    </Column>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 32 } });
