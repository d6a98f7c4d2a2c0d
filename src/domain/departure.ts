import type { AppData } from './appData';
import { AVERAGED_CONTRACTION_COUNT } from './averages';
import type { ContractionPattern } from './pattern';
import { ACTIVE_MAX_INTERVAL_SEC, ACTIVE_MIN_DURATION_SEC } from './phase';
import { getRemainingHoursByPhase, type Forecast } from './prediction';
import { clamp } from './statistics';
import { HOUR_MS, MINUTE_MS } from './time';
import {
  getTrafficBufferMin,
  getWeatherAllowance,
  PREPARATION_MIN,
  type WeatherAllowance,
} from './travel';

/** Distances from the Active thresholds at which all of the Early phase is still ahead. */
const EARLY_INTERVAL_SPAN_SEC = 300;
const EARLY_DURATION_SPAN_SEC = 15;

export interface DeparturePlan extends WeatherAllowance {
  /** Null before the first completed contraction. */
  leaveBy: number | null;
  driveMinutes: number;
  trafficBufferMin: number;
  /** Drive, weather, traffic and preparation. */
  totalMin: number;
}

/** `unconfirmed`: the arrival was recorded in an earlier episode, so the app asks again. */
export type ArrivalStatus = 'notArrived' | 'arrived' | 'unconfirmed';

export function getArrivalStatus({
  labour,
  contractions,
  episodeStartAt,
}: ContractionPattern): ArrivalStatus {
  if (!labour || labour.arrivedAt === null || episodeStartAt === null) return 'notArrived';
  const hasEarlierEpisode = contractions.some(({ startAt }) => startAt < episodeStartAt);
  return hasEarlierEpisode && labour.arrivedAt < episodeStartAt ? 'unconfirmed' : 'arrived';
}

/** Null when no hospital is set. */
export function getDeparturePlan(
  data: AppData,
  pattern: ContractionPattern,
  forecast: Forecast | null,
  now: number,
): DeparturePlan | null {
  if (!data.hospital) return null;
  const { driveMinutes } = data.hospital;
  const weather = getWeatherAllowance(data.weather, now);
  const minutesWithoutTraffic = driveMinutes + weather.weatherBufferMin + PREPARATION_MIN;
  const leaveByWithoutTraffic = forecast
    ? getActivePhaseAt(data, pattern, forecast) - minutesWithoutTraffic * MINUTE_MS
    : now;
  const trafficBufferMin = getTrafficBufferMin(driveMinutes, Math.max(now, leaveByWithoutTraffic));
  return {
    ...weather,
    leaveBy: forecast ? leaveByWithoutTraffic - trafficBufferMin * MINUTE_MS : null,
    driveMinutes,
    trafficBufferMin,
    totalMin: minutesWithoutTraffic + trafficBufferMin,
  };
}

function getActivePhaseAt(data: AppData, pattern: ContractionPattern, forecast: Forecast): number {
  const { early, active } = getRemainingHoursByPhase(data.profile);
  // The factor is capped at 1 so that long past births never delay leaving.
  const hours =
    (early - active) * Math.min(forecast.pastBirthFactor, 1) * getEarlyRemainingRatio(pattern);
  return forecast.computedAt + Math.round(hours * HOUR_MS);
}

function getEarlyRemainingRatio({ phase, completed, averages, isStale }: ContractionPattern) {
  if (phase !== 'early') return 0;
  const { intervalSec, durationSec } = averages;
  if (completed.length < AVERAGED_CONTRACTION_COUNT || isStale || intervalSec === null) return 1;
  const intervalRatio = (intervalSec - ACTIVE_MAX_INTERVAL_SEC) / EARLY_INTERVAL_SPAN_SEC;
  const durationRatio =
    durationSec === null ? 0 : (ACTIVE_MIN_DURATION_SEC - durationSec) / EARLY_DURATION_SPAN_SEC;
  return clamp(Math.max(intervalRatio, durationRatio), 0, 1);
}
