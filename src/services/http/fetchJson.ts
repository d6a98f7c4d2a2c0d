import axios from 'axios';
import { withTimeout } from '../withTimeout';

export const MAX_RESPONSE_BYTES = 1_000_000;

/**
 * Rejects on a timeout, a status outside 2xx, a body over `MAX_RESPONSE_BYTES` or invalid JSON.
 * On a phone axios uses XMLHttpRequest, which ignores `maxContentLength` and whose `timeout` on iOS
 * restarts with every byte, so both limits are enforced here.
 */
export async function fetchJson(url: string): Promise<unknown> {
  const controller = new AbortController();
  const request = axios.get<string>(url, {
    responseType: 'text',
    withCredentials: false,
    signal: controller.signal,
    onDownloadProgress({ loaded, total = 0 }) {
      if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) controller.abort();
    },
  });
  const { data } = await withTimeout(request).finally(() => controller.abort());
  // Progress events are throttled and may count compressed bytes.
  const byteCount = new TextEncoder().encode(data).length;
  if (byteCount > MAX_RESPONSE_BYTES) {
    throw new Error(`The response has ${byteCount} bytes; the limit is ${MAX_RESPONSE_BYTES}`);
  }
  return JSON.parse(data);
}
