import { resolveLanguage } from '@/domain/profile';
import { applyQueuedCommands, type QueueResult } from '@/domain/queuedCommands';
import { summarizeLabour } from '@/domain/summary';
import { closeOverdueContraction } from '@/domain/timing';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { createLocalizer } from '@/i18n/localizer';
import { getTranslator, type Translate } from '@/i18n/translator';
import { getAlertNotification } from '@/presenters/alertText';
import { getDisplayState } from '@/presenters/displayState';
import { getNotificationSchedule } from '@/presenters/notificationSchedule';
import { getCommandReply, getQueryReply } from '@/presenters/spokenReply';
import type { ProcessorInput, ProcessorOutput } from './contract';
import { decodeSnapshot } from './snapshot';

/** Applies the native queue to the snapshot in memory, and returns what to speak, show and post. */
export function processCommandQueue(input: ProcessorInput): ProcessorOutput {
  const { snapshot, commands, now, replyCommandId, isQuery } = input;
  if (snapshot === null) return getNotSetUpOutput(input);

  const { data: snapshotData, uses24HourClock } = decodeSnapshot(snapshot);
  const localizer = createLocalizer(snapshotData.profile.language, uses24HourClock);
  const { t, language } = localizer;
  const result = applyQueuedCommands(snapshotData, commands);
  const data = closeOverdueContraction(result.data, now);
  const summary = summarizeLabour(data, now);
  return {
    spokenReply: isQuery ? getQueryReply(t, summary, now) : getReply(t, result, replyCommandId),
    languageTag: LANGUAGE_TAGS[language],
    display: getDisplayState(localizer, summary),
    alerts: result.alertTypes.map((type) => getAlertNotification(t, type)),
    schedule: getNotificationSchedule(t, data, summary, now),
  };
}

function getReply(t: Translate, { outcomes, alertTypes }: QueueResult, commandId: string | null) {
  if (commandId === null) return null;
  const outcome = outcomes.get(commandId) ?? { type: 'ignored' };
  return getCommandReply(t, { outcome, alertTypes });
}

function getNotSetUpOutput(input: ProcessorInput): ProcessorOutput {
  const language = resolveLanguage([input.deviceLanguageTag]);
  const expectsReply = input.isQuery || input.replyCommandId !== null;
  return {
    spokenReply: expectsReply ? getTranslator(language)('voice.notSetUp') : null,
    languageTag: LANGUAGE_TAGS[language],
    display: null,
    alerts: [],
    schedule: [],
  };
}
