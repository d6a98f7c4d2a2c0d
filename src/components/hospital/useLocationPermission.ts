import { useEffect, useState } from 'react';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { logError } from '@/services/logError';
import type { PermissionStatus } from '@/services/types';

export type LocationPermission = ReturnType<typeof useLocationPermission>;

/** `status` is null until read, and is read again on return from the system settings. */
export function useLocationPermission() {
  const { locationSource } = useRuntime().services;
  const isForeground = useAppState((state) => state.isForeground);
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    if (isForeground) locationSource.getPermission().then(setStatus, logPermissionError);
  }, [isForeground, locationSource]);
  const request = () => locationSource.requestPermission().then(setStatus, logPermissionError);
  return { status, request };
}

function logPermissionError(error: unknown) {
  logError('Location permission', error);
}
