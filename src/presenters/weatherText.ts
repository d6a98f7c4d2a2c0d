import type { WeatherAllowance } from '@/domain/travel';
import type { Localizer } from '@/i18n/localizer';
import { formatClockTime } from './formatTime';

interface WeatherText {
  /** The severe alert of a report under 3 h old, usable or not. */
  alert: string | null;
  /** Why the default buffer applies; null when a report sets the buffer. */
  defaultNote: string | null;
}

export function getWeatherText(
  { t }: Localizer,
  { alertSummary, isDefaultWeather }: WeatherAllowance,
  isRefreshing: boolean,
): WeatherText {
  const note = t(isRefreshing ? 'departure.weather.checking' : 'departure.weather.unavailable');
  return {
    // Heavy snow or ice is severe without an agency's alert, and then has no title.
    alert: alertSummary === '' ? t('departure.weather.severe') : alertSummary,
    defaultNote: isDefaultWeather ? note : null,
  };
}

/** One line each: the reason for a default buffer, the conditions, the time of their report. */
export function describeWeather(
  localizer: Localizer,
  { weatherBufferMin, weatherFetchedAt }: WeatherAllowance,
  { alert, defaultNote }: WeatherText,
): string {
  const { t } = localizer;
  const conditions = t(
    weatherBufferMin > 0 ? 'departure.weather.moderate' : 'departure.weather.none',
  );
  const updateTime =
    weatherFetchedAt !== null &&
    t('departure.weather.updatedAt', { time: formatClockTime(localizer, weatherFetchedAt) });
  const lines = defaultNote ? [defaultNote, alert] : [alert ?? conditions];
  return [...lines, updateTime].filter(Boolean).join('\n');
}
