import type { Unsubscribe } from '@/services/types';
import type { Runtime } from '../runtime';

// SEAM
export function startReminderSync(_runtime: Runtime): Unsubscribe {
  return () => {};
}
