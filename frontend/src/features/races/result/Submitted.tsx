import { getLeaderboard } from '@ows/core/contract/api/races';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { formatDuration } from '@/data/format';
import type { SavedAttempt } from '@/data/races';
import { Leaderboard } from '../Leaderboard';

/** Where a verified result stands now. Without the server's answer it claims no place. */
export function Submitted({ attempt: { id, runId } }: { attempt: SavedAttempt }): ReactElement {
  const { t } = useTranslation('races');
  const board = useApiQuery(getLeaderboard, { params: { id: runId }, query: { limit: 1 } });
  const [showsBoard, setShowsBoard] = useState(false);
  if (board.error?.status === 404)
    return <Notice testID="submitted" message={t('result.submitted.runGone')} />;

  const own = board.isSuccess && board.isFetchedAfterMount ? board.data.own : null;
  const message = own
    ? t(own.attemptId === id ? 'result.submitted.ranked' : 'result.submitted.beaten', {
        rank: own.rank,
        time: formatDuration(own.totalMs),
      })
    : t('result.submitted.unknown');
  return (
    <Notice testID="submitted" kind="good" message={message}>
      <Button
        testID="view-leaderboard"
        kind="secondary"
        label={t('result.viewBoard')}
        onPress={() => setShowsBoard(true)}
      />
      {showsBoard && (
        <Sheet testID="leaderboard-sheet" title={t('board.title')} onClose={() => setShowsBoard(false)}>
          <Leaderboard runId={runId} />
        </Sheet>
      )}
    </Notice>
  );
}
