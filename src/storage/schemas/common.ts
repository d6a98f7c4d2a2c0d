import Joi from 'joi';

export const idSchema = Joi.string();
export const instantSchema = Joi.number();
export const nullableInstantSchema = instantSchema.allow(null);

/** A stored record: every key is required, and no value is coerced. */
export function createRecordSchema<T>(keys: Record<keyof T, Joi.Schema>): Joi.ObjectSchema<T> {
  return Joi.object(keys).prefs({ presence: 'required', convert: false });
}
