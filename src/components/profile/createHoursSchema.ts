import Joi from 'joi';
import { parseDecimal } from '@/domain/parseDecimal';
import { PREVIOUS_LABOUR_HOURS_RANGE } from '@/domain/profile';
import type { Localizer } from '@/i18n/localizer';
import { formatDecimal } from '@/presenters/formatNumber';

/** Accepts the typed length of a labour, such as `7,5`, when `parseDecimal` reads it as hours in range. */
export function createHoursSchema(localizer: Localizer) {
  const { t } = localizer;
  const { min, max } = PREVIOUS_LABOUR_HOURS_RANGE;
  return Joi.string()
    .trim()
    .custom((text: string, helpers) => {
      const hours = parseDecimal(text);
      if (hours === null) return helpers.error('hours.format');
      return hours < min || hours > max ? helpers.error('hours.range') : text;
    })
    .messages({
      'hours.range': t('profile.errors.hoursRange', { min: formatDecimal(localizer, min), max }),
      '*': t('profile.errors.hoursFormat'),
    });
}
