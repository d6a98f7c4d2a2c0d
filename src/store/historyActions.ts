import {
  deleteContraction,
  findContraction,
  restoreContraction,
  saveEntry,
  type ContractionEntry,
} from '@/domain/editing';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import { showToast, showUndoToast } from './toastActions';
import { updateData } from './updateData';

/** Saves an edited or a missed contraction that `validateEntry` has accepted. */
export function saveContractionEntry(runtime: Runtime, entry: ContractionEntry): void {
  const now = runtime.services.clock.getNow();
  updateData(runtime, (data) => saveEntry(data, entry, now), getRatingReset(runtime, entry.id));
  showToast(runtime, selectTranslator(runtime.store.getState())('history.saved'));
}

export function deleteContractionWithUndo(runtime: Runtime, contractionId: string): void {
  const state = runtime.store.getState();
  const contraction = findContraction(state.data, contractionId);
  if (!contraction) return;
  const now = runtime.services.clock.getNow();
  updateData(
    runtime,
    (data) => deleteContraction(data, contractionId),
    getRatingReset(runtime, contractionId),
  );
  showUndoToast(runtime, selectTranslator(state)('history.deleted'), (data) =>
    restoreContraction(data, contraction, now),
  );
}

/** Closes the intensity card on Home when it asks about `contractionId`. */
function getRatingReset({ store }: Runtime, contractionId: string) {
  const isBeingRated = store.getState().ratingContractionId === contractionId;
  return isBeingRated ? { ratingContractionId: null } : undefined;
}
