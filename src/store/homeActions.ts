import { dismissAlert } from '@/domain/alerts';
import { backdateRunningContraction, setIntensity } from '@/domain/editing';
import type { AlertType, Waters } from '@/domain/model';
import { recordWaters, removeWaters } from '@/domain/waters';
import { createId } from './createId';
import type { Runtime } from './runtime';
import { updateData } from './updateData';

export function saveIntensity(runtime: Runtime, contractionId: string, intensity: number): void {
  updateData(runtime, (data) => setIntensity(data, contractionId, intensity), {
    ratingContractionId: null,
  });
  runtime.services.haptics.play('success');
}

export function skipIntensity({ store }: Runtime): void {
  store.setState({ ratingContractionId: null });
}

export function backdateStart(runtime: Runtime): void {
  updateData(runtime, backdateRunningContraction);
  runtime.services.haptics.play('selection');
}

export function dismissHomeAlert(runtime: Runtime, type: AlertType): void {
  updateData(runtime, (data) => dismissAlert(data, type));
}

export function saveWaters(runtime: Runtime, waters: Waters): void {
  const newLabourId = createId(runtime.services.clock.getNow());
  updateData(runtime, (data) => recordWaters(data, waters, newLabourId));
}

export function deleteWaters(runtime: Runtime): void {
  updateData(runtime, removeWaters);
}
