import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useInForeground } from './foreground';

/** Keeps the screen on while the caller is mounted. A device that refuses just dims as usual. */
export function useScreenAwake(): void {
  const tag = useId();
  // Browsers drop the lock whenever the page is hidden.
  const inForeground = useInForeground();
  useEffect(() => {
    if (!inForeground) return;
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag, inForeground]);
}
