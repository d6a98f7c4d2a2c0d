import type { Runtime } from '../runtime';

export interface TravelState {
  isOnline: boolean;
  isRefreshingWeather: boolean;
  /** The start of the latest weather request. It delays the next one, even after a failure. */
  weatherRequestedAt: number | null;
}

export const INITIAL_TRAVEL_STATE: TravelState = {
  isOnline: true,
  isRefreshingWeather: false,
  weatherRequestedAt: null,
};

export function updateTravelState({ store }: Runtime, changes: Partial<TravelState>): void {
  store.setState(({ travel }) => ({ travel: { ...travel, ...changes } }));
}
