import type { NotifiedAlertType } from './alerts';
import type { AppData } from './appData';
import { applyCommand } from './applyCommand';
import type { Command } from './model';
import { reopenOverdueContraction, type CommandOutcome } from './timing';

type DeliveredCommand = Command & { isProcessed: boolean };

export interface QueueResult {
  data: AppData;
  /** The outcome of each applied command by its id, in the order of application. */
  outcomes: Map<string, CommandOutcome>;
  /** The alerts that the commands raise and that native code has not posted. */
  alertTypes: NotifiedAlertType[];
}

/**
 * The commands that `data` has yet to receive, in `issuedAt` order. The others are applied, or were
 * issued before the notice was accepted or before the last labour ended.
 */
export function getPendingCommands<T extends Command>(data: AppData, commands: readonly T[]): T[] {
  const acceptedFrom = Math.max(
    data.profile.disclaimerAcceptedAt ?? Infinity,
    ...data.labours.map(({ endedAt }) => endedAt ?? -Infinity),
  );
  const appliedIds = new Set(data.appliedCommandIds);
  return commands
    .filter(({ id, issuedAt }) => issuedAt >= acceptedFrom && !appliedIds.has(id))
    .sort((a, b) => a.issuedAt - b.issuedAt);
}

/** Applies the pending `commands`; the result holds `data` itself when there is none. */
export function applyQueuedCommands(
  data: AppData,
  commands: readonly DeliveredCommand[],
): QueueResult {
  const pending = getPendingCommands(data, commands);
  const unprocessedIndex = pending.findIndex(({ isProcessed }) => !isProcessed);
  const splitIndex = unprocessedIndex === -1 ? pending.length : unprocessedIndex;
  const remaining = pending.slice(splitIndex);
  const head = applyCommands(data, pending.slice(0, splitIndex));
  const tail = applyCommands(head.data, remaining);
  // A late command can move an alert to another Stop, so the posted alerts are recomputed without it.
  const posted = applyCommands(
    head.data,
    remaining.filter(({ isProcessed }) => isProcessed),
  );
  return {
    data: tail.data,
    outcomes: new Map([...head.outcomes, ...tail.outcomes]),
    alertTypes: [...new Set(tail.alertTypes)].filter(
      (type) => countAlerts(tail, type) > countAlerts(posted, type),
    ),
  };
}

function applyCommands(initialData: AppData, commands: readonly Command[]): QueueResult {
  const result: QueueResult = { data: initialData, outcomes: new Map(), alertTypes: [] };
  for (const command of commands) {
    if (result.outcomes.has(command.id)) continue;
    const currentData = reopenOverdueContraction(result.data, command.issuedAt);
    const { data, outcome, alertTypes } = applyCommand(currentData, command);
    result.data = data;
    result.outcomes.set(command.id, outcome);
    result.alertTypes.push(...alertTypes);
  }
  return result;
}

function countAlerts({ alertTypes }: QueueResult, type: NotifiedAlertType): number {
  return alertTypes.filter((candidate) => candidate === type).length;
}
