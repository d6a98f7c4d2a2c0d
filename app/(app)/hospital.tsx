import { useLocalSearchParams } from 'expo-router';
import { HospitalSetupScreen } from '@/components/hospital/HospitalSetupScreen';
import { navigateBack } from '@/components/layout/BackButton';

export default function HospitalRoute() {
  const { field } = useLocalSearchParams<{ field?: string }>();
  return (
    <HospitalSetupScreen
      isOnboarding={false}
      isPhoneFocused={field === 'phone'}
      onDone={navigateBack}
    />
  );
}
