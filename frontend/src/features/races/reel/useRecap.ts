import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadRecap, type Recap } from './story';

/** Null when there is no such finished race. */
export function useRecap(attemptId: string): UseQueryResult<Recap | null> {
  return useQuery({
    queryKey: ['recap', attemptId],
    queryFn: () => loadRecap(attemptId),
    // Read afresh on each visit, and never during one, which would start the reel again.
    gcTime: 0,
    staleTime: Infinity,
  });
}
