import { router } from 'expo-router';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/hooks/useLocalizer';

export function MissingRecordScreen() {
  const { t } = useLocalizer();
  return (
    <DetailScreen title={t('pastBirths.title')}>
      <EmptyState
        icon="search"
        title={t('pastBirths.missingTitle')}
        body={t('pastBirths.missingBody')}
      >
        <Button label={t('pastBirths.showAll')} onPress={() => router.dismissTo('/past-births')} />
      </EmptyState>
    </DetailScreen>
  );
}
