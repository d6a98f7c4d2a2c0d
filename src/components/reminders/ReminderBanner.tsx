import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { dismissReminderBanner, selectReminderBanner } from '@/store/reminders/reminderActions';
import { REMINDER_APPEARANCE } from './reminderAppearance';

/** Replaces a reminder's notification while permission is not granted. Shows one at a time. */
export function ReminderBanner() {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const category = useAppState((state) => selectReminderBanner(state)?.category);
  const message = category && t(`reminders.category.${category}.body`);
  useAnnouncement(message);
  if (!category || !message) return null;
  return (
    <Notice
      {...REMINDER_APPEARANCE[category]}
      title={t(`reminders.category.${category}.title`)}
      message={message}
      onDismiss={() => dismissReminderBanner(runtime, category)}
    />
  );
}
