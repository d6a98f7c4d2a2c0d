import { Stack } from 'expo-router';
import { stackOptions } from '@/theme/navigation';

export const unstable_settings = { anchor: 'welcome' };

export default function OnboardingLayout() {
  return <Stack screenOptions={stackOptions} />;
}
