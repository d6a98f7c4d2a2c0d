import type { NotifiedAlertType } from '@/domain/alerts';
import { getAlertNotification } from '@/presenters/alertText';
import { logError } from '@/services/logError';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';

/** Shows the system prompt if the system still allows one. */
export async function requestNotificationPermission({ store, services }: Runtime): Promise<void> {
  store.setState({ hasRequestedNotifications: true });
  try {
    store.setState({ notificationPermission: await services.notifier.requestPermission() });
  } catch (error) {
    logError('Notification permission request', error);
  }
}

export function sendAlerts({ store, services }: Runtime, types: readonly NotifiedAlertType[]) {
  const t = selectTranslator(store.getState());
  for (const type of types) {
    const { id, title, body } = getAlertNotification(t, type);
    services.notifier
      .schedule(id, services.clock.getNow(), title, body)
      .catch((error) => logError(`Notification ${id}`, error));
  }
}
