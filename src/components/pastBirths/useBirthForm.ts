import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { createHoursSchema } from '@/components/profile/createHoursSchema';
import { createJoiResolver } from '@/components/ui/createJoiResolver';
import { validateBirthTimes, type BirthTimes } from '@/domain/labourEnd';
import { PREVIOUS_LABOUR_HOURS_RANGE } from '@/domain/profile';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Localizer } from '@/i18n/localizer';

export interface BirthFormValues extends BirthTimes {
  /** True validates `startAt` and `birthAt`; false validates `hours`. */
  hasDates: boolean;
  hours: string;
}

/** The form behind both "Baby born" and a past birth. */
export function useBirthForm(defaultValues: BirthFormValues) {
  const localizer = useLocalizer();
  const { clock } = useRuntime().services;
  return useForm<BirthFormValues>({
    defaultValues,
    resolver: createJoiResolver(createBirthFormSchema(localizer, () => clock.getNow())),
  });
}

function createBirthFormSchema(localizer: Localizer, getNow: () => number): Joi.ObjectSchema {
  const { t } = localizer;
  const { max } = PREVIOUS_LABOUR_HOURS_RANGE;
  const birthAtSchema = Joi.number().custom((birthAt: number, helpers) => {
    const [{ startAt }] = helpers.state.ancestors;
    const error = validateBirthTimes({ startAt, birthAt }, getNow());
    return error ? helpers.message({ custom: t(`pastBirths.error.${error}`, { max }) }) : birthAt;
  });
  return Joi.object({
    hasDates: Joi.boolean(),
    startAt: Joi.number(),
    birthAt: Joi.when('hasDates', { is: true, then: birthAtSchema }),
    hours: Joi.when('hasDates', { is: false, then: createHoursSchema(localizer) }),
  });
}
