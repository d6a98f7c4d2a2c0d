import type { Coordinates } from '@/domain/coordinates';
import { logError } from '@/services/logError';
import type { Runtime } from '../runtime';

/** Null without the permission or a fix. Never shows the system prompt. */
export async function getDevicePosition({ services }: Runtime): Promise<Coordinates | null> {
  try {
    const isGranted = (await services.locationSource.getPermission()) === 'granted';
    return isGranted ? await services.locationSource.getPosition() : null;
  } catch (error) {
    logError('Position lookup', error);
    return null;
  }
}
