import {
  updateReminder,
  type FiredReminder,
  type ReminderCategory,
  type ReminderChanges,
} from '@/domain/reminders';
import type { Runtime } from '../runtime';
import type { AppState } from '../state';
import { updateData } from '../updateData';

export function changeReminder(
  runtime: Runtime,
  category: ReminderCategory,
  changes: ReminderChanges,
): void {
  const now = runtime.services.clock.getNow();
  updateData(runtime, (data) => updateReminder(data, category, changes, now));
  if (changes.enabled === false) dismissReminderBanner(runtime, category);
}

export function dismissReminderBanner({ store }: Runtime, category: ReminderCategory): void {
  const banners = store.getState().reminders.banners.filter((other) => other.category !== category);
  store.setState({ reminders: { banners } });
}

/** Like a notification, a banner waits during a contraction and ends with the labour. */
export function selectReminderBanner({ reminders, summary }: AppState): FiredReminder | null {
  if (summary.running || summary.isDormant) return null;
  return reminders.banners.find(({ labourId }) => labourId === summary.labour?.id) ?? null;
}
