import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useSurfaceStatus } from '@/hooks/useSurfaceStatus';
import { requestNotificationPermission } from '@/store/notificationActions';
import { openExactAlarmSettings, openAppSettings } from '@/store/systemSettingsActions';
import { colors } from '@/theme/tokens';

/** Offers whatever reminders still lack: the notification permission, then exact alarms. */
export function NotificationPrompt() {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const permission = useAppState((state) => state.notificationPermission);
  if (permission === 'granted') return <ExactAlarmPrompt />;
  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => openAppSettings(runtime) }
      : {
          label: t('reminders.permission.allow'),
          onPress: () => requestNotificationPermission(runtime),
        };
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('reminders.permission.title')}
      message={t('reminders.permission.body')}
    >
      <Button variant="tinted" accent={colors.amber} {...action} />
    </Notice>
  );
}

function ExactAlarmPrompt() {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const { status } = useSurfaceStatus();
  if (status === 'loading' || status === 'failed' || status.canScheduleExactAlarms) return null;
  return (
    <Notice
      icon="alarm-outline"
      title={t('reminders.exactAlarms.title')}
      message={t('reminders.exactAlarms.body')}
    >
      <Button
        variant="tinted"
        accent={colors.amber}
        label={t('reminders.exactAlarms.allow')}
        onPress={() => openExactAlarmSettings(runtime)}
      />
    </Notice>
  );
}
