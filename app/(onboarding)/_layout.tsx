import { Stack } from 'expo-router';
import { stackOptions } from '@/theme/navigation';

export default function OnboardingLayout() {
  return <Stack screenOptions={stackOptions} />;
}
