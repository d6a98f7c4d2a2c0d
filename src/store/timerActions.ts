import { applyCommand, type CommandResult } from '@/domain/applyCommand';
import { restoreContraction } from '@/domain/editing';
import type { Command, Source } from '@/domain/model';
import { getRatableContraction } from '@/domain/timing';
import { createId } from './createId';
import { requestNotificationPermission, sendAlerts } from './notificationActions';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import { showUndoToast } from './toastActions';
import { updateData } from './updateData';

const DOUBLE_TAP_MS = 600;

/** Applies a command issued inside the app, by a button or in hands-free mode. */
export function submitCommand(
  runtime: Runtime,
  type: Command['type'],
  source: Source,
  issuedAt = runtime.services.clock.getNow(),
): CommandResult {
  const state = runtime.store.getState();
  const command: Command = { id: createId(issuedAt), type, source, issuedAt };
  const result = applyCommand(state.data, command);
  const { outcome } = result;
  updateData(
    runtime,
    (data) => (data === state.data ? result.data : applyCommand(data, command).data),
    { ratingContractionId: getRatableContraction(outcome)?.id ?? null },
  );
  if (outcome.type === 'discarded') {
    showUndoToast(runtime, selectTranslator(state)('timer.discarded'), (data) =>
      restoreContraction(data, outcome.contraction, issuedAt),
    );
  }
  sendAlerts(runtime, result.alertTypes);
  return result;
}

/** Handles a Start or Stop button, ignoring the second press of a double tap. */
export function pressTimerButton(runtime: Runtime, type: Command['type']): void {
  const { store, services } = runtime;
  const { lastPressAt, notificationPermission, hasRequestedNotifications } = store.getState();
  const now = services.clock.getNow();
  if (lastPressAt !== null && Math.abs(now - lastPressAt) < DOUBLE_TAP_MS) return;

  store.setState({ lastPressAt: now });
  const { outcome, alertTypes } = submitCommand(runtime, type, 'phone', now);
  services.haptics.play(alertTypes.length > 0 ? 'warning' : 'heavy');
  const canPrompt = notificationPermission === 'undetermined' && !hasRequestedNotifications;
  if (outcome.type === 'stopped' && canPrompt) {
    void requestNotificationPermission(runtime);
  }
}
