import { SCHEDULE_ID_PREFIX, type ScheduledNotification } from '@/presenters/notificationTypes';
import type { Notifier } from './notifier';

/** Makes the pending notifications whose id starts with `schedule.` equal to `schedule`. */
export async function reconcileNotifications(
  notifier: Notifier,
  schedule: readonly ScheduledNotification[],
): Promise<void> {
  const expectedIds = new Set(schedule.map(({ id }) => id));
  const obsoleteIds = (await notifier.getPendingIds()).filter(
    (id) => id.startsWith(SCHEDULE_ID_PREFIX) && !expectedIds.has(id),
  );
  await Promise.all(obsoleteIds.map((id) => notifier.cancel(id)));
  await Promise.all(
    schedule.map(({ id, at, title, body }) => notifier.schedule(id, at, title, body)),
  );
}
