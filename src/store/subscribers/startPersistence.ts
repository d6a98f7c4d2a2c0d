import type { Unsubscribe } from '@/services/types';
import { createSerialTask } from '../createSerialTask';
import type { Runtime } from '../runtime';
import { createDefaultData } from '../state';
import { getDataState } from '../updateData';

const RETRY_DELAY_MS = 5000;

/** Loads storage, then writes each change. A failed read or write is shown and retried. */
export function startPersistence(runtime: Runtime): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const task = createSerialTask('Storage access', async () => {
    clearTimeout(retryTimer);
    try {
      await (runtime.store.getState().storageStatus === 'ready' ? saveData : loadData)(runtime);
    } catch (error) {
      retryTimer = setTimeout(task.request, RETRY_DELAY_MS);
      throw error;
    }
  });
  const unsubscribe = runtime.store.subscribe((state, previous) => {
    const hasChanged =
      state.data !== previous.data || state.storageStatus !== previous.storageStatus;
    if (state.isForeground !== previous.isForeground || (hasChanged && !state.isForeground)) {
      task.runNow();
    } else if (hasChanged && state.storageStatus === 'ready') {
      task.request();
    }
  });
  task.runNow();
  return () => {
    unsubscribe();
    task.stop();
    clearTimeout(retryTimer);
  };
}

async function loadData({ store, services, repository }: Runtime): Promise<void> {
  const isAwaitingLoad = () => ['loading', 'unreadable'].includes(store.getState().storageStatus);
  if (!isAwaitingLoad()) return;
  try {
    const defaults = createDefaultData(store.getState().deviceSettings);
    const { data, hasCorruption } = await repository.load(defaults, services.clock.getNow());
    if (!isAwaitingLoad()) return;
    const replayedData = store
      .getState()
      .pendingUpdates.reduce((next, update) => update(next), data);
    store.setState({
      ...getDataState(replayedData, services.clock.getNow()),
      storageStatus: 'ready',
      pendingUpdates: [],
      hasCorruptionNotice: hasCorruption,
    });
  } catch (error) {
    if (isAwaitingLoad()) store.setState({ storageStatus: 'unreadable' });
    throw error;
  }
}

async function saveData({ store, repository }: Runtime): Promise<void> {
  const { data, savedData, hasWriteFailed } = store.getState();
  if (data === savedData && !hasWriteFailed) return;
  try {
    await repository.save(data);
    store.setState({ savedData: data, hasWriteFailed: false });
  } catch (error) {
    store.setState({ hasWriteFailed: true });
    throw error;
  }
}
