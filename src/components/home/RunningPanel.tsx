import { StyleSheet, View } from 'react-native';
import { BreatheAlongCue } from '@/components/breathing/BreatheAlongCue';
import { RunningTip } from '@/components/coach/RunningTip';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { selectIsStillGoing } from '@/store/selectors';
import { spacing } from '@/theme/tokens';
import { AlertCard } from './AlertCard';
import { RunningTimer } from './RunningTimer';

/** The top of Home during a contraction. Where space is short, "Still going?" precedes the timer. */
export function RunningPanel() {
  const { t } = useLocalizer();
  const isStacked = useIsStacked();
  const hasAlert = useAppState((state) => state.summary.visibleAlert !== null);
  const isStillGoing = useAppState(selectIsStillGoing);
  useAnnouncement(isStillGoing ? t('timer.stillGoing.title') : null);
  const prompt = isStillGoing && (
    <Notice
      icon="help-circle-outline"
      title={t('timer.stillGoing.title')}
      message={t('timer.stillGoing.body')}
    />
  );
  return (
    <View style={styles.panel}>
      {isStacked && prompt}
      <RunningTimer />
      {!isStacked && prompt}
      <BreatheAlongCue>{!isStillGoing && !hasAlert && <RunningTip />}</BreatheAlongCue>
      <AlertCard />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
});
