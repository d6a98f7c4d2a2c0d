import { Controller, useWatch, type Control } from 'react-hook-form';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { MAX_PREVIOUS_BIRTHS } from '@/domain/profile';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ProfileFormValues } from './useProfileForm';

interface ProfileFieldsProps {
  control: Control<ProfileFormValues>;
}

export function ProfileFields({ control }: ProfileFieldsProps) {
  const { t } = useLocalizer();
  const [firstBaby, hasDueDate] = useWatch({ control, name: ['firstBaby', 'hasDueDate'] });
  const options = [
    { value: true, label: t('profile.yes') },
    { value: false, label: t('profile.no') },
  ];
  return (
    <>
      <Controller
        control={control}
        name="firstBaby"
        render={({ field }) => (
          <Field label={t('profile.firstBaby')} hint={t('onboarding.firstBaby.body')}>
            <SegmentedControl
              label={t('profile.firstBaby')}
              options={options}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {!firstBaby && (
        <>
          <Controller
            control={control}
            name="previousBirths"
            render={({ field }) => (
              <Stepper
                label={t('profile.previousBirths')}
                value={field.value}
                min={1}
                max={MAX_PREVIOUS_BIRTHS}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name="previousLabourHours"
            label={t('profile.previousHours')}
            hint={t('profile.previousHoursHint')}
            inputMode="decimal"
            returnKeyType="done"
          />
        </>
      )}
      <Controller
        control={control}
        name="hasDueDate"
        render={({ field }) => (
          <ListGroup>
            <SwitchRow
              icon="calendar"
              title={t('profile.hasDueDate')}
              subtitle={t('profile.hasDueDateHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          </ListGroup>
        )}
      />
      {hasDueDate && (
        <Controller
          control={control}
          name="dueAt"
          render={({ field, fieldState }) => (
            <DateTimeField
              isDateOnly
              label={t('profile.dueDate')}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <UnsavedChangesGuard control={control} />
    </>
  );
}
