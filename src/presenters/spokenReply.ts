import type { CommandResult } from '@/domain/applyCommand';
import type { LabourSummary } from '@/domain/summary';
import { getElapsedSec } from '@/domain/time';
import type { CommandOutcome } from '@/domain/timing';
import type { Translate } from '@/i18n/translator';
import { formatSpokenDuration } from './formatDuration';

/** What happened, followed by the headline of each alert that the command raised. */
export function getCommandReply(t: Translate, result: Omit<CommandResult, 'data'>): string {
  const alertSentences = result.alertTypes.map((type) => `${t(`alerts.${type}.title`)}.`);
  return [getOutcomeSentence(t, result.outcome), ...alertSentences].join(' ');
}

/** The answer to "How far apart are they?": the last interval, then the average of several. */
export function getQueryReply(t: Translate, summary: LabourSummary, now: number): string {
  const { lastStartAt, lastIntervalSec, averages } = summary;
  if (lastStartAt === null) return t('voice.query.none');
  if (lastIntervalSec === null) {
    const duration = formatSpokenDuration(t, getElapsedSec(lastStartAt, now));
    return t('voice.query.one', { duration });
  }
  const interval = t('voice.query.interval', {
    duration: formatSpokenDuration(t, lastIntervalSec),
  });
  if (averages.intervalSec === null || averages.intervals.length < 2) return interval;
  const duration = formatSpokenDuration(t, averages.intervalSec);
  return `${interval} ${t('voice.query.average', { duration })}`;
}

function getOutcomeSentence(t: Translate, outcome: CommandOutcome): string {
  if (outcome.type !== 'stopped') return t(`voice.${outcome.type}`);
  const { isDurationUnreliable, durationSec } = outcome.contraction;
  if (isDurationUnreliable) return t('voice.stoppedUnreliable');
  return t('voice.stopped', { duration: formatSpokenDuration(t, durationSec) });
}
