import { useState } from 'react';
import { navigateBack } from '@/components/layout/BackButton';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { deletePastRecord } from '@/store/pastBirthActions';
import { colors } from '@/theme/tokens';

interface DeleteRecordButtonProps {
  /** A past birth or a stopped labour. */
  id: string;
  contractionCount: number;
  /** Runs before the screen closes. */
  onDelete?(): void;
}

/** Asks for confirmation, deletes the record and closes the screen. */
export function DeleteRecordButton({ id, contractionCount, onDelete }: DeleteRecordButtonProps) {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRecord() {
    setIsConfirming(false);
    onDelete?.();
    deletePastRecord(runtime, id);
    navigateBack();
  }

  return (
    <>
      <Button
        variant="plain"
        accent={colors.red}
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('pastBirths.confirm.title')}
          body={
            contractionCount > 0
              ? t('pastBirths.confirm.timed', { count: contractionCount })
              : t('pastBirths.confirm.untimed')
          }
          confirmLabel={t('pastBirths.confirm.delete')}
          cancelLabel={t('common.cancel')}
          onConfirm={deleteRecord}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
