import Joi from 'joi';
import { INTENSITY_RANGE } from '@/domain/contractions';

export interface LoggedContraction {
  startOffsetSec: number;
  durationSec: number;
  intensity: number | null;
}

export interface LabourLog {
  firstBaby: boolean;
  pastBirthHours: number[];
  contractions: LoggedContraction[];
  /** Provenance, which the replay ignores. */
  source?: unknown;
  licence?: unknown;
  notes?: unknown;
}

const DEFAULT_DURATION_SEC = 45;
const MAX_OFFSET_SEC = 365 * 24 * 3600;

const secondsSchema = Joi.number().min(0).max(MAX_OFFSET_SEC);

const logSchema = Joi.object<LabourLog>({
  firstBaby: Joi.boolean().empty(null).default(true),
  pastBirthHours: Joi.array().items(Joi.number().positive()).empty(null).default([]),
  contractions: Joi.array()
    .items(
      Joi.object({
        startOffsetSec: secondsSchema.required(),
        durationSec: secondsSchema.empty(null).default(DEFAULT_DURATION_SEC),
        intensity: Joi.number()
          .integer()
          .min(INTENSITY_RANGE.min)
          .max(INTENSITY_RANGE.max)
          .allow(null)
          .default(null),
      }),
    )
    .required(),
  source: Joi.any(),
  licence: Joi.any(),
  notes: Joi.any(),
})
  .label('log')
  .required();

/** Throws an error that names the invalid field. An unknown key is refused, since it may be a typo. */
export function parseLog(text: string): LabourLog {
  const { value, error } = logSchema.validate(JSON.parse(text));
  if (error) throw new Error(error.message);
  return value;
}
