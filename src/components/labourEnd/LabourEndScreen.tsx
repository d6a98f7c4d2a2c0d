import { router } from 'expo-router';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRetainedValue } from '@/hooks/useRetainedValue';
import { LabourEndForm } from './LabourEndForm';

export function LabourEndScreen() {
  const { t } = useLocalizer();
  const labourId = useRetainedValue(useAppState(({ summary }) => summary.labour?.id));
  if (labourId) return <LabourEndForm key={labourId} labourId={labourId} />;
  return (
    <DetailScreen title={t('labourEnd.title')}>
      <EmptyState
        icon="moon"
        title={t('labourEnd.noLabourTitle')}
        body={t('labourEnd.noLabourBody')}
      >
        <Button label={t('pastBirths.showAll')} onPress={() => router.replace('/past-births')} />
      </EmptyState>
    </DetailScreen>
  );
}
