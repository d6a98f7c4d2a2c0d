import { Stack } from 'expo-router';
import { stackOptions } from '@/theme/navigation';

export default function SetupLayout() {
  return <Stack screenOptions={stackOptions} />;
}
