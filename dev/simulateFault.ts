import { withTimeout } from '@/services/withTimeout';

/** `slow` never answers, so the request times out; `failing` rejects at once. */
export type ServiceFault = 'slow' | 'failing';

export function simulateFault(fault: ServiceFault): Promise<never> {
  return fault === 'slow'
    ? withTimeout(new Promise<never>(() => {}))
    : Promise.reject(new Error('Simulated service failure'));
}
