import { navigateBack } from '@/components/layout/BackButton';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/hooks/useLocalizer';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileScreen() {
  const { t } = useLocalizer();
  const { control, save } = useProfileForm(navigateBack);
  return (
    <DetailScreen
      title={t('profile.title')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <ProfileFields control={control} />
    </DetailScreen>
  );
}
