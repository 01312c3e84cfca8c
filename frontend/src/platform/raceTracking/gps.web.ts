import type { RaceGps } from './types';

const ASK_AGAIN_AFTER_MS = 1500;

/** A browser gives no position to a hidden page, so a race there always needs the screen on. */
export const gps: RaceGps = {
  async watch(onFixes) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let watchId = ask();

    // A watch reports only movement. Asking afresh gives a fix of someone who is standing still.
    function ask(): number {
      return navigator.geolocation.watchPosition(report, null, { enableHighAccuracy: true, maximumAge: 0 });
    }

    function report({ coords }: GeolocationPosition): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        navigator.geolocation.clearWatch(watchId);
        watchId = ask();
      }, ASK_AGAIN_AFTER_MS);
      // With no age allowed the position is current, even where it carries the stamp of the last movement.
      const { latitude: lat, longitude: lon, accuracy: accuracyM } = coords;
      onFixes([{ lat, lon, accuracyM, timestampMs: Date.now() }]);
    }

    return () => {
      clearTimeout(timer);
      navigator.geolocation.clearWatch(watchId);
    };
  },
  mayTrackInBackground: async () => false,
  startBackground: async () => false,
  stopBackground: async () => undefined,
  onBackgroundFixes: () => undefined,
};
