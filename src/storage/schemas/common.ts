import Joi from 'joi';

export const idSchema = Joi.string();
export const instantSchema = Joi.number();
export const nullableInstantSchema = instantSchema.allow(null);

/** For stored records: every key is required, and no value is coerced. */
export const RECORD_OPTIONS: Joi.ValidationOptions = { presence: 'required', convert: false };

/** Fails to compile unless `keys` covers exactly the fields of `T`. */
export function createRecordSchema<T>(keys: Record<keyof T, Joi.Schema>): Joi.ObjectSchema<T> {
  return Joi.object(keys);
}
