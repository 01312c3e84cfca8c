import { getRun, listNearbyRuns, listRuns } from '@ows/core/contract/api/races';
import { idSchema } from '@ows/core/contract/fields';
import type { Run } from '@ows/core/contract/race';
import { runFromLink } from '@ows/core/races/link';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { refresh, useApiQuery } from '@/api/queries';
import { useSignedIn } from '@/api/session';
import { reportSave } from '@/components/ui/toast';
import { runs, type SavedRun } from '@/data/races';
import { useRecord, useRecords } from '@/data/useRecords';
import { requestSync } from '@/sync/start';
import { checkKeptRuns, givesWay, isSameRun, keepLinkedRun, keepServersRun, markWithdrawn } from './keptRuns';

/** The first of each id. */
export function distinctRuns(...lists: (readonly Run[] | undefined)[]): Run[] {
  const all = lists.flatMap((list) => list ?? []);
  return all.filter((run, index) => all.findIndex(({ id }) => id === run.id) === index);
}

/** This device's runs for a list. Each time that it comes into view, the server is asked which of them still stand. */
export function useListedRuns(): ReturnType<typeof useRecords<SavedRun>> {
  const { records, ...state } = useRecords(runs);
  const signedIn = useSignedIn();
  useFocusEffect(
    useCallback(() => {
      if (!signedIn) return;
      void refresh(listRuns, listNearbyRuns);
      // Offline, the copies stand as they are.
      checkKeptRuns().catch(() => undefined);
    }, [signedIn]),
  );
  return { ...state, records: useMemo(() => records.filter(({ withdrawn }) => !withdrawn), [records]) };
}

export interface KnownRuns {
  runs: Run[];
  loading: boolean;
  /** Why friends' runs are missing. */
  failure: { message?: string; onRetry: () => void } | null;
}

/** The athlete's own runs, those that they have opened or raced, and those that their friends share. */
export function useKnownRuns(): KnownRuns {
  const { records, status } = useListedRuns();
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
  /** Resolves once the device holds this copy, for racing. */
  keep: () => Promise<void>;
  /** Why the server gave no answer. */
  problem: string | undefined;
  reload: () => void;
}

/** The newest copy of a run, among the server's, the device's and that in a link's `course` and `at`. */
export function useRun(id: string, { course, at }: { course?: string; at?: string } = {}): FoundRun {
  const { record: saved, status, reload } = useRecord(runs, id);
  const linked = useMemo(() => (course ? runFromLink(id, course) : null), [id, course]);
  const linkedAsOfMs = Number(at) || 0;
  const enabled = status === 'ready' && saved?.uploaded !== false && idSchema.safeParse(id).success;
  const remote = useApiQuery(getRun, { params: { id } }, { enabled });
  const isGone = remote.error?.status === 404;
  // An answer from an earlier visit may be older than the device's copy.
  const answer = remote.isSuccess && (remote.isFetchedAfterMount || !saved) ? remote.data : null;
  const isKept = saved !== null || linked !== null;
  const isBehind =
    saved?.mine === true && answer !== null && !isSameRun({ ...saved, locked: answer.locked }, answer);

  useEffect(() => {
    if (answer && isKept) void reportSave(keepServersRun(answer));
    else if (linked) void reportSave(keepLinkedRun(linked, linkedAsOfMs));
  }, [answer, isKept, linked, linkedAsOfMs]);
  useEffect(() => {
    if (isGone && saved) void reportSave(markWithdrawn(id));
  }, [id, isGone, saved]);
  useEffect(() => {
    if (isBehind || (isGone && saved?.mine)) requestSync();
  }, [isBehind, isGone, saved?.mine]);

  const run = saved?.mine
    ? { ...saved, locked: saved.locked || answer?.locked === true }
    : (answer ?? (linked && givesWay(saved, linkedAsOfMs) ? linked : saved));
  const withdrawn = !saved?.mine && (isGone || (!answer && saved?.withdrawn === true));
  const failed = status === 'failed' || (remote.isError && !isGone);
  return {
    run,
    saved,
    withdrawn,
    keep: async () =>
      answer ? keepServersRun(answer) : linked ? keepLinkedRun(linked, linkedAsOfMs) : undefined,
    problem: remote.error?.message,
    status:
      status === 'loading' || (!run && remote.isLoading) ? 'loading' : !run && failed ? 'failed' : 'ready',
    reload: () => (remote.isError ? void remote.refetch() : reload()),
  };
}
