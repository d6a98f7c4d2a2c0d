import type { AppData } from './appData';
import { sortAndLinkContractions } from './contractions';
import type { Contraction, Labour } from './model';
import { removeById, upsertById } from './records';

export function createLabour(id: string, startedAt: number): Labour {
  return {
    id,
    startedAt,
    endedAt: null,
    birthAt: null,
    status: 'active',
    phase: 'early',
    arrivedAt: null,
    waters: null,
    notifiedAlertTypes: [],
    dismissedAlertTypes: [],
    alertsEvaluatedAt: null,
  };
}

export function getActiveLabour(data: AppData): Labour | null {
  return data.labours.find((labour) => labour.status === 'active') ?? null;
}

export function getLabourContractions(data: AppData, labourId: string): Contraction[] {
  return data.contractions.filter((contraction) => contraction.labourId === labourId);
}

export function putLabour(data: AppData, labour: Labour): AppData {
  return { ...data, labours: upsertById(data.labours, labour) };
}

/** Returns `data` itself when no labour is active. */
export function updateActiveLabour(data: AppData, changes: Partial<Labour>): AppData {
  const labour = getActiveLabour(data);
  return labour ? putLabour(data, { ...labour, ...changes }) : data;
}

/** Removes the labour and every record that belongs to it. Its past birth is a separate record. */
export function removeLabour(data: AppData, labourId: string): AppData {
  const belongsToOtherLabour = (record: { labourId: string }) => record.labourId !== labourId;
  return {
    ...data,
    labours: removeById(data.labours, labourId),
    contractions: data.contractions.filter(belongsToOtherLabour),
    predictions: data.predictions.filter(belongsToOtherLabour),
    departures: data.departures.filter(belongsToOtherLabour),
    reminderLog: data.reminderLog.filter(belongsToOtherLabour),
  };
}

/**
 * Stores `labour` with `contractions` as its whole log, sorted and with recomputed intervals.
 * A labour that is left without any record is removed.
 */
export function putLabourContractions(
  data: AppData,
  labour: Labour,
  contractions: readonly Contraction[],
): AppData {
  if (contractions.length === 0 && labour.waters === null && labour.arrivedAt === null) {
    return removeLabour(data, labour.id);
  }
  const linkedContractions = sortAndLinkContractions(contractions);
  const startedAt = linkedContractions[0]?.startAt ?? labour.startedAt;
  const isLabourUnchanged = startedAt === labour.startedAt && data.labours.includes(labour);
  return {
    ...(isLabourUnchanged ? data : putLabour(data, { ...labour, startedAt })),
    contractions: data.contractions
      .filter((contraction) => contraction.labourId !== labour.id)
      .concat(linkedContractions),
  };
}
