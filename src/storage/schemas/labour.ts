import Joi from 'joi';
import { INTENSITY_RANGE, MAX_DURATION_MS } from '@/domain/contractions';
import {
  ALERT_TYPES,
  PHASES,
  SOURCES,
  WATERS_COLOURS,
  type Contraction,
  type Departure,
  type Labour,
  type Prediction,
} from '@/domain/model';
import { createRecordSchema, idSchema, instantSchema, nullableInstantSchema } from './common';

const countSchema = Joi.number().integer().min(0);
const alertTypesSchema = Joi.array().items(Joi.valid(...ALERT_TYPES).optional());

export const labourSchema = createRecordSchema<Labour>({
  id: idSchema,
  startedAt: instantSchema,
  endedAt: nullableInstantSchema,
  birthAt: nullableInstantSchema,
  status: Joi.valid('active', 'completed', 'cancelled'),
  phase: Joi.valid(...PHASES),
  arrivedAt: nullableInstantSchema,
  waters: Joi.object({ brokeAt: instantSchema, colour: Joi.valid(...WATERS_COLOURS) }).allow(null),
  notifiedAlertTypes: alertTypesSchema,
  dismissedAlertTypes: alertTypesSchema,
  alertsEvaluatedAt: nullableInstantSchema,
});

export const contractionSchema = createRecordSchema<Contraction>({
  id: idSchema,
  labourId: idSchema,
  startAt: instantSchema,
  endAt: nullableInstantSchema,
  durationSec: countSchema,
  intervalSec: countSchema.allow(null),
  intensity: Joi.number().integer().min(INTENSITY_RANGE.min).max(INTENSITY_RANGE.max).allow(null),
  source: Joi.valid(...SOURCES),
  isDurationUnreliable: Joi.boolean(),
}).custom((contraction: Contraction, helpers) => {
  const durationMs = (contraction.endAt ?? contraction.startAt) - contraction.startAt;
  return durationMs < 0 || durationMs > MAX_DURATION_MS
    ? helpers.error('any.invalid')
    : contraction;
});

export const predictionSchema = createRecordSchema<Prediction>({
  labourId: idSchema,
  computedAt: instantSchema,
  etaEarliest: instantSchema,
  etaLatest: instantSchema,
  confidence: countSchema.max(100),
});

export const departureSchema = createRecordSchema<Departure>({
  labourId: idSchema,
  leaveBy: instantSchema,
  weatherBufferMin: countSchema,
  trafficBufferMin: countSchema,
  weatherFetchedAt: nullableInstantSchema,
  alertSummary: Joi.string().allow(null, ''),
});
