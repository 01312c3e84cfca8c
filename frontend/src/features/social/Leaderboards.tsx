import { getLeaderboard } from '@ows/core/contract/api/races';
import type { ReactElement } from 'react';
import { Leaderboard } from '@/features/races/Leaderboard';
import { SharedRunChoice, useSharedRunChoice } from './SharedRunChoice';
import { useKeptFresh } from './useKeptFresh';

export function Leaderboards(): ReactElement {
  const runs = useSharedRunChoice();
  useKeptFresh(getLeaderboard);
  return (
    <>
      <SharedRunChoice {...runs} />
      {runs.chosen && <Leaderboard runId={runs.chosen.id} />}
    </>
  );
}
