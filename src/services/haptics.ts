import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { logError } from './logError';

const EFFECTS = {
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  soft: () => impactAsync(ImpactFeedbackStyle.Soft),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticEffect = keyof typeof EFFECTS;

export interface Haptics {
  play(effect: HapticEffect): void;
}

export const systemHaptics: Haptics = {
  play(effect) {
    EFFECTS[effect]().catch((error) => logError(`Haptic effect ${effect}`, error));
  },
};
