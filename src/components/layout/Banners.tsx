import { useIsFocused } from 'expo-router';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { StorageNotice } from './StorageNotice';

/** App-wide messages, at the top of the focused screen's content. */
export function Banners() {
  if (!useIsFocused()) return null;
  return (
    <>
      <StorageNotice />
      <ReminderBanner />
    </>
  );
}
