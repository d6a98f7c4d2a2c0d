import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

export function AutoStoppedNotice({ contractionId }: { contractionId: string }) {
  const { t } = useLocalizer();
  return (
    <Notice
      icon="flag-outline"
      title={t('home.autoStopped.title')}
      message={t('home.autoStopped.body')}
    >
      <Button
        variant="tinted"
        accent={colors.amber}
        label={t('home.autoStopped.action')}
        onPress={() => router.navigate(`/contraction/${contractionId}`)}
      />
    </Notice>
  );
}
