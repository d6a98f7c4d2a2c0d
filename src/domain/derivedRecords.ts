import type { AppData } from './appData';
import { getActiveLabour, putLabour } from './labours';
import type { Departure, Prediction } from './model';
import type { LabourSummary } from './summary';

/**
 * Copies the phase, prediction and departure of `summary` into the stored records, and ends each
 * dismissal whose condition no longer holds. A collection that does not change keeps its identity.
 */
export function storeDerivedRecords(data: AppData, summary: LabourSummary): AppData {
  const labour = getActiveLabour(data);
  if (!labour) return data;
  const { phase, alertConditions } = summary;
  const dismissedAlertTypes = labour.dismissedAlertTypes.filter((type) =>
    alertConditions.includes(type),
  );
  const isLabourUnchanged =
    phase === labour.phase && dismissedAlertTypes.length === labour.dismissedAlertTypes.length;
  return {
    ...(isLabourUnchanged ? data : putLabour(data, { ...labour, phase, dismissedAlertTypes })),
    predictions: putLabourRecord(data.predictions, labour.id, getPredictionRecord(summary)),
    departures: putLabourRecord(data.departures, labour.id, getDepartureRecord(summary)),
  };
}

function getPredictionRecord({ forecast }: LabourSummary): Prediction | null {
  if (!forecast) return null;
  const { labourId, computedAt, etaEarliest, etaLatest, confidence } = forecast;
  return { labourId, computedAt, etaEarliest, etaLatest, confidence };
}

function getDepartureRecord({ labour, departure }: LabourSummary): Departure | null {
  if (!labour || !departure || departure.leaveBy === null) return null;
  const { leaveBy, weatherBufferMin, trafficBufferMin, weatherFetchedAt, alertSummary } = departure;
  return {
    labourId: labour.id,
    leaveBy,
    weatherBufferMin,
    trafficBufferMin,
    weatherFetchedAt,
    alertSummary,
  };
}

function putLabourRecord<T extends { labourId: string }>(
  records: T[],
  labourId: string,
  record: T | null,
): T[] {
  const current = records.find((candidate) => candidate.labourId === labourId) ?? null;
  if (JSON.stringify(current) === JSON.stringify(record)) return records;
  const otherRecords = records.filter((candidate) => candidate !== current);
  return record ? [...otherRecords, record] : otherRecords;
}
