import { setArrival } from '@/domain/arrival';
import { putHospital, type HospitalDetails } from '@/domain/hospital';
import type { Hospital } from '@/domain/model';
import { getDirectionsUrl } from '@/presenters/directionsUrl';
import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';
import { showToast, showUndoToast } from '../toastActions';
import { updateData } from '../updateData';
import { refreshWeather } from './refreshWeather';

export function saveHospital(runtime: Runtime, details: HospitalDetails): void {
  updateData(runtime, (data) => putHospital(data, details));
  void refreshWeather(runtime);
}

export function recordArrival(runtime: Runtime): void {
  const state = runtime.store.getState();
  const previousArrivedAt = state.summary.labour?.arrivedAt ?? null;
  const arrivedAt = runtime.services.clock.getNow();
  updateData(runtime, (data) => setArrival(data, arrivedAt));
  showUndoToast(runtime, selectTranslator(state)('departure.arrived.toast'), (data) =>
    setArrival(data, previousArrivedAt),
  );
}

export function withdrawArrival(runtime: Runtime): void {
  updateData(runtime, (data) => setArrival(data, null), { toast: null });
}

export async function openDirections(runtime: Runtime, hospital: Hospital, platform: string) {
  try {
    await runtime.services.links.openUrl(getDirectionsUrl(hospital, platform));
  } catch {
    showToast(runtime, selectTranslator(runtime.store.getState())('departure.noMapsApp'));
  }
}
