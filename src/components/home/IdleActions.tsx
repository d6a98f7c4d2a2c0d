import { router } from 'expo-router';
import { memo } from 'react';
import { QuickAction } from '@/components/ui/QuickAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { ActionRow } from './ActionRow';

export const IdleActions = memo(function IdleActions() {
  const { t } = useLocalizer();
  return (
    <ActionRow>
      <QuickAction
        icon="mic-outline"
        label={t('handsFree.title')}
        onPress={() => router.navigate('/hands-free')}
      />
      <QuickAction
        icon="add"
        label={t('home.actions.missed')}
        onPress={() => router.navigate('/contraction/new')}
      />
      <QuickAction
        icon="water-outline"
        label={t('home.actions.waters')}
        onPress={() => router.navigate('/waters')}
      />
    </ActionRow>
  );
});
