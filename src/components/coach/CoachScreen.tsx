import { TabScreen } from '@/components/layout/TabScreen';
import { ReminderList } from '@/components/reminders/ReminderList';
import { ReminderLog } from '@/components/reminders/ReminderLog';
import { getRestingTip, getRunningTip } from '@/domain/tipSelection';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { TipPager } from './TipPager';

export function CoachScreen() {
  const { t } = useLocalizer();
  const accent = usePhaseAccent();
  const currentTip = useAppState(({ summary, now }) =>
    summary.running ? getRunningTip(summary) : getRestingTip(summary, now),
  );
  return (
    <TabScreen title={t('common.tabs.coach')} accent={accent}>
      <TipPager key={currentTip.id} currentTip={currentTip} />
      <ReminderList />
      <ReminderLog />
    </TabScreen>
  );
}
