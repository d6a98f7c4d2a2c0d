import type { Unsubscribe } from '@/services/types';

export function createEmitter<T = void>() {
  const listeners = new Set<(value: T) => void>();
  return {
    addListener(listener: (value: T) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: T): void {
      [...listeners].forEach((listener) => listener(value));
    },
  };
}
