import { startOfHour } from 'date-fns/startOfHour';
import { subYears } from 'date-fns/subYears';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { navigateBack } from '@/components/layout/BackButton';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { getLabourHours } from '@/domain/labourEnd';
import type { PastBirth } from '@/domain/model';
import { parseDecimal } from '@/domain/parseDecimal';
import { HOUR_MS } from '@/domain/time';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Localizer } from '@/i18n/localizer';
import { formatDecimal } from '@/presenters/formatNumber';
import { createId } from '@/store/createId';
import { savePastBirth } from '@/store/pastBirthActions';
import { colors } from '@/theme/tokens';
import { BirthTimesFields } from './BirthTimesFields';
import { DeleteRecordButton } from './DeleteRecordButton';
import { useBirthForm, type BirthFormValues } from './useBirthForm';

const DEFAULT_LABOUR_HOURS = 8;

/** Edits `stored`, or adds a past birth when that is null. */
export function PastBirthForm({ stored }: { stored: PastBirth | null }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const runtime = useRuntime();
  const [openedAt] = useState(() => runtime.services.clock.getNow());
  const isTimed = useAppState(({ data }) => data.labours.some(({ id }) => id === stored?.id));
  const { control, handleSubmit, reset } = useBirthForm(getFormValues(localizer, stored, openedAt));
  const { field: mode } = useController({ control, name: 'hasDates' });
  // A double tap on Save then replaces the new record instead of adding a second one.
  const [id] = useState(() => stored?.id ?? createId(openedAt));

  const submitForm = handleSubmit(({ hasDates, startAt, birthAt, hours }) => {
    savePastBirth(
      runtime,
      hasDates
        ? { id, startAt, birthAt, hours: getLabourHours({ startAt, birthAt }) }
        : { id, startAt: null, birthAt: null, hours: Number(parseDecimal(hours)) },
    );
    navigateBack();
  });

  return (
    <DetailScreen
      title={t(stored ? 'pastBirths.form.title' : 'pastBirths.add')}
      accent={colors.running}
      footer={
        <Button
          accent={colors.running}
          label={t('common.save')}
          onPress={() => void submitForm()}
        />
      }
    >
      {!isTimed && (
        <SegmentedControl
          label={t('pastBirths.form.mode')}
          options={[
            { value: true, label: t('pastBirths.form.withDates') },
            { value: false, label: t('pastBirths.form.hoursOnly') },
          ]}
          value={mode.value}
          accent={colors.running}
          onChange={mode.onChange}
        />
      )}
      {mode.value ? (
        <BirthTimesFields control={control} isBirthLinked={!stored?.birthAt} />
      ) : (
        <FormTextField
          control={control}
          name="hours"
          label={t('pastBirths.form.hours')}
          hint={t('pastBirths.form.hoursHint')}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      {stored && !isTimed && (
        <DeleteRecordButton id={id} contractionCount={0} onDelete={() => reset()} />
      )}
      <UnsavedChangesGuard control={control} />
    </DetailScreen>
  );
}

/** Dates that are not known start from a year before `now`. */
function getFormValues(
  localizer: Localizer,
  stored: PastBirth | null,
  now: number,
): BirthFormValues {
  const birthAt = stored?.birthAt ?? startOfHour(subYears(now, 1)).getTime();
  const lengthMs = Math.round((stored?.hours ?? DEFAULT_LABOUR_HOURS) * HOUR_MS);
  return {
    hasDates: stored?.birthAt !== null,
    startAt: stored?.startAt ?? birthAt - lengthMs,
    birthAt,
    hours: stored ? formatDecimal(localizer, stored.hours, 2) : '',
  };
}
