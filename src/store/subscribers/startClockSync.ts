import { MAX_DURATION_MS, STILL_GOING_MS } from '@/domain/contractions';
import type { Unsubscribe } from '@/services/types';
import type { Runtime } from '../runtime';
import type { AppState } from '../state';
import { refreshClock } from '../updateData';

const REFRESH_INTERVAL_MS = 15_000;

/** Advances `state.now` periodically, at a running contraction's limits and on foreground entry. */
export function startClockSync(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      refreshClock(runtime);
      scheduleRefresh();
    }, getRefreshDelay(store.getState()));
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.now !== previous.now) scheduleRefresh();
  });
  const removeForegroundListener = services.device.addForegroundListener((isForeground) => {
    refreshClock(runtime);
    store.setState({ isForeground, deviceSettings: services.device.getSettings() });
  });
  scheduleRefresh();
  return () => {
    unsubscribe();
    removeForegroundListener();
    clearTimeout(timer);
  };
}

function getRefreshDelay({ summary: { running }, now }: AppState): number {
  const deadlines = running
    ? [running.startAt + STILL_GOING_MS, running.startAt + MAX_DURATION_MS + 1]
    : [];
  const delays = deadlines.map((deadline) => deadline - now).filter((delay) => delay > 0);
  return Math.min(REFRESH_INTERVAL_MS, ...delays);
}
