import type { Clock } from '@/services/clock';
import type { Notifier } from '@/services/notifier';

// SEAM
export function createFakeNativeBridge(_clock: Clock, _notifier: Notifier) {
  return { clearAll: async () => {} };
}
