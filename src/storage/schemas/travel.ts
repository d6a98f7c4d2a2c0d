import Joi from 'joi';
import { MAX_LATITUDE, MAX_LONGITUDE } from '@/domain/coordinates';
import { DRIVE_MINUTES_RANGE, MAX_HOSPITAL_NAME_LENGTH } from '@/domain/hospital';
import { WEATHER_SEVERITIES, type Hospital, type WeatherCache } from '@/domain/model';
import { createRecordSchema, idSchema, instantSchema } from './common';

export const hospitalNameSchema = Joi.string().max(MAX_HOSPITAL_NAME_LENGTH);
export const driveMinutesSchema = Joi.number()
  .integer()
  .min(DRIVE_MINUTES_RANGE.min)
  .max(DRIVE_MINUTES_RANGE.max);

export const hospitalSchema = createRecordSchema<Hospital>({
  id: idSchema,
  name: hospitalNameSchema,
  lat: Joi.number().min(-MAX_LATITUDE).max(MAX_LATITUDE).allow(null),
  lon: Joi.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE).allow(null),
  driveMinutes: driveMinutesSchema,
  phoneNumber: Joi.string().allow(null),
  source: Joi.valid('search', 'manual'),
});

export const weatherSchema = createRecordSchema<WeatherCache>({
  severity: Joi.valid(...WEATHER_SEVERITIES),
  summary: Joi.string().allow(''),
  fetchedAt: instantSchema,
  isUsable: Joi.boolean(),
});
