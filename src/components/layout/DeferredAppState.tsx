import { useDeferredValue, useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { DeferredStoreContext } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';

/**
 * Lets `useAppState` below it follow the store one render later. A tap then shows on the timer
 * button, which reads the store directly, before the rest of the screen is rebuilt.
 */
export function DeferredAppState({ children }: { children: ReactNode }) {
  const deferredState = useDeferredValue(useStore(useRuntime().store));
  const [deferredStore] = useState(() => createStore(() => deferredState));
  useLayoutEffect(
    () => deferredStore.setState(deferredState, true),
    [deferredStore, deferredState],
  );
  return <DeferredStoreContext value={deferredStore}>{children}</DeferredStoreContext>;
}
