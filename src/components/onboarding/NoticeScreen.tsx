import { router, useLocalSearchParams } from 'expo-router';
import { MedicalNotice } from '@/components/about/MedicalNotice';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { acceptNotice } from '@/store/profileActions';
import { StepScreen } from './StepScreen';

export function NoticeScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const path = useLocalSearchParams().path === 'short' ? 'short' : 'full';
  function accept() {
    acceptNotice(runtime);
    router.navigate(path === 'short' ? '/setup/first-baby' : '/setup/profile');
  }
  return (
    <StepScreen
      step={1}
      path={path}
      icon="shield-checkmark-outline"
      title={t('onboarding.notice.title')}
      footer={<Button label={t('onboarding.notice.accept')} onPress={accept} />}
    >
      <MedicalNotice />
    </StepScreen>
  );
}
