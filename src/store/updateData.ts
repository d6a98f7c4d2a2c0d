import type { AppData } from '@/domain/appData';
import { storeDerivedRecords } from '@/domain/derivedRecords';
import { summarizeLabour } from '@/domain/summary';
import { closeOverdueContraction } from '@/domain/timing';
import type { Runtime } from './runtime';
import type { AppState, DataUpdate } from './state';

/**
 * The only way to change stored data. `update` must be pure, with ids and times fixed outside it:
 * it runs again on the loaded data when storage was unreadable. `changes` join the same render.
 */
export function updateData(runtime: Runtime, update: DataUpdate, changes?: Partial<AppState>) {
  const { data, storageStatus, pendingUpdates } = runtime.store.getState();
  const isLoaded = storageStatus === 'ready' || storageStatus === 'deleting';
  runtime.store.setState({
    ...getDataState(update(data), runtime.services.clock.getNow()),
    pendingUpdates: isLoaded ? pendingUpdates : [...pendingUpdates, update],
    ...changes,
  });
}

/** Recomputes everything that depends on the time. */
export function refreshClock({ store, services }: Runtime): void {
  const now = services.clock.getNow();
  const data = closeOverdueContraction(store.getState().data, now);
  store.setState({ data, summary: summarizeLabour(data, now), now });
}

export function getDataState(
  updatedData: AppData,
  now: number,
): Pick<AppState, 'data' | 'summary' | 'now'> {
  const data = closeOverdueContraction(updatedData, now);
  const summary = summarizeLabour(data, now);
  return { data: storeDerivedRecords(data, summary), summary, now };
}
