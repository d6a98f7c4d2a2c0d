import { getStartedSince } from '@/domain/pattern';
import { HOUR_MS } from '@/domain/time';
import type { AppState } from '@/store/state';

/** The contractions on Home's curve: those of the 60 min before now. */
export function selectRecentContractions({ summary, now }: AppState) {
  return getStartedSince(summary.completed, now - HOUR_MS);
}
