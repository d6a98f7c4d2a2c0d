import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useLocalizer } from '@/hooks/useLocalizer';
import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** Asks before the back button, back gesture or Android back leaves a form with unsaved changes. */
export function UnsavedChangesGuard<Values extends FieldValues, Output>({
  control,
}: UnsavedChangesGuardProps<Values, Output>) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    setBlockedAction(data.action),
  );
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.unsaved.title')}
      body={t('common.unsaved.body')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
