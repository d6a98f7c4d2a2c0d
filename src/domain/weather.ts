import type { AppData } from './appData';
import type { WeatherReport } from './model';

export function putWeatherReport(data: AppData, report: WeatherReport): AppData {
  return { ...data, weather: { ...report, isUsable: true } };
}

/** Makes the default buffer apply. The report is kept, so that its alert stays visible. */
export function markWeatherUnusable(data: AppData): AppData {
  return data.weather?.isUsable ? { ...data, weather: { ...data.weather, isUsable: false } } : data;
}
