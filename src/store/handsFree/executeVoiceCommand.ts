import type { AppData } from '@/domain/appData';
import { applyCommand, type CommandResult } from '@/domain/applyCommand';
import { setIntensity } from '@/domain/editing';
import type { Command } from '@/domain/model';
import type { VoiceCommand } from '@/domain/speech/phraseMatcher';
import { summarizeLabour } from '@/domain/summary';
import { getCommandReply, getQueryReply } from '@/presenters/spokenReply';
import { createId } from '../createId';
import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';
import type { DataUpdate } from '../state';
import { submitCommand } from '../timerActions';
import { updateData } from '../updateData';
import { speakReply, updateHandsFree } from './actions';
import type { DryRun } from './state';

/** What a command reads and changes: the stored data, or a dry run's scratch data. */
interface CommandTarget {
  data: AppData;
  submit(type: Command['type'], issuedAt: number): CommandResult;
  update(update: DataUpdate): void;
}

/** Applies `command` as of `issuedAt`, when its utterance began, and speaks the reply. */
export function executeVoiceCommand(runtime: Runtime, command: VoiceCommand, issuedAt: number) {
  const { dryRun } = runtime.store.getState().handsFree;
  const text = dryRun
    ? applyToDryRun(runtime, dryRun, command, issuedAt)
    : applyToTarget(runtime, createStoredTarget(runtime), command, issuedAt);
  void speakReply(runtime, { commandType: command.type, text });
}

function createStoredTarget(runtime: Runtime): CommandTarget {
  return {
    data: runtime.store.getState().data,
    submit(type, issuedAt) {
      const result = submitCommand(runtime, type, 'voice', issuedAt);
      runtime.services.haptics.play(result.alertTypes.length > 0 ? 'warning' : 'heavy');
      return result;
    },
    update: (update) => updateData(runtime, update, { ratingContractionId: null }),
  };
}

function applyToDryRun(runtime: Runtime, dryRun: DryRun, command: VoiceCommand, issuedAt: number) {
  let { data } = dryRun;
  const target: CommandTarget = {
    data,
    submit(type) {
      const result = applyCommand(data, {
        id: createId(issuedAt),
        type,
        source: 'voice',
        issuedAt,
      });
      data = result.data;
      // Medical advice must never follow from practice data.
      return { ...result, alertTypes: [] };
    },
    update(update) {
      data = update(data);
    },
  };
  const text = applyToTarget(runtime, target, command, issuedAt);
  updateHandsFree(runtime, {
    dryRun: { data, replies: { ...dryRun.replies, [command.type]: text } },
  });
  return text;
}

/** Returns the reply. */
function applyToTarget(
  { store, services }: Runtime,
  target: CommandTarget,
  command: VoiceCommand,
  issuedAt: number,
): string {
  const t = selectTranslator(store.getState());
  if (command.type === 'start' || command.type === 'stop') {
    return getCommandReply(t, target.submit(command.type, issuedAt));
  }
  const now = services.clock.getNow();
  const summary = summarizeLabour(target.data, now);
  if (command.type !== 'intensity') return getQueryReply(t, summary, now);

  if (summary.running) return t('handsFree.reply.intensityTooSoon');
  const { latest } = summary;
  if (!latest) return t('voice.query.none');
  target.update((data) => setIntensity(data, latest.id, command.intensity));
  return t('handsFree.reply.intensitySaved', { intensity: command.intensity });
}
