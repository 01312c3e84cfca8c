import { onlineManager, QueryClient } from '@tanstack/react-query';
import { useConnection } from './connection';
import { useOwner } from './owner';

/** Offline, a query fails at once and its screen offers a retry, rather than waiting unseen. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

useConnection.subscribe(({ online }) => onlineManager.setOnline(online));
useOwner.subscribe((now, before) => now.owner !== before.owner && queryClient.clear());
