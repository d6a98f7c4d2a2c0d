import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { createJoiResolver } from '@/components/ui/createJoiResolver';
import { isDifferentSite, type HospitalMatch } from '@/domain/hospital';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { saveHospital } from '@/store/travel/travelActions';
import {
  createHospitalFormSchema,
  formatPositionValue,
  getFormValues,
  type HospitalFormOutput,
  type HospitalFormValues,
} from './hospitalFormSchema';

export type HospitalFormControl = Control<HospitalFormValues, unknown, HospitalFormOutput>;
export function useHospitalForm(onSaved: () => void) {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const hospital = useAppState((state) => state.data.hospital);
  const [selectedMatch, setSelectedMatch] = useState<HospitalMatch | null>(null);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    defaultValues: getFormValues(hospital),
    resolver: createJoiResolver<HospitalFormValues, HospitalFormOutput>(
      createHospitalFormSchema(localizer),
    ),
  });
  const { isDirty, dirtyFields, isSubmitted } = formState;

  function fillField(name: keyof HospitalFormValues, value: string) {
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function applyMatch(match: HospitalMatch) {
    setSelectedMatch(match);
    fillField('name', match.name);
    fillField('position', formatPositionValue(match));
    if (!hospital || !isDifferentSite(hospital, match)) return;
    // The stored number and drive time belong to another hospital; what was just typed stays.
    for (const name of ['phoneNumber', 'driveMinutes'] as const) {
      if (!dirtyFields[name]) fillField(name, '');
    }
  }

  function suggestName(name: string) {
    if (getValues('name') === '') fillField('name', name);
  }

  const submit = handleSubmit(({ position, ...details }) => {
    const { lat = null, lon = null } = position ?? {};
    const match = selectedMatch ?? (hospital?.source === 'search' ? hospital : null);
    const source = match?.lat === lat && match.lon === lon ? 'search' : 'manual';
    saveHospital(runtime, { ...details, lat, lon, source });
    onSaved();
  });

  return { control, isDirty, applyMatch, suggestName, submit };
}
