import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { Repository } from '@/storage/repository';
import { createInitialState, type AppState } from './state';

/** What every action and subscriber takes as its first argument. */
export interface Runtime {
  store: StoreApi<AppState>;
  services: Services;
  repository: Repository;
}

export function createRuntime(services: Services): Runtime {
  const initialState = createInitialState(services.device.getSettings(), services.clock.getNow());
  return {
    store: createStore(() => initialState),
    services,
    repository: new Repository(services.storage),
  };
}
