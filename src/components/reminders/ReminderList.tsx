import { router } from 'expo-router';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';
import { ReminderSwitch } from './ReminderSwitch';

export function ReminderList() {
  const { t } = useLocalizer();
  const reminders = useAppState((state) => state.data.reminders);
  const isDenied = useAppState((state) => state.notificationPermission === 'denied');
  return (
    <ListGroup title={t('reminders.title')}>
      {reminders.map((reminder) => (
        <ReminderSwitch key={reminder.id} reminder={reminder} />
      ))}
      <ListRow
        icon="time-outline"
        color={colors.textMuted}
        title={t('reminders.changeIntervals')}
        subtitle={isDenied ? t('reminders.permission.title') : undefined}
        onPress={() => router.push('/settings/reminders')}
      />
    </ListGroup>
  );
}
