import { useTimerAccent } from '@/hooks/useAccent';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { pressTimerButton } from '@/store/timerActions';

/** What the main button and the mini timer bar's button share. */
export function useTimerButton() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const accent = useTimerAccent();
  const type = useAppState((state) => (state.summary.running ? 'stop' : 'start'));
  return {
    type,
    accent,
    icon: type === 'stop' ? 'stop' : 'play',
    label: t(type === 'stop' ? 'timer.stop' : 'timer.startContraction'),
    onPress: () => pressTimerButton(runtime, type),
  } as const;
}
