import type { Workout } from '@ows/core/contract/workout';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Listing } from '@/data/collection';
import { queryClient } from '@/data/queryClient';
import { workouts } from '@/data/workouts';

const PAGE_SIZE = 40;
const KEY = ['history'];

type Page = Listing<Workout> & { rest: string[] };

async function readPage(remaining: string[] | null): Promise<Page> {
  const ids = remaining ?? (await workouts.ids());
  return { ...(await workouts.getMany(ids.slice(0, PAGE_SIZE))), rest: ids.slice(PAGE_SIZE) };
}

let refresh: ReturnType<typeof setTimeout> | undefined;
workouts.subscribe(() => {
  // A restored backup arrives as thousands of writes, and needs one refresh.
  clearTimeout(refresh);
  refresh = setTimeout(() => queryClient.invalidateQueries({ queryKey: KEY }), 50);
});

/** Newest first. Only the pages scrolled to are read, so Me opens as fast after years as on the first day. */
export function useHistoryPages(): UseInfiniteQueryResult<InfiniteData<Page>> {
  return useInfiniteQuery({
    queryKey: KEY,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: null as string[] | null,
    getNextPageParam: ({ rest }) => (rest.length > 0 ? rest : undefined),
    refetchOnReconnect: false,
    gcTime: 0,
  });
}
