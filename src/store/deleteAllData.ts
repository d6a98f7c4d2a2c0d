import { logError } from '@/services/logError';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import { createDefaultData, INITIAL_SESSION_STATE } from './state';
import { showToast } from './toastActions';
import { getDataState } from './updateData';

/** Wipes every record and returns to onboarding. On failure the data stays, and a toast says so. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { store, services, repository } = runtime;
  const { storageStatus, deviceSettings } = store.getState();
  const data = createDefaultData(deviceSettings);
  store.setState({ storageStatus: 'deleting' });
  try {
    // First, so that a kill cannot leave queued commands to replay into the emptied storage.
    await services.nativeBridge.clearAll();
    await services.notifier.clearAll();
    await repository.clear(data);
    store.setState({
      ...INITIAL_SESSION_STATE,
      ...getDataState(data, services.clock.getNow()),
      savedData: data,
      storageStatus: 'ready',
    });
  } catch (error) {
    logError('Deletion of all data', error);
    store.setState({ storageStatus, savedData: null });
    showToast(runtime, selectTranslator(store.getState())('storage.deleteFailed'));
  }
}
