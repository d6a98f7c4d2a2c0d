import type { Coordinates } from '@/domain/coordinates';
import type { WeatherReport, WeatherSeverity } from '@/domain/model';
import type { Clock } from '@/services/clock';
import { createWeatherSource } from '@/services/weatherSource';
import { simulateFault, type ServiceFault } from './simulateFault';

export const SEVERE_ALERT_SUMMARY = 'Winter storm warning';

export type WeatherMode = WeatherSeverity | ServiceFault;

export function createFakeWeatherSource(clock: Clock) {
  const source = {
    isConfigured: true,
    mode: 'none' as WeatherMode,
    /** When set, requests go to the real adapter with this template, and `mode` is ignored. */
    urlTemplate: null as string | null,
    requests: [] as Coordinates[],

    async getWeather(lat: number, lon: number): Promise<WeatherReport> {
      const { mode, urlTemplate } = source;
      source.requests.push({ lat, lon });
      if (urlTemplate) return createWeatherSource(urlTemplate, clock).getWeather(lat, lon);
      if (mode === 'slow' || mode === 'failing') return simulateFault(mode);
      const summary = mode === 'severe' ? SEVERE_ALERT_SUMMARY : '';
      return { severity: mode, summary, fetchedAt: clock.getNow() };
    },
  };
  return source;
}
