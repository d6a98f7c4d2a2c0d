import { ReminderSettingsScreen } from '@/components/reminders/ReminderSettingsScreen';

export default function ReminderSettingsRoute() {
  return <ReminderSettingsScreen />;
}
