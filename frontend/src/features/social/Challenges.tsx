import {
  type Challenge,
  CHALLENGE_LISTS,
  type ChallengeList,
  listChallenges,
} from '@ows/core/contract/api/social';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { refresh } from '@/api/queries';
import { useSession } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Row, Section } from '@/components/ui/Layout';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { formatMoment } from '@/data/format';
import { awaitsAnswer, challengeStatus, challengeTitle } from './challengeWords';
import { useKeptFresh } from './useKeptFresh';

type Pages = UseInfiniteQueryResult<InfiniteData<{ items: Challenge[] }>>;

function useChallengePages(list: ChallengeList, viewerId: string): Pages {
  return useInfiniteQuery({
    queryKey: [listChallenges.path, list, viewerId],
    queryFn: ({ pageParam: cursor }) => api(listChallenges, { query: { list, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
  });
}

const itemsOf = (pages: Pages): Challenge[] => pages.data?.pages.flatMap((page) => page.items) ?? [];

function ChallengeCard({
  challenge,
  viewerId,
  list,
}: {
  challenge: Challenge;
  viewerId: string;
  list: ChallengeList;
}): ReactElement {
  const { t } = useTranslation('social');
  const { id, kind, runTitle, athleteCount, endsAt } = challenge;
  const facts = [
    kind === 'community' ? t('challenge.community') : runTitle,
    list !== 'past' && t('challenge.until', { end: formatMoment(endsAt) }),
  ];
  return (
    <TouchableCard testID={`challenge-${id}`} onPress={() => router.push(`/challenge/${id}`)}>
      <Text variant="heading">{challengeTitle(challenge, viewerId)}</Text>
      <Text variant="small" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Row wrap>
        <Tag {...challengeStatus(challenge, viewerId)} />
        {kind === 'community' && (
          <Tag icon="people" label={t('challenge.athletes', { count: athleteCount })} />
        )}
      </Row>
    </TouchableCard>
  );
}

export function Challenges(): ReactElement {
  const { t } = useTranslation('social');
  const viewerId = useSession(({ profile }) => profile?.userId ?? '');
  const lists: Record<ChallengeList, Pages> = {
    current: useChallengePages('current', viewerId),
    community: useChallengePages('community', viewerId),
    past: useChallengePages('past', viewerId),
  };
  useKeptFresh(listChallenges);

  const all = Object.values(lists);
  const error = all.find((pages) => !pages.data && pages.error)?.error;
  if (error) return <Failed message={error.message} onRetry={() => void refresh(listChallenges)} />;
  if (all.some((pages) => !pages.data)) return <Loading />;
  if (all.every((pages) => itemsOf(pages).length === 0))
    return <Empty icon="flash" title={t('lists.none')} message={t('lists.noneHint')} />;

  const answersFirst = (a: Challenge, b: Challenge): number =>
    Number(awaitsAnswer(b, viewerId)) - Number(awaitsAnswer(a, viewerId));
  return (
    <>
      {CHALLENGE_LISTS.filter((list) => itemsOf(lists[list]).length > 0).map((list) => (
        <Section key={list} title={t(`lists.${list}`)}>
          {itemsOf(lists[list])
            .sort(answersFirst)
            .map((challenge) => (
              <ChallengeCard key={challenge.id} challenge={challenge} viewerId={viewerId} list={list} />
            ))}
          {lists[list].hasNextPage && (
            <Button
              testID={`more-${list}`}
              kind="secondary"
              label={t('lists.more')}
              busy={lists[list].isFetchingNextPage}
              onPress={() => void lists[list].fetchNextPage()}
            />
          )}
        </Section>
      ))}
    </>
  );
}
