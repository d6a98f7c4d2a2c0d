import type { QueuedCommand } from '@/background/contract';
import { applyQueuedCommands } from '@/domain/queuedCommands';
import { MINUTE_MS } from '@/domain/time';
import { getRatableContraction, type CommandOutcome } from '@/domain/timing';
import { sendAlerts } from '../notificationActions';
import type { Runtime } from '../runtime';
import { updateData } from '../updateData';

/** The intensity card opens only for a contraction that ended this recently. */
const RATING_WINDOW_MS = 2 * MINUTE_MS;

/** Applies the pending `commands` to the store, which must hold the loaded data. */
export function drainCommands(runtime: Runtime, commands: readonly QueuedCommand[]): void {
  const { store, services } = runtime;
  const { data, outcomes, alertTypes } = applyQueuedCommands(store.getState().data, commands);
  if (outcomes.size === 0) return;
  const lastChange = [...outcomes.values()].findLast((outcome) => 'contraction' in outcome);
  updateData(
    runtime,
    () => data,
    lastChange && { ratingContractionId: getRatableId(lastChange, services.clock.getNow()) },
  );
  sendAlerts(runtime, alertTypes);
}

/**
 * While storage is unreadable, gives `commands` their position among the updates to replay, so that
 * a later tap cannot stop a contraction that one of them has already ended.
 */
export function deferCommands(runtime: Runtime, commands: readonly QueuedCommand[]): void {
  if (commands.length > 0) updateData(runtime, (data) => applyQueuedCommands(data, commands).data);
}

function getRatableId(outcome: CommandOutcome, now: number): string | null {
  const contraction = getRatableContraction(outcome);
  return contraction && now - contraction.endAt <= RATING_WINDOW_MS ? contraction.id : null;
}
