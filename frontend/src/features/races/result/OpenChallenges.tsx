import { listChallenges } from '@ows/core/contract/api/social';
import { countsFor } from '@ows/core/social/challenge';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/queries';
import { useSession } from '@/api/session';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import type { SavedAttempt } from '@/data/races';
import { duelTitle } from '../words';

/** The athlete's challenges in which this result would count if it were delivered now. */
export function OpenChallenges({ attempt }: { attempt: SavedAttempt }): ReactElement | null {
  const { t } = useTranslation(['races', 'social']);
  const viewerId = useSession(({ profile }) => profile?.userId ?? '');
  const { data, dataUpdatedAt } = useApiQuery(listChallenges, {
    query: { list: 'current', runId: attempt.runId },
  });
  const delivered = {
    ...attempt,
    totalMs: attempt.totalMs ?? 0,
    submittedAt: new Date(dataUpdatedAt).toISOString(),
  };
  const open = data?.items.filter((challenge) => countsFor(challenge, delivered)) ?? [];
  if (open.length === 0) return null;
  return (
    <RowGroup>
      {open.map((challenge) => (
        <ListRow
          key={challenge.id}
          testID="open-challenge"
          icon="flash"
          title={
            challenge.kind === 'headToHead'
              ? duelTitle(challenge, viewerId)
              : t(challenge.creatorName ? 'social:challenge.openedBy' : 'social:challenge.community', {
                  name: challenge.creatorName,
                })
          }
          detail={t(challenge.state === 'open' ? 'result.countsOnceAccepted' : 'result.countsOnceSubmitted')}
          onPress={() => router.push(`/challenge/${challenge.id}`)}
        />
      ))}
    </RowGroup>
  );
}
