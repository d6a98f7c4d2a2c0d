import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { requestNotificationPermission } from '@/store/notificationActions';
import { colors } from '@/theme/tokens';
import { StepScreen } from './StepScreen';

const PURPOSES = [
  { name: 'call', icon: 'call', color: colors.active },
  { name: 'leave', icon: 'car', color: colors.amber },
  { name: 'care', icon: 'water', color: colors.early },
] as const;

function openNextStep() {
  router.navigate('/setup/hospital');
}

export function NotificationStepScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const canPrompt = useAppState((state) => state.notificationPermission === 'undetermined');
  const footer = canPrompt ? (
    <>
      <Button
        label={t('onboarding.notifications.allow')}
        onPress={() => requestNotificationPermission(runtime).then(openNextStep)}
      />
      <Button variant="outline" label={t('common.notNow')} onPress={openNextStep} />
    </>
  ) : (
    <Button label={t('common.continue')} onPress={openNextStep} />
  );
  return (
    <StepScreen
      step={3}
      icon="notifications-outline"
      title={t('onboarding.notifications.title')}
      footer={footer}
    >
      <Text isCentered>{t('onboarding.notifications.body')}</Text>
      <ListGroup>
        {PURPOSES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            color={color}
            title={t(`onboarding.notifications.${name}`)}
            subtitle={t(`onboarding.notifications.${name}Hint`)}
          />
        ))}
      </ListGroup>
    </StepScreen>
  );
}
