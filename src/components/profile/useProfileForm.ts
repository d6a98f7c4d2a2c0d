import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { createJoiResolver } from '@/components/ui/createJoiResolver';
import { parseDecimal } from '@/domain/parseDecimal';
import { getProfileAnswers, type ProfileAnswers } from '@/domain/profile';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Localizer } from '@/i18n/localizer';
import { formatDecimal } from '@/presenters/formatNumber';
import { saveProfile } from '@/store/profileActions';
import { createHoursSchema } from './createHoursSchema';

const DUE_DATE_MONTH_OFFSETS = { min: -2, max: 10 };

export interface ProfileFormValues {
  firstBaby: boolean;
  previousBirths: number;
  previousLabourHours: string;
  hasDueDate: boolean;
  dueAt: number;
}

function createProfileSchema(localizer: Localizer, now: number) {
  const { t } = localizer;
  return Joi.object({
    firstBaby: Joi.boolean(),
    previousBirths: Joi.number(),
    previousLabourHours: Joi.when('firstBaby', {
      is: false,
      then: createHoursSchema(localizer).allow(''),
    }),
    hasDueDate: Joi.boolean(),
    dueAt: Joi.when('hasDueDate', {
      is: true,
      then: Joi.number()
        .min(addMonths(now, DUE_DATE_MONTH_OFFSETS.min).getTime())
        .message(t('profile.errors.dueDatePast'))
        .max(addMonths(now, DUE_DATE_MONTH_OFFSETS.max).getTime())
        .message(t('profile.errors.dueDateFuture')),
    }),
  });
}

function getFormValues(
  localizer: Localizer,
  answers: ProfileAnswers,
  now: number,
): ProfileFormValues {
  const { firstBaby, previousBirths, previousLabourHours: hours, dueDate } = answers;
  return {
    firstBaby,
    previousBirths: Math.max(1, previousBirths),
    previousLabourHours: hours === null ? '' : formatDecimal(localizer, hours, 2),
    hasDueDate: dueDate !== null,
    dueAt: dueDate === null ? now : parseISO(dueDate).getTime(),
  };
}

/** The profile questions, shared by onboarding and Settings. */
export function useProfileForm(onSaved: () => void) {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { data, now } = runtime.store.getState();
  const { control, handleSubmit } = useForm<ProfileFormValues>({
    defaultValues: getFormValues(localizer, getProfileAnswers(data), now),
    resolver: createJoiResolver(createProfileSchema(localizer, now)),
  });
  const save = handleSubmit((values) => {
    saveProfile(runtime, {
      firstBaby: values.firstBaby,
      previousBirths: values.previousBirths,
      previousLabourHours: parseDecimal(values.previousLabourHours),
      dueDate: values.hasDueDate ? lightFormat(values.dueAt, 'yyyy-MM-dd') : null,
    });
    onSaved();
  });
  return { control, save };
}
