import { StyleSheet, View } from 'react-native';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { REMINDER_INTERVAL_MIN, type Reminder } from '@/domain/reminders';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { changeReminder } from '@/store/reminders/reminderActions';
import { spacing } from '@/theme/tokens';
import { NotificationPrompt } from './NotificationPrompt';
import { ReminderSwitch } from './ReminderSwitch';

const { min, max } = REMINDER_INTERVAL_MIN;

/** The steps widen, so that either end of the range is a few taps away. */
const INTERVAL_OPTIONS_MIN = [min, 20, 25, 30, 40, 45, 60, 75, 90, 120, 150, max];

export function ReminderSettingsScreen() {
  const { t } = useLocalizer();
  const reminders = useAppState((state) => state.data.reminders);
  return (
    <DetailScreen title={t('reminders.title')}>
      <NotificationPrompt />
      {reminders.map((reminder) => (
        <ListGroup key={reminder.id}>
          <ReminderSwitch reminder={reminder} />
          {reminder.enabled && <IntervalStepper reminder={reminder} />}
        </ListGroup>
      ))}
      <Text variant="caption" style={styles.explanation}>
        {t('reminders.explanation')}
      </Text>
    </DetailScreen>
  );
}

function IntervalStepper({ reminder: { category, intervalMin } }: { reminder: Reminder }) {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  return (
    <View style={styles.stepper}>
      <Stepper
        label={t('reminders.intervalLabel', { name: t(`reminders.category.${category}.title`) })}
        value={INTERVAL_OPTIONS_MIN.findIndex((option) => option >= intervalMin)}
        valueText={t('format.minutes', { value: intervalMin })}
        min={0}
        max={INTERVAL_OPTIONS_MIN.length - 1}
        onChange={(index) =>
          changeReminder(runtime, category, { intervalMin: INTERVAL_OPTIONS_MIN[index] ?? max })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: spacing.sm },
  explanation: { paddingHorizontal: 4 },
});
