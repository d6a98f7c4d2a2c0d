import { getIntensities, getIntervals, getReliableDurations } from './contractions';
import type { CompletedContraction } from './model';
import { getMean } from './statistics';

export const AVERAGED_CONTRACTION_COUNT = 6;
const TIMING_BREAK_SEC = 30 * 60;
const MIN_INTERVAL_COUNT_WITHOUT_BREAKS = 3;

export interface Averages {
  intervalSec: number | null;
  durationSec: number | null;
  intensity: number | null;
  /** The values behind `intervalSec`. */
  intervals: number[];
  ratedCount: number;
}

export function getAverages(completed: readonly CompletedContraction[]): Averages {
  const recent = completed.slice(-AVERAGED_CONTRACTION_COUNT);
  const allIntervals = getIntervals(recent);
  const intervalsWithoutBreaks = allIntervals.filter((seconds) => seconds <= TIMING_BREAK_SEC);
  const intervals =
    intervalsWithoutBreaks.length >= MIN_INTERVAL_COUNT_WITHOUT_BREAKS
      ? intervalsWithoutBreaks
      : allIntervals;
  const intensities = getIntensities(recent);
  return {
    intervalSec: getMean(intervals),
    durationSec: getMean(getReliableDurations(recent)),
    intensity: getMean(intensities),
    intervals,
    ratedCount: intensities.length,
  };
}
