import type Joi from 'joi';
import type { AppData } from '@/domain/appData';
import { bagItemSchema } from './schemas/bag';
import { breathingSettingsSchema, firedReminderSchema, reminderSchema } from './schemas/coach';
import {
  contractionSchema,
  departureSchema,
  labourSchema,
  predictionSchema,
} from './schemas/labour';
import { pastBirthSchema, profileSchema } from './schemas/profile';
import { hospitalSchema, weatherSchema } from './schemas/travel';

export const KEY_PREFIX = 'albora:';

/** `appliedCommandIds` is stored in the contractions document. */
export type CollectionName = Exclude<keyof AppData, 'appliedCommandIds'>;

/**
 * The record schema of each collection, in write order. A past birth precedes the labour that it
 * ends, and contractions come last, so that a kill between two writes loses neither.
 */
export const RECORD_SCHEMAS: Record<CollectionName, Joi.Schema> = {
  pastBirths: pastBirthSchema,
  labours: labourSchema,
  profile: profileSchema,
  hospital: hospitalSchema,
  weather: weatherSchema,
  predictions: predictionSchema,
  departures: departureSchema,
  reminders: reminderSchema,
  reminderLog: firedReminderSchema,
  bagItems: bagItemSchema,
  breathingSettings: breathingSettingsSchema,
  contractions: contractionSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export function getStorageKey(name: CollectionName): string {
  return `${KEY_PREFIX}${name}`;
}

export function hasCollectionChanged(name: CollectionName, a: AppData, b: AppData): boolean {
  const haveIdsChanged = name === 'contractions' && a.appliedCommandIds !== b.appliedCommandIds;
  return a[name] !== b[name] || haveIdsChanged;
}
