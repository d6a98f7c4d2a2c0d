import type { AppData } from './appData';
import { getLabourContractions, putLabour, removeLabour } from './labours';
import type { Contraction, Labour, PastBirth, Prediction } from './model';
import { getPastBirthFactor, getTypicalLabourHours } from './prediction';
import { removeById, upsertById } from './records';
import type { LabourSummary } from './summary';
import { HOUR_MS } from './time';

/** An ended labour with the records that belong to it. */
export interface ArchivedLabour {
  labour: Labour;
  /** Null when the labour stopped without a birth. */
  pastBirth: PastBirth | null;
  contractions: Contraction[];
  prediction: Prediction | null;
}

export interface LabourComparison {
  /** Null when no labour is active. */
  elapsedHours: number | null;
  /** The ETA as a total length of labour; null when the app gives no times. */
  totalHoursRange: { from: number; to: number } | null;
  typicalHours: number;
  /** How far past births change the remaining time: -20 is 20% shorter. */
  etaChangePercent: number;
}

/** Newest first, with the undated ones last. */
export function getSortedPastBirths({ pastBirths }: AppData): PastBirth[] {
  const getSortKey = ({ birthAt }: PastBirth) => birthAt ?? Number.MIN_SAFE_INTEGER;
  return [...pastBirths].sort((a, b) => getSortKey(b) - getSortKey(a));
}

/** The ended labours that have no past birth, newest first. */
export function getStoppedLabours({ labours, pastBirths }: AppData): Labour[] {
  return labours
    .filter(({ id, status }) => status !== 'active' && !pastBirths.some((birth) => birth.id === id))
    .sort((a, b) => b.startedAt - a.startedAt);
}

export function findArchivedLabour(data: AppData, labourId: string): ArchivedLabour | null {
  const labour = data.labours.find(({ id, status }) => id === labourId && status !== 'active');
  if (!labour) return null;
  return {
    labour,
    pastBirth: data.pastBirths.find(({ id }) => id === labourId) ?? null,
    contractions: getLabourContractions(data, labourId),
    prediction: data.predictions.find((prediction) => prediction.labourId === labourId) ?? null,
  };
}

/** Adds or replaces `pastBirth`, and keeps the birth time of its labour equal to it. */
export function putPastBirth(data: AppData, pastBirth: PastBirth): AppData {
  const labour = findArchivedLabour(data, pastBirth.id)?.labour;
  const nextData = { ...data, pastBirths: upsertById(data.pastBirths, pastBirth) };
  return labour ? putLabour(nextData, { ...labour, birthAt: pastBirth.birthAt }) : nextData;
}

/** Removes the past birth and the ended labour that have `id`, whichever exist. */
export function removePastRecord(data: AppData, id: string): AppData {
  const nextData = findArchivedLabour(data, id) ? removeLabour(data, id) : data;
  return { ...nextData, pastBirths: removeById(data.pastBirths, id) };
}

export function compareWithPastBirths(
  data: AppData,
  { episodeStartAt, forecast, alertConditions }: LabourSummary,
  now: number,
): LabourComparison {
  const getHoursUntil = (at: number) => Math.max(0, at - (episodeStartAt ?? at)) / HOUR_MS;
  return {
    elapsedHours: episodeStartAt === null ? null : getHoursUntil(now),
    totalHoursRange:
      forecast && !alertConditions.includes('preterm')
        ? { from: getHoursUntil(forecast.etaEarliest), to: getHoursUntil(forecast.etaLatest) }
        : null,
    typicalHours: getTypicalLabourHours(data.profile),
    etaChangePercent: Math.round(getPastBirthFactor(data) * 100) - 100,
  };
}
