import type { BreathingSettings } from '@/domain/breathing';
import type { Runtime } from '../runtime';
import { updateData } from '../updateData';

export function startBreathing({ store, services }: Runtime): void {
  store.setState({ breathing: { startedAt: services.clock.getNow() } });
}

export function stopBreathing({ store }: Runtime): void {
  store.setState({ breathing: { startedAt: null } });
}

/** A new pattern restarts a running guide with an inhale. */
export function changeBreathingSettings(runtime: Runtime, changes: Partial<BreathingSettings>) {
  const { data, breathing } = runtime.store.getState();
  const { pattern } = data.breathingSettings;
  const mustRestart = breathing.startedAt !== null && (changes.pattern ?? pattern) !== pattern;
  updateData(
    runtime,
    (current) => ({ ...current, breathingSettings: { ...current.breathingSettings, ...changes } }),
    mustRestart ? { breathing: { startedAt: runtime.services.clock.getNow() } } : undefined,
  );
}
