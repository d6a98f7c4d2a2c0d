import { cancelLabour, completeLabour, resumeLabour, type BirthTimes } from '@/domain/labourEnd';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import { showUndoToast } from './toastActions';
import { updateData } from './updateData';

/** "They stopped": ends the active labour without a birth, and offers to undo that. */
export function cancelActiveLabour(runtime: Runtime): void {
  const state = runtime.store.getState();
  const { labour } = state.summary;
  if (!labour) return;
  const now = runtime.services.clock.getNow();
  updateData(runtime, (data) => cancelLabour(data, now), { ratingContractionId: null });
  showUndoToast(runtime, selectTranslator(state)('labourEnd.cancelled'), (data) =>
    resumeLabour(data, labour.id),
  );
}

/** "Baby born": archives the active labour with `times`, which `validateBirthTimes` has accepted. */
export function completeActiveLabour(runtime: Runtime, times: BirthTimes): void {
  const now = runtime.services.clock.getNow();
  updateData(runtime, (data) => completeLabour(data, times, now), {
    ratingContractionId: null,
    toast: null,
  });
  runtime.services.haptics.play('success');
}

export function resumeCancelledLabour(runtime: Runtime, labourId: string): void {
  updateData(runtime, (data) => resumeLabour(data, labourId), { toast: null });
}
