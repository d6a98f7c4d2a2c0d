import Joi from 'joi';
import {
  BAG_GROUPS,
  createBuiltInBagItems,
  MAX_BAG_LABEL_LENGTH,
  type BagItem,
} from '@/domain/bag';
import { createRecordSchema, idSchema } from './common';

export const bagGroupSchema = Joi.valid(...BAG_GROUPS);
export const customLabelSchema = Joi.string().max(MAX_BAG_LABEL_LENGTH);
const builtInLabelSchema = Joi.valid(...createBuiltInBagItems().map(({ label }) => label));

export const bagItemSchema = createRecordSchema<BagItem>({
  id: idSchema,
  group: bagGroupSchema,
  label: Joi.when('builtIn', { is: true, then: builtInLabelSchema, otherwise: customLabelSchema }),
  checked: Joi.boolean(),
  builtIn: Joi.boolean(),
  order: Joi.number().integer(),
});
