import type { AppData } from '@/domain/appData';
import type { LabourSummary } from '@/domain/summary';
import type { Translate } from '@/i18n/translator';
import type { ScheduledNotification } from './notificationTypes';

// SEAM
export function getReminderNotifications(
  _t: Translate,
  _data: AppData,
  _summary: LabourSummary,
  _now: number,
): ScheduledNotification[] {
  return [];
}
