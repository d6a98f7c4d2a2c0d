import type { NotifiedAlertType } from '@/domain/alerts';
import type { LabourSummary } from '@/domain/summary';
import { hasUrgentWaters } from '@/domain/waters';
import type { Translate } from '@/i18n/translator';
import { ALERT_ID_PREFIX, type NotificationContent } from './notificationTypes';

export interface AlertText {
  label: string;
  title: string;
  body: string;
  /** True when the advice is to call at once. */
  isUrgent: boolean;
}

const URGENT_KEYS = ['urgentWaters', 'preterm', 'frequentContractions', 'longContraction'];

/** The text of `summary.visibleAlert`, or null when Home shows no alert. */
export function getVisibleAlertText(t: Translate, summary: LabourSummary): AlertText | null {
  const { visibleAlert, labour } = summary;
  if (visibleAlert === null) return null;
  const watersKey = hasUrgentWaters(labour) ? 'urgentWaters' : 'clearWaters';
  const key = visibleAlert === 'membranesRuptured' ? watersKey : visibleAlert;
  return {
    label: t(`alerts.${key}.label`),
    title: t(`alerts.${key}.title`),
    body: t(`alerts.${key}.body`),
    isUrgent: URGENT_KEYS.includes(key),
  };
}

export function getAlertNotification(t: Translate, type: NotifiedAlertType): NotificationContent {
  return {
    id: `${ALERT_ID_PREFIX}${type}`,
    title: t(`alerts.${type}.title`),
    body: t(`alerts.${type}.body`),
  };
}
