import { router } from 'expo-router';
import { GetHelpButton } from '@/components/help/GetHelpButton';
import { HeaderRow } from '@/components/layout/HeaderRow';
import { PhaseChip } from '@/components/timer/PhaseChip';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/hooks/useLocalizer';

export function HomeHeader() {
  const { t } = useLocalizer();
  const actions = (
    <>
      <GetHelpButton />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  return (
    <HeaderRow trailing={actions}>
      <PhaseChip />
    </HeaderRow>
  );
}
