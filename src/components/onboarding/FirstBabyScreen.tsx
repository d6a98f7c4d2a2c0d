import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { completeShortOnboarding } from '@/store/profileActions';
import { colors } from '@/theme/tokens';
import { StepHeader } from './StepHeader';

/** The one question of the short onboarding. Either answer leads straight to the timer. */
export function FirstBabyScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  function submitAnswer(firstBaby: boolean) {
    completeShortOnboarding(runtime, firstBaby);
    router.dismissTo('/');
  }
  const footer = (
    <>
      <Button label={t('onboarding.firstBaby.yes')} onPress={() => submitAnswer(true)} />
      <Button
        accent={colors.active}
        label={t('onboarding.firstBaby.no')}
        onPress={() => submitAnswer(false)}
      />
    </>
  );
  return (
    <Screen glowY={0.4} header={<StepHeader step={2} path="short" />} footer={footer}>
      <EmptyState
        icon="heart-outline"
        title={t('profile.firstBaby')}
        body={t('onboarding.firstBaby.body')}
      />
    </Screen>
  );
}
