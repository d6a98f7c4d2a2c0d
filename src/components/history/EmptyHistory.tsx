import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/hooks/useLocalizer';

export function EmptyHistory() {
  const { t } = useLocalizer();
  return (
    <EmptyState icon="pulse" title={t('history.empty')}>
      <Button label={t('history.goToTimer')} onPress={() => router.navigate('/')} />
      <Button
        variant="outline"
        icon="add"
        label={t('history.addMissed')}
        onPress={() => router.push('/contraction/new')}
      />
    </EmptyState>
  );
}
