export const BREATHING_PATTERNS = ['fourTwoSix', 'fourFour'] as const;
export type BreathingPattern = (typeof BREATHING_PATTERNS)[number];

export interface BreathingSettings {
  pattern: BreathingPattern;
  hasHaptics: boolean;
  hasSpokenCues: boolean;
}

export const DEFAULT_BREATHING_SETTINGS: BreathingSettings = {
  pattern: 'fourTwoSix',
  hasHaptics: true,
  hasSpokenCues: false,
};
