import { createEmitter } from './createEmitter';

export function createFakeNetwork() {
  const emitter = createEmitter<boolean>();
  let isOnline = true;
  return {
    setOnline(value: boolean): void {
      isOnline = value;
      emitter.emit(value);
    },
    addOnlineListener(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return emitter.addListener(listener);
    },
  };
}
