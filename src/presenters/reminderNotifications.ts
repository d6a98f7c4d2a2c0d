import type { AppData } from '@/domain/appData';
import { getReminderOccurrences, type ReminderOccurrence } from '@/domain/reminderSchedule';
import type { LabourSummary } from '@/domain/summary';
import type { Translate } from '@/i18n/translator';
import { SCHEDULE_ID_PREFIX, type ScheduledNotification } from './notificationTypes';

export function getReminderNotifications(
  t: Translate,
  data: AppData,
  summary: LabourSummary,
  now: number,
): ScheduledNotification[] {
  return getReminderOccurrences(data.reminders, summary)
    .filter(({ deliverAt }) => deliverAt > now)
    .map((occurrence) => getReminderNotification(t, occurrence));
}

export function getReminderNotification(
  t: Translate,
  { id, category, deliverAt }: ReminderOccurrence,
): ScheduledNotification {
  return {
    id: `${SCHEDULE_ID_PREFIX}reminder.${id}`,
    at: deliverAt,
    title: t(`reminders.category.${category}.title`),
    body: t(`reminders.category.${category}.body`),
  };
}
