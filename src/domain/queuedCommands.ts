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
  // Ending a labour prunes its command ids, and after a clock change `acceptedFrom` may not cover them.
  const appliedIds = new Set([...data.appliedCommandIds, ...data.contractions.map(({ id }) => id)]);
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
  const { raisedAlerts, ...result } = applyCommands(data, pending);
  const hasLateCommand = pending.some(
    ({ isProcessed }, index) => !isProcessed && pending[index + 1]?.isProcessed,
  );
  const alertTypes = hasLateCommand
    ? getAlertsAddedByLateCommands(data, pending)
    : raisedAlerts.filter(({ isPosted }) => !isPosted).map(({ type }) => type);
  return { ...result, alertTypes: [...new Set(alertTypes)] };
}

function applyCommands(initialData: AppData, commands: readonly DeliveredCommand[]) {
  const outcomes = new Map<string, CommandOutcome>();
  const raisedAlerts: { type: NotifiedAlertType; isPosted: boolean }[] = [];
  let data = initialData;
  for (const command of commands) {
    if (outcomes.has(command.id)) continue;
    // A queued lock-screen command has the source `phone`, yet it can be late like any other.
    const result = applyCommand(reopenOverdueContraction(data, command.issuedAt), command, true);
    data = result.data;
    outcomes.set(command.id, result.outcome);
    result.alertTypes.forEach((type) => raisedAlerts.push({ type, isPosted: command.isProcessed }));
  }
  return { data, outcomes, raisedAlerts };
}

/**
 * A late contraction can move an alert to a Stop that is already processed, or away from one, so the
 * alerts of the whole queue are compared with those of its processed part.
 */
function getAlertsAddedByLateCommands(data: AppData, pending: readonly DeliveredCommand[]) {
  const getAlertTypes = (commands: readonly DeliveredCommand[]) =>
    applyCommands(data, removeUnmatchedStarts(commands)).raisedAlerts.map(({ type }) => type);
  const allTypes = getAlertTypes(pending);
  const postedTypes = getAlertTypes(pending.filter(({ isProcessed }) => isProcessed));
  const countAlerts = (types: NotifiedAlertType[], type: NotifiedAlertType) =>
    types.filter((candidate) => candidate === type).length;
  return allTypes.filter((type) => countAlerts(allTypes, type) > countAlerts(postedTypes, type));
}

/** Until its stop arrives, a late start would merge with the next contraction into a long one. */
function removeUnmatchedStarts(commands: readonly DeliveredCommand[]): DeliveredCommand[] {
  return commands.filter(({ type, source }, index) => {
    const next = commands[index + 1];
    return !(type === 'start' && next?.type === 'start' && next.source !== source);
  });
}
