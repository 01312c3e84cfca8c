import type { DeviceFix } from '@ows/core/races/clock';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { colors } from '@/theme';
import type { RaceGps } from './types';

const TASK = 'race-tracking';
const FIRST_ANDROID_THAT_ASKS_TO_NOTIFY = 33;

/** A distance interval of zero keeps fixes coming through a long plank. */
const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

function toFix({ coords, timestamp }: Location.LocationObject): DeviceFix {
  // iOS gives a negative accuracy for a position that it does not stand by, and Android zero for none.
  const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyM, timestampMs: timestamp };
}

/** Without its notification, tracking would go on where the athlete cannot see it. */
async function mayTrackInBackground({ mayAsk }: { mayAsk: boolean }): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_ANDROID_THAT_ASKS_TO_NOTIFY) return true;
  const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
  return mayAsk
    ? (await PermissionsAndroid.request(permission)) === 'granted'
    : PermissionsAndroid.check(permission);
}

export const gps: RaceGps = {
  async watch(onFixes) {
    const subscription = await Location.watchPositionAsync(EVERY_SECOND, (fix) => onFixes([toFix(fix)]));
    return () => subscription.remove();
  },

  mayTrackInBackground,

  // A service that the athlete starts needs only the while-in-use permission, so "always" is never asked for.
  async startBackground({ title, body }) {
    try {
      // Android refuses to start the service from the background, where it may well be running already.
      if (AppState.currentState === 'background') return await Location.hasStartedLocationUpdatesAsync(TASK);
      if (!(await mayTrackInBackground({ mayAsk: false }))) return false;
      await Location.startLocationUpdatesAsync(TASK, {
        ...EVERY_SECOND,
        activityType: Location.ActivityType.Fitness,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: colors.ember,
          killServiceOnDestroy: false,
        },
      });
      return true;
    } catch {
      return false;
    }
  },

  async stopBackground() {
    if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },

  onBackgroundFixes(onFixes) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data, error }) => {
      if (!error && data) await onFixes(data.locations.map(toFix));
    });
  },
};
