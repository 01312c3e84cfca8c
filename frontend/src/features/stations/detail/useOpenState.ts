import type { Station } from '@ows/core/contract/station';
import type { OpenState } from '@ows/core/stations/openingHours';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useInForeground } from '@/platform/foreground';

export const ALWAYS_OPEN = '24/7';
const RECHECK_MS = 30_000;

/** Null while nothing can be claimed. The map of time zones is large, so only a station with real hours loads it. */
export function useOpenState({ facts, lat, lon }: Station): OpenState | null {
  const hours = facts?.openingHours;
  const [focused, inForeground] = [useIsFocused(), useInForeground()];
  const { data = null } = useQuery({
    queryKey: ['open-state', hours, lat, lon],
    queryFn: async () =>
      (await import('@ows/core/stations/openingHours')).openStateAt(hours ?? '', { lat, lon }, Date.now()),
    enabled: hours !== undefined && hours !== ALWAYS_OPEN && focused && inForeground,
    refetchInterval: RECHECK_MS,
    staleTime: 0,
    gcTime: 0,
  });
  return hours === ALWAYS_OPEN ? { isOpen: true, until: null } : data;
}
