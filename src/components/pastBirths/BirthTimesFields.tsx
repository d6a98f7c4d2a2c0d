import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { MINUTE_MS } from '@/domain/time';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatHoursAndMinutes } from '@/presenters/formatDuration';
import type { BirthFormValues } from './useBirthForm';

interface BirthTimesFieldsProps {
  control: Control<BirthFormValues>;
  /** Moves the birth with the start until the user picks it, which saves a second long scroll. */
  isBirthLinked?: boolean;
}

export function BirthTimesFields({ control, isBirthLinked }: BirthTimesFieldsProps) {
  const { t } = useLocalizer();
  const start = useController({ control, name: 'startAt', rules: { deps: 'birthAt' } });
  const birth = useController({ control, name: 'birthAt' });
  const [hasPickedBirth, setHasPickedBirth] = useState(false);
  const lengthMs = birth.field.value - start.field.value;
  const lengthHint =
    lengthMs > 0
      ? t('pastBirths.form.length', { duration: formatHoursAndMinutes(t, lengthMs / MINUTE_MS) })
      : undefined;

  function changeStart(startAt: number) {
    start.field.onChange(startAt);
    if (isBirthLinked && !hasPickedBirth) birth.field.onChange(startAt + lengthMs);
  }

  function changeBirth(birthAt: number) {
    setHasPickedBirth(true);
    birth.field.onChange(birthAt);
  }

  return (
    <>
      <DateTimeField
        label={t('pastBirths.fact.began')}
        value={start.field.value}
        onChange={changeStart}
      />
      <DateTimeField
        label={t('pastBirths.fact.born')}
        value={birth.field.value}
        hint={lengthHint}
        error={birth.fieldState.error?.message}
        onChange={changeBirth}
      />
    </>
  );
}
