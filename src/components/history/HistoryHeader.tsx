import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContractionChart } from '@/components/chart/ContractionChart';
import { Banners } from '@/components/layout/Banners';
import { PhaseChip } from '@/components/timer/PhaseChip';
import { IconButton } from '@/components/ui/IconButton';
import { QuickAction } from '@/components/ui/QuickAction';
import type { Contraction } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { spacing } from '@/theme/tokens';

interface HistoryHeaderProps {
  contractions: Contraction[];
  todayStartAt: number;
}

export const HistoryHeader = memo(function HistoryHeader({
  contractions,
  todayStartAt,
}: HistoryHeaderProps) {
  const { t } = useLocalizer();
  const PastBirthsButton = useIsStacked() ? IconButton : QuickAction;
  const hasContractions = contractions.length > 0;
  return (
    <View style={styles.header}>
      <Banners />
      <View style={styles.toolbar}>
        <View style={styles.phase}>
          <PhaseChip />
        </View>
        <View style={styles.actions}>
          <View style={styles.link}>
            <PastBirthsButton
              icon="albums-outline"
              label={t('pastBirths.title')}
              onPress={() => router.push('/past-births')}
            />
          </View>
          {hasContractions && (
            <IconButton
              icon="add"
              label={t('history.addMissed')}
              onPress={() => router.push('/contraction/new')}
            />
          )}
        </View>
      </View>
      {hasContractions && (
        <ContractionChart
          contractions={contractions}
          initialRange="recent"
          todayStartAt={todayStartAt}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  link: { flexShrink: 1 },
  phase: { flexDirection: 'row' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
});
