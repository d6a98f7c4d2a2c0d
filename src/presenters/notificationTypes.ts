export interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends NotificationContent {
  at: number;
}

/** Prefix of a notification that is posted at a Stop. */
export const ALERT_ID_PREFIX = 'alert.';

/** Prefix of a notification that belongs to the reconciled schedule. */
export const SCHEDULE_ID_PREFIX = 'schedule.';
