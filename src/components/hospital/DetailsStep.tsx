import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';
import { PositionField } from './PositionField';
import type { HospitalFormControl } from './useHospitalForm';

interface DetailsStepProps {
  control: HospitalFormControl;
  isPhoneFocused: boolean;
  /** Absent when this build has no search service. */
  onOpenSearch?(): void;
}

export function DetailsStep({ control, isPhoneFocused, onOpenSearch }: DetailsStepProps) {
  const { t } = useLocalizer();
  const hasHospital = useAppState((state) => state.data.hospital !== null);
  return (
    <>
      {!onOpenSearch && !hasHospital && (
        <Notice
          icon="information-circle"
          color={colors.early}
          message={t('hospital.search.notConfigured')}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('hospital.name.label')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="driveMinutes"
        label={t('hospital.drive.label')}
        hint={t('hospital.drive.hint')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('hospital.phone.label')}
        hint={t('hospital.phone.hint')}
        inputMode="tel"
        autoComplete="off"
        autoFocus={isPhoneFocused}
      />
      <PositionField control={control} />
      {onOpenSearch && (
        <Button
          variant="outline"
          icon="search"
          label={t('hospital.search.open')}
          onPress={onOpenSearch}
        />
      )}
    </>
  );
}
