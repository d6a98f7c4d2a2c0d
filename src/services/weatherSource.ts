// SEAM
export type WeatherSource = object;

export function createWeatherSource(_urlTemplate: string | undefined): WeatherSource {
  return {};
}
