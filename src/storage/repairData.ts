import type { AppData } from '@/domain/appData';
import { createBuiltInBagItems } from '@/domain/bag';
import { closeContraction, isRunning, sortAndLinkContractions } from '@/domain/contractions';
import { createLabour, getActiveLabour, getLabourContractions, putLabour } from '@/domain/labours';
import type { Contraction, Labour } from '@/domain/model';
import { upsertById } from '@/domain/records';
import { DEFAULT_REMINDERS } from '@/domain/reminders';

/**
 * Restores the links between collections after a kill between two writes or a corrupt record.
 * A collection that needs no repair keeps its identity.
 */
export function repairData(data: AppData): AppData {
  const linkedData = restoreMissingLabours(relinkRunningContraction(data));
  return {
    ...linkedData,
    contractions: repairContractions(linkedData),
    reminders: addMissingRecords(data.reminders, DEFAULT_REMINDERS),
    bagItems: addMissingRecords(data.bagItems, createBuiltInBagItems()),
  };
}

function addMissingRecords<T extends { id: string }>(records: T[], required: T[]): T[] {
  const missing = required.filter(({ id }) => !records.some((record) => record.id === id));
  return missing.length === 0 ? records : [...records, ...missing];
}

/** A discard can remove a labour and the next start create another, within one interrupted save. */
function relinkRunningContraction(data: AppData): AppData {
  const labour = getActiveLabour(data);
  const running = data.contractions.findLast(isRunning);
  if (!labour || !running || data.labours.some(({ id }) => id === running.labourId)) return data;
  if (getLabourContractions(data, labour.id).length > 0) return data;
  const relinked = { ...running, labourId: labour.id };
  return { ...data, contractions: upsertById(data.contractions, relinked) };
}

/** Newest first, so that only the newest log can become the active labour. */
function restoreMissingLabours(data: AppData): AppData {
  return data.contractions.reduceRight((restoredData, contraction) => {
    const hasLabour = restoredData.labours.some(({ id }) => id === contraction.labourId);
    return hasLabour
      ? restoredData
      : putLabour(restoredData, inferLabour(restoredData, contraction));
  }, data);
}

function inferLabour(data: AppData, last: Contraction): Labour {
  const first = getLabourContractions(data, last.labourId)[0] ?? last;
  const labour = createLabour(last.labourId, first.startAt);
  const endedAt = last.endAt ?? last.startAt;
  const pastBirth = data.pastBirths.find(({ id }) => id === labour.id);
  if (pastBirth) return { ...labour, status: 'completed', endedAt, birthAt: pastBirth.birthAt };
  const hasLaterLabour = data.labours.some(({ startedAt }) => startedAt > last.startAt);
  return hasLaterLabour || getActiveLabour(data)
    ? { ...labour, status: 'cancelled', endedAt }
    : labour;
}

/** Recomputes the intervals, and closes every running contraction but the active labour's last. */
function repairContractions(data: AppData): Contraction[] {
  const activeLabourId = getActiveLabour(data)?.id;
  const running = data.contractions.findLast(
    (contraction) => isRunning(contraction) && contraction.labourId === activeLabourId,
  );
  const labourIds = new Set(data.contractions.map(({ labourId }) => labourId));
  const repaired = [...labourIds]
    .flatMap((labourId) => sortAndLinkContractions(getLabourContractions(data, labourId)))
    .map((contraction) =>
      isRunning(contraction) && contraction.id !== running?.id
        ? closeContraction(contraction, contraction.startAt, true)
        : contraction,
    );
  const isUnchanged = repaired.every((record, index) => record === data.contractions[index]);
  return isUnchanged ? data.contractions : repaired;
}
