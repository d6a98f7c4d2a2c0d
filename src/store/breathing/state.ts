// SEAM
export type BreathingState = object;

export const INITIAL_BREATHING_STATE: BreathingState = {};
