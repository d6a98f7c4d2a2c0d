import { useIsFocused } from 'expo-router';
import type { AppState } from '@/store/state';
import { useAppState } from './useAppState';
import { useRetainedValue } from './useRetainedValue';

/** Like `useAppState`, but keeps its last value while the screen is unfocused; null until focused. */
export function useFocusedAppState<T>(selector: (state: AppState) => T): T | null {
  const isFocused = useIsFocused();
  return useRetainedValue(useAppState((state) => (isFocused ? selector(state) : null)));
}
