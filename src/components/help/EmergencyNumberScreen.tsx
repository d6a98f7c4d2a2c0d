import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { navigateBack } from '@/components/layout/BackButton';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { createJoiResolver } from '@/components/ui/createJoiResolver';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { getDefaultEmergencyNumber } from '@/domain/emergencyNumber';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Translate } from '@/i18n/translator';
import { saveEmergencyNumber } from '@/store/callActions';
import { useEmergencyNumber } from './useEmergencyNumber';

function createFormSchema(t: Translate) {
  return Joi.object({
    phoneNumber: Joi.string()
      .trim()
      .custom((text: string, helpers) => parsePhoneNumber(text) ?? helpers.error('any.invalid'))
      .messages({
        'string.empty': t('help.number.errors.empty'),
        'any.invalid': t('help.number.errors.invalid'),
      }),
  });
}

export function EmergencyNumberScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const { phoneNumber, origin } = useEmergencyNumber();
  const defaultNumber = useAppState(
    ({ deviceSettings }) => getDefaultEmergencyNumber(deviceSettings.regionCode).phoneNumber,
  );
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { phoneNumber },
    resolver: createJoiResolver(createFormSchema(t)),
  });
  const save = handleSubmit((values) => {
    saveEmergencyNumber(runtime, values.phoneNumber);
    navigateBack();
  });
  const resetNumber = () => {
    setValue('phoneNumber', defaultNumber);
    return save();
  };
  return (
    <DetailScreen
      title={t('help.number.title')}
      footer={<Button label={t('common.save')} onPress={() => save()} />}
    >
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('help.number.label')}
        keyboardType="phone-pad"
        autoComplete="off"
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
      <Text>{t('help.number.explanation')}</Text>
      {origin === 'custom' && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('help.number.reset', { phoneNumber: defaultNumber })}
          onPress={resetNumber}
        />
      )}
      <UnsavedChangesGuard control={control} />
    </DetailScreen>
  );
}
