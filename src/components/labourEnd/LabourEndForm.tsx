import { router } from 'expo-router';
import { useState } from 'react';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { BirthTimesFields } from '@/components/pastBirths/BirthTimesFields';
import { useBirthForm } from '@/components/pastBirths/useBirthForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { getDefaultBirthTimes } from '@/domain/labourEnd';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { cancelActiveLabour, completeActiveLabour } from '@/store/labourEndActions';
import { colors } from '@/theme/tokens';

export function LabourEndForm({ labourId }: { labourId: string }) {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const [defaultTimes] = useState(() => {
    const now = runtime.services.clock.getNow();
    return getDefaultBirthTimes(runtime.store.getState().summary.episodeStartAt ?? now, now);
  });
  const { control, handleSubmit, reset } = useBirthForm({
    ...defaultTimes,
    hasDates: true,
    hours: '',
  });

  const saveBirth = handleSubmit(({ startAt, birthAt }) => {
    completeActiveLabour(runtime, { startAt, birthAt });
    router.replace({ pathname: '/dawn/[id]', params: { id: labourId } });
  });

  function endWithoutBirth() {
    // Without unsaved changes, the guard lets the screen close.
    reset();
    cancelActiveLabour(runtime);
    router.dismissTo('/');
  }

  return (
    <DetailScreen
      title={t('labourEnd.title')}
      accent={colors.running}
      footer={
        <Button
          accent={colors.running}
          label={t('labourEnd.save')}
          onPress={() => void saveBirth()}
        />
      }
    >
      <BirthTimesFields control={control} />
      <Text>{t('labourEnd.body')}</Text>
      <Card>
        <Text variant="subheading" role="heading">
          {t('labourEnd.stoppedTitle')}
        </Text>
        <Text variant="caption">{t('labourEnd.stoppedBody')}</Text>
        <Button
          variant="outline"
          icon="moon-outline"
          label={t('labourEnd.stopped')}
          onPress={endWithoutBirth}
        />
      </Card>
      <UnsavedChangesGuard control={control} />
    </DetailScreen>
  );
}
