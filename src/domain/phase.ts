import type { Averages } from './averages';
import type { Phase } from './model';

export const ACTIVE_MAX_INTERVAL_SEC = 300;
export const ACTIVE_MIN_DURATION_SEC = 45;
const TRANSITION_INTERVAL_SEC = 180;
const TRANSITION_MIN_DURATION_SEC = 60;
const TRANSITION_MIN_INTENSITY = 8;
const MIN_SAMPLE_COUNT = 3;

export function detectPhase(averages: Averages, completedCount: number): Phase {
  const { intervalSec, durationSec, intensity, ratedCount } = averages;
  if (completedCount < MIN_SAMPLE_COUNT || intervalSec === null || durationSec === null) {
    return 'early';
  }
  const isIntense = ratedCount >= MIN_SAMPLE_COUNT && (intensity ?? 0) >= TRANSITION_MIN_INTENSITY;
  const isRapid =
    intervalSec < TRANSITION_INTERVAL_SEC && durationSec >= TRANSITION_MIN_DURATION_SEC;
  if (isIntense || isRapid) return 'transition';
  if (intervalSec > ACTIVE_MAX_INTERVAL_SEC || durationSec < ACTIVE_MIN_DURATION_SEC) {
    return 'early';
  }
  return 'active';
}
