import type { AppData } from '@/domain/appData';
import { STILL_GOING_MS } from '@/domain/contractions';
import type { LabourSummary } from '@/domain/summary';
import type { Translate } from '@/i18n/translator';
import { SCHEDULE_ID_PREFIX, type ScheduledNotification } from './notificationTypes';
import { getReminderNotifications } from './reminderNotifications';

/** iOS keeps 64 pending notifications; the rest is left for native code. */
const MAX_PENDING_COUNT = 48;

/** Every notification that should be pending at `now`, soonest first. */
export function getNotificationSchedule(
  t: Translate,
  data: AppData,
  summary: LabourSummary,
  now: number,
): ScheduledNotification[] {
  return [
    ...getStillGoingNotifications(t, summary),
    ...getReminderNotifications(t, data, summary, now),
  ]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_PENDING_COUNT);
}

function getStillGoingNotifications(t: Translate, { running }: LabourSummary) {
  if (!running) return [];
  return [
    {
      id: `${SCHEDULE_ID_PREFIX}stillGoing`,
      at: running.startAt + STILL_GOING_MS,
      title: t('timer.stillGoing.title'),
      body: t('timer.stillGoing.body'),
    },
  ];
}
