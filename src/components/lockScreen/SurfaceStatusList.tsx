import { ActivityIndicator, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useSurfaceStatus } from '@/hooks/useSurfaceStatus';
import { requestNotificationPermission } from '@/store/notificationActions';
import { openExactAlarmSettings, openAppSettings } from '@/store/systemSettingsActions';
import { colors } from '@/theme/tokens';

export function SurfaceStatusList() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const { status, retry } = useSurfaceStatus();
  const canPrompt = useAppState((state) => state.notificationPermission === 'undetermined');
  if (status === 'loading') {
    return <ActivityIndicator color={colors.early} aria-label={t('lockScreen.status.loading')} />;
  }
  if (status === 'failed') {
    return (
      <Notice icon="alert-circle" message={t('lockScreen.status.failed')}>
        <Button
          variant="tinted"
          accent={colors.amber}
          label={t('common.tryAgain')}
          onPress={retry}
        />
      </Notice>
    );
  }

  const { isLiveDisplayAllowed, watch, canScheduleExactAlarms } = status;
  const isAndroid = Platform.OS === 'android';
  return (
    <ListGroup title={t('lockScreen.status.title')}>
      <StatusRow
        icon="phone-portrait"
        title={t(isAndroid ? 'lockScreen.status.notification' : 'lockScreen.status.liveActivities')}
        subtitle={t(
          isLiveDisplayAllowed ? 'lockScreen.status.allowed' : 'lockScreen.status.blocked',
        )}
        isReady={isLiveDisplayAllowed}
        onFix={() =>
          isAndroid && canPrompt
            ? void requestNotificationPermission(runtime)
            : openAppSettings(runtime)
        }
      />
      {watch && (
        <StatusRow
          icon="watch"
          title={t('lockScreen.appleWatch.title')}
          subtitle={t(`lockScreen.status.watch.${watch}`)}
          isReady={watch === 'ready'}
        />
      )}
      {isAndroid && (
        <StatusRow
          icon="alarm"
          title={t('lockScreen.status.exactAlarms')}
          subtitle={t(
            canScheduleExactAlarms
              ? 'lockScreen.status.allowed'
              : 'lockScreen.status.alarmsBlocked',
          )}
          isReady={canScheduleExactAlarms}
          onFix={() => openExactAlarmSettings(runtime)}
        />
      )}
    </ListGroup>
  );
}

interface StatusRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  isReady: boolean;
  /** Makes the row pressable until `isReady`. */
  onFix?(): void;
}

function StatusRow({ isReady, onFix, ...props }: StatusRowProps) {
  if (!isReady) return <ListRow color={colors.amber} onPress={onFix} {...props} />;
  const checkmark = <Icon name="checkmark-circle" size={24} color={colors.green} />;
  return <ListRow color={colors.green} trailing={checkmark} {...props} />;
}
