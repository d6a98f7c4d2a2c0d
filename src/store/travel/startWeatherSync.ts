import type { Unsubscribe } from '@/services/types';
import type { Runtime } from '../runtime';

// SEAM
export function startWeatherSync(_runtime: Runtime): Unsubscribe {
  return () => {};
}
