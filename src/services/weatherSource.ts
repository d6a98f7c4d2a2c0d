import { roundCoordinates } from '@/domain/coordinates';
import type { WeatherReport } from '@/domain/model';
import { systemClock, type Clock } from './clock';
import { fetchJson } from './http/fetchJson';
import { parseForecast } from './http/parseForecast';
import { compileUrlTemplate } from './http/urlTemplate';

export interface WeatherSource {
  /** False in a build without a valid URL template, where `getWeather` always rejects. */
  readonly isConfigured: boolean;
  /** Settles within 8 s. */
  getWeather(lat: number, lon: number): Promise<WeatherReport>;
}

/** About 1 km: enough for a forecast, and too coarse to identify a building. */
const SENT_DECIMAL_COUNT = 2;

export function createWeatherSource(
  urlTemplate: string | undefined,
  clock: Clock = systemClock,
): WeatherSource {
  const buildUrl = compileUrlTemplate(urlTemplate, ['lat', 'lon']);
  return {
    isConfigured: buildUrl !== null,
    async getWeather(lat, lon) {
      if (!buildUrl) throw new Error('No valid weather URL template is configured');
      const body = await fetchJson(buildUrl(roundCoordinates({ lat, lon }, SENT_DECIMAL_COUNT)));
      return parseForecast(body, clock.getNow());
    },
  };
}
