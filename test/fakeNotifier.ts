import type { ScheduledNotification } from '@/presenters/notificationTypes';
import type { Clock } from '@/services/clock';
import type { PermissionStatus } from '@/services/types';
import { createEmitter } from '../dev/createEmitter';

/** Records notifications and delivers each when `clock` reaches its time, if permission is granted. */
export function createFakeNotifier(clock: Clock) {
  const pending = new Map<string, ScheduledNotification>();
  const delivered: ScheduledNotification[] = [];
  const pressEmitter = createEmitter();

  function deliverDueNotifications() {
    for (const notification of pending.values()) {
      if (notification.at > clock.getNow()) continue;
      pending.delete(notification.id);
      if (notifier.permissionStatus === 'granted') delivered.push(notification);
    }
  }

  const notifier = {
    permissionStatus: 'granted' as PermissionStatus,
    /** What the user answers when the system prompt appears. */
    promptAnswer: 'granted' as PermissionStatus,
    promptCount: 0,
    getPending(): ScheduledNotification[] {
      deliverDueNotifications();
      return [...pending.values()];
    },
    getDelivered(): ScheduledNotification[] {
      deliverDueNotifications();
      return [...delivered];
    },
    pressNotification: () => pressEmitter.emit(),

    async schedule(id: string, at: number, title: string, body: string) {
      deliverDueNotifications();
      pending.set(id, { id, at, title, body });
    },
    async cancel(id: string) {
      deliverDueNotifications();
      pending.delete(id);
    },
    permission: async (): Promise<PermissionStatus> => notifier.permissionStatus,
    async requestPermission(): Promise<PermissionStatus> {
      if (notifier.permissionStatus === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permissionStatus = notifier.promptAnswer;
      }
      return notifier.permissionStatus;
    },
    getPendingIds: async (): Promise<string[]> => notifier.getPending().map(({ id }) => id),
    async clearAll() {
      pending.clear();
      delivered.length = 0;
    },
    setChannelName: async () => {},
    addPressListener: pressEmitter.addListener,
  };
  return notifier;
}
