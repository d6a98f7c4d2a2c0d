import { getNotificationSchedule } from '@/presenters/notificationSchedule';
import { reconcileNotifications } from '@/services/reconcileNotifications';
import type { Unsubscribe } from '@/services/types';
import { createSerialTask } from '../createSerialTask';
import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';

/** Keeps the notification permission in the store and the pending notifications up to date. */
export function startNotificationSync({
  store,
  services: { notifier, clock },
}: Runtime): Unsubscribe {
  const permissionTask = createSerialTask('Notification permission check', async () => {
    await notifier.setChannelName(selectTranslator(store.getState())('alerts.channelName'));
    store.setState({ notificationPermission: await notifier.permission() });
  });
  const scheduleTask = createSerialTask('Notification scheduling', async () => {
    const state = store.getState();
    if (state.storageStatus === 'loading' || state.notificationPermission !== 'granted') {
      // Without permission nothing is delivered, but a later grant must not find old entries.
      if (state.notificationPermission === 'denied') await reconcileNotifications(notifier, []);
      return;
    }
    const { data, summary } = state;
    const schedule = getNotificationSchedule(
      selectTranslator(state),
      data,
      summary,
      clock.getNow(),
    );
    await reconcileNotifications(notifier, schedule);
  });

  const unsubscribe = store.subscribe((state, previous) => {
    const hasEnteredForeground = state.isForeground && !previous.isForeground;
    if (hasEnteredForeground || state.data.profile.language !== previous.data.profile.language) {
      permissionTask.request();
    }
    const hasChanged =
      state.data !== previous.data ||
      state.storageStatus !== previous.storageStatus ||
      state.notificationPermission !== previous.notificationPermission;
    if (hasChanged && state.isForeground) scheduleTask.request();
    if (hasChanged && !state.isForeground) scheduleTask.runNow();
  });
  permissionTask.runNow();
  return () => {
    unsubscribe();
    permissionTask.stop();
    scheduleTask.stop();
  };
}
