import * as Notifications from 'expo-notifications';
import type { PermissionStatus, Unsubscribe } from './types';

export interface Notifier {
  /** Replaces a pending notification that has `id`. An `at` that has passed posts at once. */
  schedule(id: string, at: number, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getPendingIds(): Promise<string[]>;
  /** Removes pending and delivered notifications. */
  clearAll(): Promise<void>;
  /** Creates the Android channel, or renames it after a change of language. */
  setChannelName(name: string): Promise<void>;
  addPressListener(listener: () => void): Unsubscribe;
}

const CHANNEL_ID = 'alerts';

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    async schedule(identifier, at, title, body) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
        trigger: createTrigger(at),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    permission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      getPermissionStatus(await Notifications.requestPermissionsAsync()),
    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async setChannelName(name) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },
    addPressListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}

/** iOS refuses a date trigger that is less than a second away. */
function createTrigger(at: number): Notifications.NotificationTriggerInput {
  if (at < Date.now() + 1000) return { channelId: CHANNEL_ID };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID };
}

/** Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides. */
function getPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
