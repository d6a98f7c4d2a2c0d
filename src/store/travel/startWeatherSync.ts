import { MINUTE_MS } from '@/domain/time';
import { markWeatherUnusable } from '@/domain/weather';
import type { Unsubscribe } from '@/services/types';
import { createSerialTask } from '../createSerialTask';
import type { Runtime } from '../runtime';
import type { AppState } from '../state';
import { updateData } from '../updateData';
import { refreshWeather, selectCanRefreshWeather } from './refreshWeather';
import { updateTravelState } from './state';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

/** Tracks the connection, and refreshes the weather every 30 min during an active labour. */
export function startWeatherSync(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;
  const task = createSerialTask('Weather refresh', async () => {
    if (selectHasUsableWeatherOffline(store.getState())) updateData(runtime, markWeatherUnusable);
    // Not awaited, so that going offline during the request still takes effect at once.
    if (selectIsRefreshDue(store.getState())) void refreshWeather(runtime);
  });
  const unsubscribe = store.subscribe((state, previous) => {
    const hasResumed =
      (state.travel.isOnline && !previous.travel.isOnline) ||
      (state.isForeground && !previous.isForeground);
    if (hasResumed) updateTravelState(runtime, { weatherRequestedAt: null });
    if (selectHasUsableWeatherOffline(state) || selectIsRefreshDue(state)) task.request();
  });
  const removeOnlineListener = services.network.addOnlineListener((isOnline) =>
    updateTravelState(runtime, { isOnline }),
  );
  return () => {
    unsubscribe();
    removeOnlineListener();
    task.stop();
  };
}

function selectHasUsableWeatherOffline({ travel, data }: AppState): boolean {
  return !travel.isOnline && data.weather?.isUsable === true;
}

function selectIsRefreshDue(state: AppState): boolean {
  const { data, summary, travel, now } = state;
  const isRecent = (at: number | null) => at !== null && Math.abs(now - at) < REFRESH_INTERVAL_MS;
  return (
    summary.labour !== null &&
    selectCanRefreshWeather(state) &&
    !isRecent(data.weather?.isUsable ? data.weather.fetchedAt : null) &&
    !isRecent(travel.weatherRequestedAt)
  );
}
