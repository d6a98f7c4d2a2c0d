import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { navigateBack } from '@/components/layout/BackButton';
import { createJoiResolver } from '@/components/ui/createJoiResolver';
import { validateEntry } from '@/domain/editing';
import { suggestMissedContraction } from '@/domain/missedContraction';
import type { CompletedContraction } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { formatDayAndTime } from '@/presenters/formatTime';
import { createId } from '@/store/createId';
import { deleteContractionWithUndo, saveContractionEntry } from '@/store/historyActions';
import {
  createContractionFormSchema,
  createEntry,
  getErrorField,
  getFormValues,
  type ContractionFormValues,
} from './contractionFormSchema';

/** The form for `stored`, or for a missed contraction when that is null. */
export function useContractionForm(stored: CompletedContraction | null) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const runtime = useRuntime();
  const { store, services } = runtime;
  const [initial] = useState(() => {
    const now = services.clock.getNow();
    const suggestion = suggestMissedContraction(store.getState().summary, now);
    return stored ?? { ...suggestion, id: createId(now), intensity: null };
  });
  const { control, handleSubmit, reset, setError } = useForm<ContractionFormValues>({
    defaultValues: getFormValues(initial),
    resolver: createJoiResolver(createContractionFormSchema(t)),
  });

  const saveContraction = handleSubmit((form) => {
    const now = services.clock.getNow();
    const entry = createEntry(initial.id, form, stored);
    const error = validateEntry(store.getState().data, entry, now);
    if (error) {
      const message =
        error.type === 'overlap'
          ? t('history.error.overlap', {
              time: formatDayAndTime(localizer, error.otherStartAt, now),
            })
          : t(`history.error.${error.type}`);
      setError(getErrorField(error, entry, now), { message }, { shouldFocus: true });
      return;
    }
    saveContractionEntry(runtime, entry);
    navigateBack();
  });

  function deleteContraction() {
    // Without unsaved changes, the guard lets the screen close.
    reset();
    deleteContractionWithUndo(runtime, initial.id);
    navigateBack();
  }

  return { control, saveContraction, deleteContraction };
}
