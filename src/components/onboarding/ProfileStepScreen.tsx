import { router } from 'expo-router';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/hooks/useLocalizer';
import { StepScreen } from './StepScreen';

export function ProfileStepScreen() {
  const { t } = useLocalizer();
  const { control, save } = useProfileForm(() => router.navigate('/setup/notifications'));
  return (
    <StepScreen
      step={2}
      title={t('profile.title')}
      footer={<Button label={t('common.continue')} onPress={save} />}
    >
      <ProfileFields control={control} />
    </StepScreen>
  );
}
