import type { FiredReminder } from '@/domain/reminders';

export interface RemindersState {
  /** Reminders that fired without notification permission, at most one a category, oldest first. */
  banners: FiredReminder[];
}

export const INITIAL_REMINDERS_STATE: RemindersState = { banners: [] };
