import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { PermissionStatus } from '@/services/types';
import { colors, spacing } from '@/theme/tokens';
import { loadScenario, SCENARIOS } from '../scenarios/loadScenario';
import { CommandSection } from './CommandSection';
import { PanelSection, type PanelProps } from './PanelSection';
import { SpeechSection } from './SpeechSection';
import { TravelSection } from './TravelSection';

export function DevPanel({ onClose, ...props }: PanelProps & { onClose(): void }) {
  const { services, fakes, onRelaunch } = props;
  const { faults } = fakes.storage;

  function resumeApp() {
    fakes.device.setForeground(false);
    fakes.device.setForeground(true);
  }
  function advanceClock(ms: number) {
    fakes.clock.advance(ms);
    resumeApp();
  }
  function setPermission(status: PermissionStatus) {
    fakes.notifier.permissionStatus = status;
    resumeApp();
  }
  function failReads() {
    faults.isReadFailing = true;
    onRelaunch();
  }
  async function showScenario(name: string) {
    await loadScenario(services, fakes, { name });
    onRelaunch();
    onClose();
  }

  return (
    <Modal onRequestClose={onClose}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Button label="Close dev panel" onPress={onClose} />
        <PanelSection
          title="Advance the clock"
          actions={{
            '+1 min': () => advanceClock(60 * SECOND_MS),
            '+4 min': () => advanceClock(4 * MINUTE_MS),
            '+30 min': () => advanceClock(30 * MINUTE_MS),
            '+2 h': () => advanceClock(2 * HOUR_MS),
          }}
        />
        <CommandSection {...props} />
        <SpeechSection {...props} />
        <TravelSection {...props} />
        <PanelSection
          title="Notification permission"
          actions={{
            Granted: () => setPermission('granted'),
            Denied: () => setPermission('denied'),
            'Not asked': () => setPermission('undetermined'),
          }}
        />
        <PanelSection
          title="Storage"
          actions={{
            Relaunch: onRelaunch,
            'Fail reads': failReads,
            'Fail writes': () => (faults.remainingWriteCount = 0),
            Recover: () =>
              Object.assign(faults, { isReadFailing: false, remainingWriteCount: Infinity }),
          }}
        />
        <PanelSection
          title="Scenario"
          actions={Object.fromEntries(
            Object.keys(SCENARIOS).map((name) => [name, () => showScenario(name)]),
          )}
        />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.pageTop },
  content: { gap: spacing.lg, padding: spacing.lg, paddingVertical: 60 },
});
