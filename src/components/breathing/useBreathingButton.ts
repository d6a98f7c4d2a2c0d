import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { startBreathing, stopBreathing } from '@/store/breathing/breathingActions';

/** What the Breathe tab's button and Home's action share. */
export function useBreathingButton() {
  const runtime = useRuntime();
  const isRunning = useAppState((state) => state.breathing.startedAt !== null);
  return { isRunning, onPress: () => (isRunning ? stopBreathing : startBreathing)(runtime) };
}
