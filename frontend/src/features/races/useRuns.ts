import { getRun, listRuns } from '@ows/core/contract/api/races';
import { idSchema } from '@ows/core/contract/fields';
import type { Run } from '@ows/core/contract/race';
import { runFromLink } from '@ows/core/races/link';
import { useEffect, useMemo } from 'react';
import { useApiQuery } from '@/api/queries';
import { reportSave } from '@/components/ui/toast';
import { runs, type SavedRun } from '@/data/races';
import { useRecord, useRecords } from '@/data/useRecords';
import { keepRun } from '@/sync/raceUploads';

/** The first of each id. */
export function distinctRuns(...lists: (readonly Run[] | undefined)[]): Run[] {
  const all = lists.flatMap((list) => list ?? []);
  return all.filter((run, index) => all.findIndex(({ id }) => id === run.id) === index);
}

export interface KnownRuns {
  runs: Run[];
  loading: boolean;
  /** Why friends' runs are missing. */
  failure: { message: string; onRetry: () => void } | null;
}

/** The athlete's own runs, those that they have opened or raced, and those that their friends share. */
export function useKnownRuns(): KnownRuns {
  const { records, status } = useRecords(runs);
  const friends = useApiQuery(listRuns, { query: { by: 'friends' } });
  return {
    runs: useMemo(() => distinctRuns(records, friends.data?.items), [records, friends.data]),
    loading: status === 'loading' || friends.isLoading,
    failure: friends.error && { message: friends.error.message, onRetry: () => void friends.refetch() },
  };
}

interface FoundRun {
  run: Run | null;
  /** This device's copy. */
  saved: SavedRun | null;
  status: 'loading' | 'ready' | 'failed';
  /** The server has no such run: it was deleted, or made private. */
  withdrawn: boolean;
  /** Why the server gave no answer. */
  problem: string | undefined;
  reload: () => void;
}

/** A run from the best source at hand: the athlete's own copy, the server, the link, or an earlier copy. */
export function useRun(id: string, course?: string): FoundRun {
  const { record: saved, status, reload } = useRecord(runs, id);
  const linked = useMemo(() => (course ? runFromLink(id, course) : null), [id, course]);
  const enabled = status === 'ready' && saved?.uploaded !== false && idSchema.safeParse(id).success;
  const remote = useApiQuery(getRun, { params: { id } }, { enabled });
  const withdrawn = remote.error?.status === 404;
  const fresh = (withdrawn ? null : remote.data) ?? linked;

  useEffect(() => {
    if (linked && fresh) void reportSave(keepRun(fresh));
  }, [linked, fresh]);

  const run = saved?.mine ? { ...saved, locked: saved.locked || fresh?.locked === true } : (fresh ?? saved);
  const failed = status === 'failed' || (remote.isError && !withdrawn);
  return {
    run,
    saved,
    withdrawn,
    problem: remote.error?.message,
    status:
      status === 'loading' || (!run && remote.isLoading) ? 'loading' : !run && failed ? 'failed' : 'ready',
    reload: () => (remote.isError ? void remote.refetch() : reload()),
  };
}
