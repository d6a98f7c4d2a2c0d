import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { AppState } from '@/store/state';
import { useRuntime } from './useRuntime';

/** Provided by `DeferredAppState`. */
export const DeferredStoreContext = createContext<StoreApi<AppState> | null>(null);

/** Re-renders when the selected value changes. `selector` must not create an object or array. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  const { store } = useRuntime();
  return useStore(use(DeferredStoreContext) ?? store, selector);
}
