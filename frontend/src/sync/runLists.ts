import {
  getLeaderboard,
  getRun,
  listNearbyRuns,
  listRuns,
  listRunsAtStation,
} from '@ows/core/contract/api/races';
import { getChallenge, listChallenges } from '@ows/core/contract/api/social';
import { refresh } from '@/api/queries';

/** After a run or a result has changed on the server. */
export function refreshRunLists(): void {
  void refresh(
    listRuns,
    listNearbyRuns,
    listRunsAtStation,
    getRun,
    getLeaderboard,
    getChallenge,
    listChallenges,
  );
}
