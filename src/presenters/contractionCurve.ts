import type { CompletedContraction } from '@/domain/model';
import { clamp } from '@/domain/statistics';
import { HOUR_MS } from '@/domain/time';

/** The duration that reaches the full height, unless one in view is longer. */
const FULL_HEIGHT_SEC = 75;
const PEAK_HALF_WIDTH = { min: 3, max: 14 };
const MIN_PEAK_HEIGHT = 4;

interface CurveSize {
  width: number;
  height: number;
}

/** An SVG path with one peak per contraction of the hour before `now`; its height is the duration. */
export function getContractionCurvePath(
  contractions: readonly CompletedContraction[],
  now: number,
  { width, height }: CurveSize,
): string {
  const plotWidth = width - 2 * PEAK_HALF_WIDTH.max;
  const peaks = contractions.map(({ startAt, durationSec, isDurationUnreliable }) => ({
    x: PEAK_HALF_WIDTH.max + plotWidth * clamp(1 - (now - startAt) / HOUR_MS, 0, 1),
    durationSec: isDurationUnreliable ? 0 : durationSec,
  }));
  const fullHeightSec = Math.max(FULL_HEIGHT_SEC, ...peaks.map(({ durationSec }) => durationSec));
  return peaks
    .map(({ x, durationSec }, index) => {
      const previousX = peaks[index - 1]?.x ?? -Infinity;
      const nextX = peaks[index + 1]?.x ?? Infinity;
      const halfGap = Math.min(x - previousX, nextX - x) / 2;
      const halfWidth = clamp(halfGap, PEAK_HALF_WIDTH.min, PEAK_HALF_WIDTH.max);
      const peakHeight = Math.max(MIN_PEAK_HEIGHT, (height * durationSec) / fullHeightSec);
      return getPeakPath(x, height, halfWidth, peakHeight);
    })
    .join('');
}

function getPeakPath(x: number, baselineY: number, halfWidth: number, peakHeight: number): string {
  const [left, w, h] = [x - halfWidth, halfWidth, peakHeight].map((value) => value.toFixed(1));
  const [foot, shoulder] = [halfWidth * 0.55, halfWidth * 0.45].map((value) => value.toFixed(1));
  return `M${left} ${baselineY}c${foot} 0 ${foot} -${h} ${w} -${h}c${shoulder} 0 ${shoulder} ${h} ${w} ${h}`;
}
