import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Reminder } from '@/domain/reminders';
import { getReminderOccurrences } from '@/domain/reminderSchedule';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Localizer } from '@/i18n/localizer';
import { formatClockTime } from '@/presenters/formatTime';
import { changeReminder } from '@/store/reminders/reminderActions';
import type { AppState } from '@/store/state';
import { REMINDER_APPEARANCE } from './reminderAppearance';

export function ReminderSwitch({ reminder }: { reminder: Reminder }) {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { category, enabled } = reminder;
  const subtitle = useAppState((state) => getStatusText(localizer, reminder, state));
  return (
    <SwitchRow
      {...REMINDER_APPEARANCE[category]}
      title={localizer.t(`reminders.category.${category}.title`)}
      subtitle={subtitle}
      isOn={enabled}
      onChange={(isOn) => changeReminder(runtime, category, { enabled: isOn })}
    />
  );
}

function getStatusText(localizer: Localizer, reminder: Reminder, { summary, now }: AppState) {
  const { t } = localizer;
  if (!reminder.enabled) return t('reminders.off');
  const interval = t('format.minutes', { value: reminder.intervalMin });
  const every = t('reminders.every', { interval });
  const next = getReminderOccurrences([reminder], summary).find(({ deliverAt }) => deliverAt > now);
  if (!next) return every;
  const nextText =
    summary.running && next.dueAt <= now
      ? t('reminders.afterContraction')
      : t('reminders.nextAt', { time: formatClockTime(localizer, next.dueAt) });
  return `${every} · ${nextText}`;
}
