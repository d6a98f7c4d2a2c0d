import Joi from 'joi';
import { BREATHING_PATTERNS, type BreathingSettings } from '@/domain/breathing';
import {
  REMINDER_CATEGORIES,
  REMINDER_INTERVAL_MIN,
  type FiredReminder,
  type Reminder,
} from '@/domain/reminders';
import { createRecordSchema, idSchema, instantSchema, nullableInstantSchema } from './common';

export const reminderSchema = createRecordSchema<Reminder>({
  id: idSchema,
  category: Joi.valid(...REMINDER_CATEGORIES),
  intervalMin: Joi.number().integer().min(REMINDER_INTERVAL_MIN.min).max(REMINDER_INTERVAL_MIN.max),
  enabled: Joi.boolean(),
  lastFiredAt: nullableInstantSchema,
  restartedAt: nullableInstantSchema,
});

export const firedReminderSchema = createRecordSchema<FiredReminder>({
  id: idSchema,
  labourId: idSchema,
  category: Joi.valid(...REMINDER_CATEGORIES),
  firedAt: instantSchema,
});

export const breathingSettingsSchema = createRecordSchema<BreathingSettings>({
  pattern: Joi.valid(...BREATHING_PATTERNS),
  hasHaptics: Joi.boolean(),
  hasSpokenCues: Joi.boolean(),
});
