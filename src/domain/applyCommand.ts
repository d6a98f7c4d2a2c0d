import { evaluateAlertsAtStop, type NotifiedAlertType } from './alerts';
import type { AppData } from './appData';
import { storeDerivedRecords } from './derivedRecords';
import { putLabour } from './labours';
import type { Command } from './model';
import { summarizeLabour } from './summary';
import {
  closeOverdueContraction,
  startContraction,
  stopContraction,
  type CommandOutcome,
} from './timing';

export interface CommandResult {
  data: AppData;
  outcome: CommandOutcome;
  /** The alerts to send, highest priority first. Only a Stop raises any. */
  alertTypes: NotifiedAlertType[];
}

/**
 * Applies a tap, voice, lock-screen or watch command. A repeated `command.id` changes nothing.
 * `canBeLate` is false only for a tap in the app, which is applied as it is issued.
 */
export function applyCommand(
  previousData: AppData,
  command: Command,
  canBeLate = command.source !== 'phone',
): CommandResult {
  if (previousData.appliedCommandIds.includes(command.id)) {
    return { data: previousData, outcome: { type: 'ignored' }, alertTypes: [] };
  }
  const currentData = {
    ...closeOverdueContraction(previousData, command.issuedAt),
    appliedCommandIds: [...previousData.appliedCommandIds, command.id],
  };
  const applyTiming = command.type === 'start' ? startContraction : stopContraction;
  const { data, outcome } = applyTiming(currentData, command, canBeLate);
  if (outcome.type !== 'stopped') return { data, outcome, alertTypes: [] };
  return { ...raiseAlerts(data, command.issuedAt), outcome };
}

function raiseAlerts(data: AppData, stoppedAt: number): Omit<CommandResult, 'outcome'> {
  const summary = summarizeLabour(data, stoppedAt);
  if (!summary.labour) return { data, alertTypes: [] };
  const { labour, alertTypes } = evaluateAlertsAtStop(summary.labour, summary, stoppedAt);
  return { data: storeDerivedRecords(putLabour(data, labour), summary), alertTypes };
}
