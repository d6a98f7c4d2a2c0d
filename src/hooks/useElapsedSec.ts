import { useCallback, useSyncExternalStore } from 'react';
import { getElapsedSec, SECOND_MS } from '@/domain/time';
import { useRuntime } from './useRuntime';

/** Whole seconds since `startAt`, read from the clock. Re-renders its caller once a second. */
export function useElapsedSec(startAt: number): number {
  const {
    store,
    services: { clock },
  } = useRuntime();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick() {
        const delay = SECOND_MS - (Math.max(0, clock.getNow() - startAt) % SECOND_MS);
        timer = setTimeout(() => {
          onChange();
          scheduleTick();
        }, delay);
      }
      scheduleTick();
      // The store changes on foreground entry, before any suspended timer has fired.
      const unsubscribe = store.subscribe(onChange);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [store, clock, startAt],
  );
  return useSyncExternalStore(subscribe, () => getElapsedSec(startAt, clock.getNow()));
}
