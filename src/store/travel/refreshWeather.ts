import { getHospitalCoordinates } from '@/domain/hospital';
import type { Hospital, WeatherReport } from '@/domain/model';
import { markWeatherUnusable, putWeatherReport } from '@/domain/weather';
import type { Runtime } from '../runtime';
import type { AppState } from '../state';
import { updateData } from '../updateData';
import { getDevicePosition } from './devicePosition';
import { updateTravelState } from './state';

export function selectCanRefreshWeather(state: AppState): boolean {
  const { storageStatus, isForeground, travel, data, summary } = state;
  return (
    storageStatus === 'ready' &&
    isForeground &&
    travel.isOnline &&
    !travel.isRefreshingWeather &&
    data.hospital !== null &&
    summary.arrivalStatus !== 'arrived'
  );
}

/** Requests the weather, whether or not it is due. Any failure makes the default buffer apply. */
export async function refreshWeather(runtime: Runtime): Promise<void> {
  const { store, services } = runtime;
  const { hospital } = store.getState().data;
  if (!hospital || !selectCanRefreshWeather(store.getState())) return;

  const weatherRequestedAt = services.clock.getNow();
  updateTravelState(runtime, { isRefreshingWeather: true, weatherRequestedAt });
  const report = await fetchReport(runtime, hospital);
  // The hospital may have been edited or deleted while the request was in flight.
  const isCurrent = store.getState().data.hospital === hospital;
  if (isCurrent) {
    updateData(runtime, (data) =>
      report ? putWeatherReport(data, report) : markWeatherUnusable(data),
    );
  }
  updateTravelState(runtime, { isRefreshingWeather: false });
  if (!isCurrent) await refreshWeather(runtime);
}

async function fetchReport(runtime: Runtime, hospital: Hospital): Promise<WeatherReport | null> {
  const { weatherSource } = runtime.services;
  if (!weatherSource.isConfigured) return null;
  const position = getHospitalCoordinates(hospital) ?? (await getDevicePosition(runtime));
  // The error is not logged: it holds the URL, with the position and possibly an API key.
  return position && weatherSource.getWeather(position.lat, position.lon).catch(() => null);
}
