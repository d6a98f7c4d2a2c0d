import Joi from 'joi';
import { LANGUAGES, type PastBirth, type Profile } from '@/domain/model';
import { MAX_PREVIOUS_BIRTHS, TEXT_SCALE_RANGE } from '@/domain/profile';
import { createRecordSchema, idSchema, nullableInstantSchema } from './common';

export const profileSchema = createRecordSchema<Profile>({
  id: idSchema,
  firstBaby: Joi.boolean(),
  previousBirths: Joi.number().integer().min(0).max(MAX_PREVIOUS_BIRTHS),
  language: Joi.valid(...LANGUAGES),
  disclaimerAcceptedAt: nullableInstantSchema,
  textScale: Joi.number().min(TEXT_SCALE_RANGE.min).max(TEXT_SCALE_RANGE.max),
  dueDate: Joi.string()
    .pattern(/^\d{4}-\d{2}-\d{2}$/)
    .allow(null),
  emergencyNumber: Joi.string().allow(null),
  isSetupComplete: Joi.boolean(),
});

export const pastBirthSchema = createRecordSchema<PastBirth>({
  id: idSchema,
  startAt: nullableInstantSchema,
  birthAt: nullableInstantSchema,
  hours: Joi.number().positive(),
});
