import { AVERAGED_CONTRACTION_COUNT } from './averages';
import { MIN_DURATION_MS } from './contractions';
import { STALE_MS, type ContractionPattern } from './pattern';
import { MINUTE_MS, SECOND_MS } from './time';

const DEFAULT_DURATION_SEC = 60;
const FALLBACK_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Where a missed contraction of average duration most probably lies: in the longest recent pause.
 * That is the pause's middle, or its end when the pause lasts until `now`.
 */
export function suggestMissedContraction(
  { contractions, averages }: ContractionPattern,
  now: number,
): { startAt: number; durationSec: number } {
  const averageSec = Math.round(averages.durationSec ?? DEFAULT_DURATION_SEC);
  const durationSec = Math.max(averageSec, MIN_DURATION_MS / SECOND_MS);
  const durationMs = durationSec * SECOND_MS;
  const recent = contractions.slice(-AVERAGED_CONTRACTION_COUNT);
  const [longestPause] = recent
    .flatMap(({ endAt }, index) => {
      if (endAt === null) return [];
      const next = recent[index + 1];
      if (!next) return { lengthMs: now - endAt, startAt: now - durationMs };
      const lengthMs = next.startAt - endAt;
      const startAt = endAt + Math.round((lengthMs - durationMs) / 2);
      return lengthMs > STALE_MS ? [] : { lengthMs, startAt };
    })
    .filter(({ lengthMs }) => lengthMs >= durationMs)
    .sort((a, b) => b.lengthMs - a.lengthMs || b.startAt - a.startAt);
  if (longestPause) return { startAt: longestPause.startAt, durationSec };

  const first = contractions[0];
  const endAt = first ? first.startAt - Math.max(0, FALLBACK_INTERVAL_MS - durationMs) : now;
  return { startAt: endAt - durationMs, durationSec };
}
