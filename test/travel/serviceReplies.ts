/** Rain of 3.1 mm/h, in the Dark Sky format. */
export function createForecast(now: number, alerts: object[] = []) {
  const point = { time: now / 1000, precipIntensity: 3.1, precipType: 'rain' };
  return {
    currently: point,
    minutely: { data: [point] },
    hourly: { data: [point] },
    alerts,
    flags: { units: 'si' },
  };
}

export function createFeatureCollection(properties: object) {
  const feature = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [-0.1736, 51.5174] },
    properties: { name: 'St Mary’s', ...properties },
  };
  return { type: 'FeatureCollection', features: [feature] };
}
