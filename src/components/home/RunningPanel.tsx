import { StyleSheet, View } from 'react-native';
import { BreatheAlongAction } from '@/components/breathing/BreatheAlongAction';
import { BreatheAlongCue } from '@/components/breathing/BreatheAlongCue';
import { RunningTip } from '@/components/coach/RunningTip';
import { Notice } from '@/components/ui/Notice';
import { QuickAction } from '@/components/ui/QuickAction';
import { STILL_GOING_MS } from '@/domain/contractions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { backdateStart } from '@/store/homeActions';
import { spacing } from '@/theme/tokens';
import { ActionRow } from './ActionRow';
import { AlertCard } from './AlertCard';
import { RunningTimer } from './RunningTimer';

/** The top of Home during a contraction. */
export function RunningPanel() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const hasAlert = useAppState((state) => state.summary.visibleAlert !== null);
  const isOverlong = useAppState(
    ({ summary: { running }, now }) => running !== null && now - running.startAt >= STILL_GOING_MS,
  );
  useAnnouncement(isOverlong ? t('timer.stillGoing.title') : null);
  return (
    <>
      <View style={styles.centre}>
        <RunningTimer />
        {isOverlong && (
          <Notice
            icon="help-circle-outline"
            title={t('timer.stillGoing.title')}
            message={t('timer.stillGoing.body')}
          />
        )}
        <BreatheAlongCue>{!isOverlong && !hasAlert && <RunningTip />}</BreatheAlongCue>
        <AlertCard />
      </View>
      <ActionRow>
        <BreatheAlongAction />
        <QuickAction
          icon="play-back-outline"
          label={t('home.actions.backdate')}
          onPress={() => backdateStart(runtime)}
        />
      </ActionRow>
    </>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
});
