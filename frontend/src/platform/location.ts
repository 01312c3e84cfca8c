import type { LatLon } from '@ows/core/stations/geo';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

/** `blocked` can only be changed in the system's or the browser's settings. */
export type LocationAccess = 'granted' | 'askable' | 'blocked';

const FIX_TIMEOUT_MS = 15_000;
const RECENT_MS = 10 * 60_000;

function toAccess({ status, canAskAgain }: Location.LocationPermissionResponse): LocationAccess {
  if (status === 'granted') return 'granted';
  // A browser never asks twice, though expo-location says that it can.
  return status === 'denied' && (!canAskAgain || Platform.OS === 'web') ? 'blocked' : 'askable';
}

/** Looks without asking. */
export function checkLocationAccess(): Promise<LocationAccess> {
  return Location.getForegroundPermissionsAsync().then(toAccess, () => 'blocked');
}

/** Shows the system's dialog where it still can be shown. */
export function requestLocationAccess(): Promise<LocationAccess> {
  return Location.requestForegroundPermissionsAsync().then(toAccess, () => 'blocked');
}

export const canOpenLocationSettings = Platform.OS !== 'web';

export function openLocationSettings(): Promise<void> {
  return Linking.openSettings();
}

/** Receivers report 0,0 before they have a fix. */
function toPosition(fix: Location.LocationObject | null): LatLon | null {
  if (!fix || (fix.coords.latitude === 0 && fix.coords.longitude === 0)) return null;
  return { lat: fix.coords.latitude, lon: fix.coords.longitude };
}

/** A fix that the device already has, so it comes at once. */
export function recentPosition(): Promise<LatLon | null> {
  return Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }).then(toPosition, () => null);
}

/** Null when location is switched off or no fix comes in time. */
export function currentPosition(): Promise<LatLon | null> {
  // On the web the options go to the browser, where expo-location would otherwise accept a fix of any age.
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync(options)
      .then(toPosition, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
