import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BreatheAlongAction } from '@/components/breathing/BreatheAlongAction';
import { QuickAction } from '@/components/ui/QuickAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsStacked } from '@/hooks/useTextScale';
import { backdateStart } from '@/store/homeActions';

/** Home's quick actions: those for a running contraction, or those for the time between. */
export const ActionRow = memo(function ActionRow({ isRunning }: { isRunning: boolean }) {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const style = [styles.row, useIsStacked() && styles.wrap];
  if (isRunning) {
    return (
      <View style={style}>
        <BreatheAlongAction />
        <QuickAction
          icon="play-back-outline"
          label={t('home.actions.backdate')}
          onPress={() => backdateStart(runtime)}
        />
      </View>
    );
  }
  return (
    <View style={style}>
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
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  wrap: { flexWrap: 'wrap' },
});
