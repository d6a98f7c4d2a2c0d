import type { AppData } from './appData';

export const REMINDER_CATEGORIES = ['hydration', 'position', 'selfcare'] as const;
export type ReminderCategory = (typeof REMINDER_CATEGORIES)[number];

export const REMINDER_INTERVAL_MIN = { min: 15, max: 180 } as const;
export const REMINDER_LOG_LIMIT = 100;

export interface Reminder {
  id: string;
  category: ReminderCategory;
  intervalMin: number;
  enabled: boolean;
  lastFiredAt: number | null;
  /** When the interval last began again for a reason other than firing, such as a changed setting. */
  restartedAt: number | null;
}

export type ReminderChanges = Partial<Pick<Reminder, 'enabled' | 'intervalMin'>>;

export interface FiredReminder {
  id: string;
  labourId: string;
  category: ReminderCategory;
  firedAt: number;
}

export const DEFAULT_REMINDERS: Reminder[] = [
  createReminder('hydration', 30),
  createReminder('position', 45),
  createReminder('selfcare', 60),
];

function createReminder(category: ReminderCategory, intervalMin: number): Reminder {
  const times = { lastFiredAt: null, restartedAt: null };
  return { id: category, category, intervalMin, enabled: true, ...times };
}

/** Restarts the interval, so that a change never puts an occurrence in the past. */
export function updateReminder(
  data: AppData,
  category: ReminderCategory,
  changes: ReminderChanges,
  now: number,
): AppData {
  const reminders = data.reminders.map((reminder) =>
    reminder.category === category ? { ...reminder, ...changes, restartedAt: now } : reminder,
  );
  return { ...data, reminders };
}

/** Appends `fired`, oldest first, to the log and advances each `lastFiredAt`. */
export function recordFiredReminders(data: AppData, fired: readonly FiredReminder[]): AppData {
  const reminders = data.reminders.map((reminder) => {
    const latest = fired.findLast(({ category }) => category === reminder.category);
    return latest ? { ...reminder, lastFiredAt: latest.firedAt } : reminder;
  });
  const reminderLog = [...data.reminderLog, ...fired].slice(-REMINDER_LOG_LIMIT);
  return { ...data, reminders, reminderLog };
}
