import { useEffect, useState } from 'react';
import type { SurfaceStatus } from '@/background/contract';
import { logError } from '@/services/logError';
import { useAppState } from './useAppState';
import { useRuntime } from './useRuntime';

/** Reads the status again on each foreground entry, since it changes in the system settings. */
export function useSurfaceStatus() {
  const { nativeBridge } = useRuntime().services;
  const isForeground = useAppState((state) => state.isForeground);
  const notificationPermission = useAppState((state) => state.notificationPermission);
  const [status, setStatus] = useState<SurfaceStatus | 'loading' | 'failed'>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isForeground) return;
    let isCurrent = true;
    void nativeBridge
      .getSurfaceStatus()
      .catch((error) => logError('Surface status read', error))
      .then((result) => isCurrent && setStatus(result ?? 'failed'));
    return () => {
      isCurrent = false;
    };
  }, [nativeBridge, isForeground, notificationPermission, retryCount]);

  return { status, retry: () => setRetryCount((count) => count + 1) };
}
