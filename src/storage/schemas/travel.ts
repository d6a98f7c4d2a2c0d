import Joi from 'joi';
import { WEATHER_SEVERITIES, type Hospital, type WeatherCache } from '@/domain/model';
import { createRecordSchema, idSchema, instantSchema } from './common';

export const hospitalSchema = createRecordSchema<Hospital>({
  id: idSchema,
  name: Joi.string().max(80),
  lat: Joi.number().min(-90).max(90).allow(null),
  lon: Joi.number().min(-180).max(180).allow(null),
  driveMinutes: Joi.number().integer().min(1).max(240),
  phoneNumber: Joi.string().allow(null),
  source: Joi.valid('search', 'manual'),
});

export const weatherSchema = createRecordSchema<WeatherCache>({
  severity: Joi.valid(...WEATHER_SEVERITIES),
  summary: Joi.string().allow(''),
  fetchedAt: instantSchema,
  isUsable: Joi.boolean(),
});
