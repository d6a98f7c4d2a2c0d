import { useStore } from 'zustand';
import { selectTimerAccent } from '@/hooks/useAccent';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { pressTimerButton } from '@/store/timerActions';

/** What the main button and the mini timer bar's button share. Its state is never deferred. */
export function useTimerButton() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const accent = useStore(runtime.store, selectTimerAccent);
  const type = useStore(runtime.store, (state) => (state.summary.running ? 'stop' : 'start'));
  return {
    type,
    accent,
    icon: type === 'stop' ? 'stop' : 'play',
    label: t(type === 'stop' ? 'timer.stop' : 'timer.startContraction'),
    onPress: () => pressTimerButton(runtime, type),
  } as const;
}
