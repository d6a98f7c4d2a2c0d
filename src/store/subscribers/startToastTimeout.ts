import type { Unsubscribe } from '@/services/types';
import type { Runtime } from '../runtime';

const TOAST_TIMEOUT_MS = 5000;

export function startToastTimeout({ store }: Runtime): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(({ toast }, previous) => {
    if (toast === previous.toast) return;
    clearTimeout(timer);
    if (toast) timer = setTimeout(() => store.setState({ toast: null }), TOAST_TIMEOUT_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
