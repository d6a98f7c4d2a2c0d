import Joi from 'joi';
import { BAG_GROUPS, type BagItem } from '@/domain/bag';
import { createRecordSchema, idSchema } from './common';

export const bagItemSchema = createRecordSchema<BagItem>({
  id: idSchema,
  group: Joi.valid(...BAG_GROUPS),
  label: Joi.string().max(60),
  checked: Joi.boolean(),
  builtIn: Joi.boolean(),
  order: Joi.number().integer(),
});
