import type { WorkoutSummary } from '@ows/core/progress/summary';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listWorkouts } from '@/data/history/queries';
import { queryClient } from '@/data/queryClient';
import { workouts } from '@/data/workouts';

const PAGE_SIZE = 40;
const KEY = ['history'];

let refresh: ReturnType<typeof setTimeout> | undefined;
workouts.subscribe(() => {
  // A restored backup arrives as thousands of changes, and needs one refresh.
  clearTimeout(refresh);
  refresh = setTimeout(() => queryClient.invalidateQueries({ queryKey: KEY }), 50);
});

/** Newest first. Only the pages scrolled to are read, so Me opens as fast after years as on the first day. */
export function useHistoryPages(): UseInfiniteQueryResult<InfiniteData<WorkoutSummary[]>> {
  return useInfiniteQuery({
    queryKey: KEY,
    queryFn: ({ pageParam }) => listWorkouts({ olderThan: pageParam ?? undefined, limit: PAGE_SIZE }),
    initialPageParam: null as WorkoutSummary | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    refetchOnReconnect: false,
    gcTime: 0,
  });
}
