import { router } from 'expo-router';
import { HospitalSetupScreen } from '@/components/hospital/HospitalSetupScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { completeSetup } from '@/store/profileActions';

export function HospitalStepScreen() {
  const runtime = useRuntime();
  function finishOnboarding() {
    completeSetup(runtime);
    router.dismissTo('/');
  }
  return <HospitalSetupScreen isOnboarding onDone={finishOnboarding} />;
}
