import type { LatLon } from '@ows/core/stations/geo';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useInForeground } from '@/platform/foreground';
import {
  checkLocationAccess,
  currentPosition,
  recentPosition,
  requestLocationAccess,
  type LocationAccess,
} from '@/platform/location';

export interface Whereabouts {
  readonly access: LocationAccess | 'unknown';
  readonly position: LatLon | null;
}

/** Kept in memory only. */
const useWhereabouts = create<Whereabouts>(() => ({ access: 'unknown', position: null }));

async function locate(access: LocationAccess): Promise<Whereabouts> {
  if (access !== 'granted') {
    useWhereabouts.setState({ access, position: null });
    return { access, position: null };
  }
  useWhereabouts.setState({
    access,
    position: useWhereabouts.getState().position ?? (await recentPosition()),
  });
  const position = await currentPosition();
  if (position) useWhereabouts.setState({ position });
  return useWhereabouts.getState();
}

/** Asks for permission if need be, then waits for a fresh fix. */
export async function askForPosition(): Promise<Whereabouts> {
  return locate(await requestLocationAccess());
}

/** Where the athlete is, looked up whenever the screen comes into view. It never shows a dialog. */
export function usePosition(): Whereabouts {
  const inForeground = useInForeground();
  const inView = useIsFocused() && inForeground;
  useEffect(() => {
    if (inView) void checkLocationAccess().then(locate);
  }, [inView]);
  return useWhereabouts();
}

/** The last position that any screen found, without looking again. */
export function useKnownPosition(): LatLon | null {
  return useWhereabouts(({ position }) => position);
}
