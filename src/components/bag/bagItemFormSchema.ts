import Joi from 'joi';
import { MAX_BAG_LABEL_LENGTH } from '@/domain/bag';
import type { BagItemFields } from '@/domain/bagEditing';
import type { Translate } from '@/i18n/translator';
import { bagGroupSchema, customLabelSchema } from '@/storage/schemas/bag';

export function createBagItemFormSchema(t: Translate) {
  return Joi.object<BagItemFields>({
    label: customLabelSchema
      .normalize()
      .trim()
      .replace(/\s+/g, ' ')
      .messages({
        'string.empty': t('bag.form.errors.empty'),
        'string.max': t('bag.form.errors.tooLong', { max: MAX_BAG_LABEL_LENGTH }),
      }),
    group: bagGroupSchema,
  });
}
