import { useStore } from 'zustand';
import type { AppState } from '@/store/state';
import { useRuntime } from './useRuntime';

/** Re-renders when the selected value changes. `selector` must not create an object or array. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useRuntime().store, selector);
}
