import type { Endpoint, InputOf, ReplyOf } from '@ows/core/contract/api/endpoint';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/data/queryClient';
import { apiWith } from './client';
import { type ApiError, reportFailure } from './failure';
import { useSession } from './session';

/** Makes the screens that show these endpoints fetch again. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}

/** A GET as react-query data. While signed out it is disabled and holds nothing. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled = true, staleTime = 0 } = {},
): UseQueryResult<ReplyOf<E>, ApiError> {
  const userId = useSession(({ profile }) => profile?.userId);
  return useQuery({
    queryKey: [endpoint.path, input, userId],
    queryFn: () => apiWith(endpoint, input),
    enabled: enabled && userId !== undefined,
    staleTime,
  });
}

/** A write that the athlete waits for. A failure shows a toast, and `refreshes` are fetched again either way. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  refreshes: Endpoint[] = [],
): UseMutationResult<ReplyOf<E>, ApiError, InputOf<E>> {
  return useMutation<ReplyOf<E>, ApiError, InputOf<E>>({
    mutationFn: (input) => apiWith(endpoint, input),
    onError: reportFailure,
    onSettled: () => void refresh(...refreshes),
  });
}
