import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// iOS is "inactive" under a permission dialog or the control centre, with the app still on screen.
const isInForeground = (): boolean => AppState.currentState !== 'background';

export function useInForeground(): boolean {
  return useSyncExternalStore(subscribe, isInForeground, () => true);
}

export function watchReturnToForeground(listener: () => void): void {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
}
