import { Controller, useWatch } from 'react-hook-form';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { CompletedContraction } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatSpokenDuration } from '@/presenters/formatDuration';
import { colors } from '@/theme/tokens';
import { parseSeconds } from './contractionFormSchema';
import { IntensityField } from './IntensityField';
import { useContractionForm } from './useContractionForm';

/** Edits `stored`, or adds a missed contraction when that is null. */
export function ContractionForm({ stored }: { stored: CompletedContraction | null }) {
  const { t } = useLocalizer();
  const { control, saveContraction, deleteContraction } = useContractionForm(stored);
  const durationSec = parseSeconds(useWatch({ control, name: 'durationSec' }));
  return (
    <DetailScreen
      title={t(stored ? 'history.editor.title' : 'history.addMissed')}
      footer={<Button label={t('common.save')} onPress={() => void saveContraction()} />}
    >
      {stored?.isDurationUnreliable && (
        <Notice
          icon="flag"
          title={t('history.editor.flaggedTitle')}
          message={t('history.editor.flaggedBody')}
        />
      )}
      <Controller
        control={control}
        name="startAt"
        render={({ field: { value, onChange }, fieldState }) => (
          <DateTimeField
            label={t('history.began')}
            value={value}
            error={fieldState.error?.message}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="startSeconds"
        label={t('history.editor.startSeconds')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="durationSec"
        label={t('history.editor.duration')}
        hint={durationSec === null ? undefined : formatSpokenDuration(t, durationSec)}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="intensity"
        render={({ field: { value, onChange } }) => (
          <IntensityField value={value} onChange={onChange} />
        )}
      />
      {stored && (
        <Button
          variant="plain"
          accent={colors.red}
          icon="trash-outline"
          label={t('history.editor.delete')}
          onPress={deleteContraction}
        />
      )}
      <UnsavedChangesGuard control={control} />
    </DetailScreen>
  );
}
