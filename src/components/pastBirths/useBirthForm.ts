import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { validateBirthTimes, type BirthTimes } from '@/domain/labourEnd';
import { parseDecimal } from '@/domain/parseDecimal';
import { PREVIOUS_LABOUR_HOURS_RANGE } from '@/domain/profile';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Localizer } from '@/i18n/localizer';
import { formatDecimal } from '@/presenters/formatNumber';

export interface BirthFormValues extends BirthTimes {
  /** True validates `startAt` and `birthAt`; false validates `hours`. */
  hasDates: boolean;
  /** Submitted with a decimal point. */
  hours: string;
}

/** The form behind both "Baby born" and a past birth. */
export function useBirthForm(defaultValues: BirthFormValues) {
  const localizer = useLocalizer();
  const { clock } = useRuntime().services;
  return useForm<BirthFormValues>({
    defaultValues,
    resolver: joiResolver(createBirthFormSchema(localizer, () => clock.getNow())),
  });
}

function createBirthFormSchema(localizer: Localizer, getNow: () => number): Joi.ObjectSchema {
  const { t } = localizer;
  const { min, max } = PREVIOUS_LABOUR_HOURS_RANGE;
  const birthAtSchema = Joi.number().custom((birthAt: number, helpers) => {
    const [{ startAt }] = helpers.state.ancestors;
    const error = validateBirthTimes({ startAt, birthAt }, getNow());
    return error ? helpers.message({ custom: t(`pastBirths.error.${error}`, { max }) }) : birthAt;
  });
  const hoursSchema = Joi.any().custom((text: string, helpers) => {
    const hours = parseDecimal(text);
    if (hours !== null && hours >= min && hours <= max) return String(hours);
    const range = { min: formatDecimal(localizer, min), max };
    return helpers.message({ custom: t('pastBirths.error.hours', range) });
  });
  return Joi.object({
    hasDates: Joi.boolean(),
    startAt: Joi.number(),
    birthAt: Joi.when('hasDates', { is: true, then: birthAtSchema }),
    hours: Joi.when('hasDates', { is: false, then: hoursSchema }),
  });
}
