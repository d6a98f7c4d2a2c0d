import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BreatheAlongAction } from '@/components/breathing/BreatheAlongAction';
import { QuickAction } from '@/components/ui/QuickAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { backdateStart } from '@/store/homeActions';

/** Home's quick actions: those for a running contraction, or those for the time between. */
export const ActionRow = memo(function ActionRow({ isRunning }: { isRunning: boolean }) {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  if (isRunning) {
    return (
      <View style={styles.row}>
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
    <View style={styles.row}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
