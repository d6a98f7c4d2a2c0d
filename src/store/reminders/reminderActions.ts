import {
  updateReminder,
  type FiredReminder,
  type ReminderCategory,
  type ReminderChanges,
} from '@/domain/reminders';
import { logError } from '@/services/logError';
import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';
import type { AppState } from '../state';
import { showToast } from '../toastActions';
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

export function openNotificationSettings(runtime: Runtime): void {
  runtime.services.links.openSettings().catch((error) => reportSettingsError(runtime, error));
}

export function openExactAlarmSettings(runtime: Runtime): void {
  runtime.services.nativeBridge
    .openExactAlarmSettings()
    .catch((error) => reportSettingsError(runtime, error));
}

function reportSettingsError(runtime: Runtime, error: unknown): void {
  logError('System settings', error);
  showToast(runtime, selectTranslator(runtime.store.getState())('reminders.settingsFailed'));
}
