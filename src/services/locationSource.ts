import * as Location from 'expo-location';
import type { Coordinates } from '@/domain/coordinates';
import { MINUTE_MS } from '@/domain/time';
import type { PermissionStatus } from './types';
import { withTimeout } from './withTimeout';

export interface LocationSource {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
  /** An approximate position. Needs the permission, and rejects when there is no fix. */
  getPosition(): Promise<Coordinates>;
}

const MAX_POSITION_AGE_MS = 30 * MINUTE_MS;

export const systemLocationSource: LocationSource = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await withTimeout(
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Low,
          // A weather refresh must not open a system dialog over the timer.
          mayShowUserSettingsDialog: false,
        }),
      ));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
