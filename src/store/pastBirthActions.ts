import type { PastBirth } from '@/domain/model';
import { putPastBirth, removePastRecord } from '@/domain/pastBirths';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import { showToast } from './toastActions';
import { updateData } from './updateData';

export function savePastBirth(runtime: Runtime, pastBirth: PastBirth): void {
  updateData(runtime, (data) => putPastBirth(data, pastBirth));
  showToast(runtime, selectTranslator(runtime.store.getState())('pastBirths.saved'));
}

/** Deletes a past birth or a stopped labour, with its contractions. */
export function deletePastRecord(runtime: Runtime, id: string): void {
  updateData(runtime, (data) => removePastRecord(data, id));
  showToast(runtime, selectTranslator(runtime.store.getState())('pastBirths.deleted'));
}
