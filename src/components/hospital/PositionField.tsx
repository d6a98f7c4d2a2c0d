import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { parseCoordinates } from '@/domain/parseCoordinates';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { formatCoordinates } from '@/presenters/formatPosition';
import { LocationPermissionRow } from './LocationPermissionRow';
import type { HospitalFormControl } from './useHospitalForm';
import { useLocationPermission } from './useLocationPermission';

/** One field for both values, since they are pasted as a pair. Its hint says how it was read. */
export function PositionField({ control }: { control: HospitalFormControl }) {
  const { weatherSource } = useRuntime().services;
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const permission = useLocationPermission();
  const text = useWatch({ control, name: 'position' }).trim();
  const result = text === '' ? null : parseCoordinates(text, language);

  function getHint() {
    if (result && 'coordinates' in result) return formatCoordinates(localizer, result.coordinates);
    return result?.error === 'linkWithoutPosition'
      ? t('hospital.position.errors.linkWithoutPosition')
      : t('hospital.position.hint');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="position"
        label={t('hospital.position.label')}
        hint={getHint()}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {!result && weatherSource.isConfigured && (
        <LocationPermissionRow
          permission={permission}
          title={t('hospital.location.weather')}
          privacyNote={t('hospital.location.weatherNote')}
        />
      )}
    </>
  );
}
