import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import type { RestAlert } from './types';

const ID = 'rest-over';
const calls = new Mutex();
let hasAsked = false;

/** Android says "denied" before it has ever asked, so `canAskAgain` decides. */
async function isAllowed(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
    .granted;
}

// No notification handler is set, so nothing shows while the app is in front.
export const restAlert: RestAlert = {
  schedule(inMs, { channel, title, body }) {
    const dueMs = Date.now() + inMs;
    return calls.runExclusive(async () => {
      // Android 13 shows its question only once there is a channel. iOS ignores the call.
      await Notifications.setNotificationChannelAsync(ID, {
        name: channel,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
      if (!(await isAllowed())) return false;
      // iOS throws on an interval that is not positive, and the question may have outlasted the rest.
      const seconds = Math.round((dueMs - Date.now()) / 1000);
      if (seconds < 1) return true;
      await Notifications.scheduleNotificationAsync({
        identifier: ID,
        content: { title, body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId: ID },
      });
      return true;
    });
  },
  cancel: () =>
    calls.runExclusive(async () => {
      await Notifications.cancelScheduledNotificationAsync(ID);
      await Notifications.dismissNotificationAsync(ID);
    }),
};
