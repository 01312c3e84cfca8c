import type { Station } from '@ows/core/contract/station';
import type { LatLon } from '@ows/core/stations/geo';
import { router } from 'expo-router';

let waiting: ((spot: Station) => void) | null = null;

/** Opens the form for a new spot, which starts private and comes back to this screen with what was saved. */
export function pinSpot(near: LatLon | null, onPinned: (spot: Station) => void): void {
  waiting = onPinned;
  router.push({
    pathname: '/station/new',
    params: { as: 'spot', ...(near && { lat: near.lat, lon: near.lon }) },
  });
}

/** False when no screen waits any longer, as after a reload. */
export function handBackSpot(spot: Station): boolean {
  const onPinned = waiting;
  waiting = null;
  onPinned?.(spot);
  return onPinned !== null;
}
