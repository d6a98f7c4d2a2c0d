import type { Unsubscribe } from '@/services/types';
import type { Runtime } from '../runtime';

// SEAM
export function startBridgeSync(_runtime: Runtime): Unsubscribe {
  return () => {};
}
