import { Platform } from 'react-native';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { StepList } from '@/components/shortcuts/StepList';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { openAppSettings } from '@/store/systemSettingsActions';
import { LockScreenIllustration } from './LockScreenIllustration';
import { SurfaceStatusList } from './SurfaceStatusList';

export function LockScreenSetupScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const isAndroid = Platform.OS === 'android';
  const phone = isAndroid ? 'android' : 'iphone';
  return (
    <DetailScreen title={t('lockScreen.title')}>
      <LockScreenIllustration />
      <SurfaceStatusList />
      <StepList
        title={t('lockScreen.phoneTitle')}
        steps={[
          t(`lockScreen.${phone}.allow`),
          t('lockScreen.begin'),
          t(`lockScreen.${phone}.use`),
        ]}
        note={t(`lockScreen.${phone}.note`)}
      >
        <Button
          variant="tinted"
          icon="open-outline"
          label={t('common.openSettings')}
          onPress={() => openAppSettings(runtime)}
        />
      </StepList>
      {isAndroid ? (
        <StepList
          title={t('lockScreen.wearOs.title')}
          steps={[t('lockScreen.wearOs.allow'), t('lockScreen.wearOs.use')]}
          note={t('lockScreen.wearOs.note')}
        />
      ) : (
        <StepList
          title={t('lockScreen.appleWatch.title')}
          steps={(['install', 'stayOpen', 'complication', 'actionButton'] as const).map((step) =>
            t(`lockScreen.appleWatch.${step}`),
          )}
          note={t('lockScreen.appleWatch.note')}
        />
      )}
      <Text variant="caption" isCentered>
        {t('lockScreen.privacy')}
      </Text>
    </DetailScreen>
  );
}
