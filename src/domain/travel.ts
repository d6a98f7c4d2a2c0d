import { isWeekend } from 'date-fns/isWeekend';
import type { WeatherCache, WeatherSeverity } from './model';
import { HOUR_MS } from './time';

export const PREPARATION_MIN = 15;
const WEATHER_EXPIRY_MS = 3 * HOUR_MS;
const DEFAULT_WEATHER_BUFFER_MIN = 10;
const WEATHER_BUFFER_MIN: Record<WeatherSeverity, number> = { none: 0, moderate: 10, severe: 20 };
const TRAFFIC_RATIO = 0.25;

/** Minutes of the local day; each range includes its start and excludes its end. */
const RUSH_HOUR_RANGES = [
  { start: 7 * 60, end: 9 * 60 + 30 },
  { start: 16 * 60, end: 19 * 60 },
];

export interface WeatherAllowance {
  weatherBufferMin: number;
  /** True when no usable report exists and `weatherBufferMin` is the default. */
  isDefaultWeather: boolean;
  /** Null when no report is under 3 h old. */
  weatherFetchedAt: number | null;
  /** The summary of a severe report under 3 h old, usable or not. */
  alertSummary: string | null;
}

export function getWeatherAllowance(cache: WeatherCache | null, now: number): WeatherAllowance {
  // The absolute age also expires a report from before the clock was set back.
  const report = cache && Math.abs(now - cache.fetchedAt) < WEATHER_EXPIRY_MS ? cache : null;
  return {
    weatherBufferMin: report?.isUsable
      ? WEATHER_BUFFER_MIN[report.severity]
      : DEFAULT_WEATHER_BUFFER_MIN,
    isDefaultWeather: !report?.isUsable,
    weatherFetchedAt: report?.fetchedAt ?? null,
    alertSummary: report?.severity === 'severe' ? report.summary : null,
  };
}

export function getTrafficBufferMin(driveMinutes: number, departAt: number): number {
  const date = new Date(departAt);
  const minuteOfDay = date.getHours() * 60 + date.getMinutes();
  const isRushHour =
    !isWeekend(date) &&
    RUSH_HOUR_RANGES.some(({ start, end }) => start <= minuteOfDay && minuteOfDay < end);
  return isRushHour ? Math.ceil(driveMinutes * TRAFFIC_RATIO) : 0;
}
