import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

export function BabyBornButton() {
  const { t } = useLocalizer();
  return (
    <Button
      variant="tinted"
      accent={colors.running}
      label={t('home.babyBorn')}
      onPress={() => router.navigate('/labour-end')}
    />
  );
}
