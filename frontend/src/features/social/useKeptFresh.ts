import type { Endpoint } from '@ows/core/contract/api/endpoint';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { queryClient } from '@/data/queryClient';
import { useInForeground } from '@/platform/foreground';

const REFRESH_MS = 15_000;

/** Nothing is pushed to the app, so a screen that shows what others do asks again while it is in view. */
export function useKeptFresh({ path }: Endpoint): void {
  const inForeground = useInForeground();
  useFocusEffect(
    useCallback(() => {
      if (!inForeground) return;
      const askAgain = (): void =>
        void queryClient.invalidateQueries({ queryKey: [path] }, { cancelRefetch: false });
      askAgain();
      const timer = setInterval(askAgain, REFRESH_MS);
      return () => clearInterval(timer);
    }, [path, inForeground]),
  );
}
