import { isSameDay } from 'date-fns/isSameDay';
import type { PastBirth, Prediction } from '@/domain/model';
import type { ArchivedLabour } from '@/domain/pastBirths';
import type { Localizer } from '@/i18n/localizer';
import { formatHoursAndMinutes } from './formatDuration';
import { formatDecimal } from './formatNumber';
import { formatClockTime, formatDate, roundEstimate, formatShortDate } from './formatTime';

export type MilestoneType = 'began' | 'waters' | 'arrived' | 'born' | 'ended';

export interface Milestone {
  type: MilestoneType;
  time: string;
}

/** `7.5 h`, or `40 min` under an hour. */
export function formatLabourHours(localizer: Localizer, hours: number): string {
  const { t } = localizer;
  if (hours < 1) return formatHoursAndMinutes(t, hours * 60);
  return t('format.hours', { value: formatDecimal(localizer, hours) });
}

export function getPastBirthTitle(localizer: Localizer, { birthAt }: PastBirth): string {
  return birthAt === null ? localizer.t('pastBirths.undated') : formatDate(localizer, birthAt);
}

/** The instant whose date names an archived labour: its birth, or else its start. */
export function getTitleInstant({ labour, pastBirth }: ArchivedLabour): number {
  return pastBirth?.birthAt ?? labour.startedAt;
}

/** The recorded events of a labour, earliest first. */
export function getMilestones(localizer: Localizer, archive: ArchivedLabour): Milestone[] {
  const { labour, pastBirth } = archive;
  const events: [MilestoneType, number | null][] = [
    ['began', pastBirth?.startAt ?? labour.startedAt],
    ['waters', labour.waters?.brokeAt ?? null],
    ['arrived', labour.arrivedAt],
    pastBirth ? ['born', pastBirth.birthAt] : ['ended', labour.endedAt],
  ];
  return events
    .flatMap(([type, at]) => (at === null ? [] : { type, at }))
    .sort((a, b) => a.at - b.at)
    .map(({ type, at }) => ({
      type,
      time: formatTimeNear(localizer, at, getTitleInstant(archive)),
    }));
}

export function describePrediction(localizer: Localizer, prediction: Prediction, titleAt: number) {
  const { t } = localizer;
  const earliestAt = roundEstimate(prediction.etaEarliest);
  return {
    range: t('pastBirths.prediction.range', {
      from: formatTimeNear(localizer, earliestAt, titleAt),
      to: formatTimeNear(localizer, roundEstimate(prediction.etaLatest), earliestAt),
    }),
    detail: t('pastBirths.prediction.detail', {
      time: formatTimeNear(localizer, prediction.computedAt, titleAt),
      confidence: prediction.confidence,
    }),
  };
}

export function describeEtaChange({ t }: Localizer, etaChangePercent: number): string {
  if (etaChangePercent === 0) return t('pastBirths.compare.same');
  const direction = etaChangePercent < 0 ? 'shorter' : 'longer';
  return t(`pastBirths.compare.${direction}`, { percent: Math.abs(etaChangePercent) });
}

/** The clock time, preceded by the date when that differs from the date of `referenceAt`. */
function formatTimeNear(localizer: Localizer, at: number, referenceAt: number): string {
  const time = formatClockTime(localizer, at);
  return isSameDay(at, referenceAt) ? time : `${formatShortDate(localizer, at)}, ${time}`;
}
