import { clamp, getSum } from './statistics';
import { SECOND_MS } from './time';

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

export type BreathingPhase = 'inhale' | 'hold' | 'exhale';

export interface BreathingStep {
  phase: BreathingPhase;
  durationSec: number;
}

export const BREATHING_STEPS: Record<BreathingPattern, readonly BreathingStep[]> = {
  fourTwoSix: [
    { phase: 'inhale', durationSec: 4 },
    { phase: 'hold', durationSec: 2 },
    { phase: 'exhale', durationSec: 6 },
  ],
  fourFour: [
    { phase: 'inhale', durationSec: 4 },
    { phase: 'exhale', durationSec: 4 },
  ],
};

export interface BreathingSpan {
  phase: BreathingPhase;
  startAt: number;
  endAt: number;
}

/** The step in progress at `now`, counted from `startedAt` so that late timers cause no drift. */
export function getBreathingSpan(
  pattern: BreathingPattern,
  startedAt: number,
  now: number,
): BreathingSpan {
  const steps = BREATHING_STEPS[pattern];
  const cycleMs = getSum(steps.map(({ durationSec }) => durationSec)) * SECOND_MS;
  const cycleStartAt = startedAt + Math.floor((now - startedAt) / cycleMs) * cycleMs;
  return steps.reduce<BreathingSpan>(
    (span, { phase, durationSec }) =>
      span.endAt > now
        ? span
        : { phase, startAt: span.endAt, endAt: span.endAt + durationSec * SECOND_MS },
    { phase: 'exhale', startAt: cycleStartAt, endAt: cycleStartAt },
  );
}

/** How full the breath is at `now`, from 0 to 1, changing linearly through `span`. */
export function getBreathLevel({ phase, startAt, endAt }: BreathingSpan, now: number): number {
  if (phase === 'hold') return 1;
  const progress = clamp((now - startAt) / (endAt - startAt), 0, 1);
  return phase === 'inhale' ? progress : 1 - progress;
}
