import { QuickAction } from '@/components/ui/QuickAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';
import { useBreathingButton } from './useBreathingButton';

/** Starts or stops the guide without leaving Home. */
export function BreatheAlongAction() {
  const { t } = useLocalizer();
  const { isRunning, onPress } = useBreathingButton();
  return (
    <QuickAction
      icon={isRunning ? 'leaf' : 'leaf-outline'}
      label={t(isRunning ? 'breathing.stop' : 'breathing.along')}
      color={isRunning ? colors.green : undefined}
      onPress={onPress}
    />
  );
}
