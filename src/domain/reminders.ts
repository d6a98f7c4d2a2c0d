export const REMINDER_CATEGORIES = ['hydration', 'position', 'selfcare'] as const;
export type ReminderCategory = (typeof REMINDER_CATEGORIES)[number];

export const REMINDER_INTERVAL_MIN = { min: 15, max: 180 } as const;

export interface Reminder {
  id: string;
  category: ReminderCategory;
  intervalMin: number;
  enabled: boolean;
  lastFiredAt: number | null;
}

export interface FiredReminder {
  id: string;
  labourId: string;
  category: ReminderCategory;
  firedAt: number;
}

export const DEFAULT_REMINDERS: Reminder[] = [
  { id: 'hydration', category: 'hydration', intervalMin: 30, enabled: true, lastFiredAt: null },
  { id: 'position', category: 'position', intervalMin: 45, enabled: true, lastFiredAt: null },
  { id: 'selfcare', category: 'selfcare', intervalMin: 60, enabled: true, lastFiredAt: null },
];
