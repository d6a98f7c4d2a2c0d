import Joi from 'joi';
import { serializeCoordinates, type Coordinates } from '@/domain/coordinates';
import {
  DRIVE_MINUTES_RANGE,
  getHospitalCoordinates,
  MAX_HOSPITAL_NAME_LENGTH,
} from '@/domain/hospital';
import type { Hospital } from '@/domain/model';
import { parseCoordinates } from '@/domain/parseCoordinates';
import { parseDecimal } from '@/domain/parseDecimal';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import type { Localizer } from '@/i18n/localizer';
import { driveMinutesSchema, hospitalNameSchema } from '@/storage/schemas/travel';

export type HospitalFormValues = Record<keyof HospitalFormOutput, string>;

export interface HospitalFormOutput {
  name: string;
  driveMinutes: number;
  phoneNumber: string | null;
  position: Coordinates | null;
}

const MINUTES_SUFFIX = /min[a-z]*\.?$/i;

export function formatPositionValue(coordinates: Coordinates | null): string {
  return coordinates ? serializeCoordinates(coordinates, ', ') : '';
}

export function getFormValues(hospital: Hospital | null): HospitalFormValues {
  return {
    name: hospital?.name ?? '',
    driveMinutes: String(hospital?.driveMinutes ?? ''),
    phoneNumber: hospital?.phoneNumber ?? '',
    position: formatPositionValue(hospital && getHospitalCoordinates(hospital)),
  };
}

export function createHospitalFormSchema({ t, language }: Localizer) {
  const driveMessage = t('hospital.drive.invalid', DRIVE_MINUTES_RANGE);
  const requiredText = Joi.string().trim();
  const optionalText = requiredText.empty('').default(null);
  return Joi.object<HospitalFormOutput>({
    name: hospitalNameSchema.trim().messages({
      'string.empty': t('hospital.name.missing'),
      'string.max': t('hospital.name.tooLong', { max: MAX_HOSPITAL_NAME_LENGTH }),
    }),
    driveMinutes: requiredText
      .custom((text: string, helpers) => {
        const minutes = parseDecimal(text.replace(MINUTES_SUFFIX, ''));
        const { error } = driveMinutesSchema.validate(minutes);
        return error ? helpers.message({ custom: driveMessage }) : minutes;
      })
      .messages({ 'string.empty': driveMessage }),
    phoneNumber: optionalText.custom(
      (text: string, helpers) =>
        parsePhoneNumber(text) ?? helpers.message({ custom: t('hospital.phone.invalid') }),
    ),
    position: optionalText.custom((text: string, helpers) => {
      const result = parseCoordinates(text, language);
      return 'error' in result
        ? helpers.message({ custom: t(`hospital.position.errors.${result.error}`) })
        : result.coordinates;
    }),
  });
}
