import type { AppState } from '@/store/state';
import { colors } from '@/theme/tokens';
import { useAppState } from './useAppState';

/** The colour of the current phase. */
export function usePhaseAccent(): string {
  return colors[useAppState((state) => state.summary.phase)];
}

/** The colour of the timer: the running colour during a contraction, else the phase's. */
export function selectTimerAccent({ summary }: AppState): string {
  return colors[summary.running ? 'running' : summary.phase];
}

export function useTimerAccent(): string {
  return useAppState(selectTimerAccent);
}
