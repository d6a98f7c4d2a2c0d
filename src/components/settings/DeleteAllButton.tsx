import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteAllData } from '@/store/deleteAllData';
import { colors } from '@/theme/tokens';

export function DeleteAllButton() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const isDeleting = useAppState((state) => state.storageStatus === 'deleting');
  const [isConfirming, setIsConfirming] = useState(false);
  function confirmDeletion() {
    setIsConfirming(false);
    void deleteAllData(runtime);
  }
  return (
    <>
      <Button
        variant="plain"
        accent={colors.red}
        icon="trash-outline"
        label={t('settings.deleteAll.title')}
        isLoading={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.deleteAll.question')}
          body={t('settings.deleteAll.body')}
          confirmLabel={t('settings.deleteAll.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
