export interface BreathingState {
  /** When the first inhale began; null while the guide is stopped. */
  startedAt: number | null;
}

export const INITIAL_BREATHING_STATE: BreathingState = { startedAt: null };
