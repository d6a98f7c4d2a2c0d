import { router } from 'expo-router';
import { Platform } from 'react-native';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';
import { AndroidShortcutSetup } from './AndroidShortcutSetup';
import { SiriSetup } from './SiriSetup';

export function VoiceShortcutsScreen() {
  const { t } = useLocalizer();
  return (
    <DetailScreen title={t('shortcuts.title')}>
      <ListGroup>
        <ListRow
          icon="mic"
          color={colors.active}
          title={t('handsFree.title')}
          subtitle={t('shortcuts.handsFreeHint')}
          onPress={() => router.navigate('/hands-free', { dangerouslySingular: true })}
        />
        <ListRow
          icon="airplane"
          color={colors.green}
          title={t('shortcuts.dryRun.title')}
          subtitle={t('shortcuts.dryRun.hint')}
          onPress={() => router.navigate('/settings/dry-run')}
        />
      </ListGroup>
      {Platform.OS === 'android' ? <AndroidShortcutSetup /> : <SiriSetup />}
    </DetailScreen>
  );
}
