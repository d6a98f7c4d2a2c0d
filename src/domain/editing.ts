import type { AppData } from './appData';
import {
  closeContraction,
  findOverlap,
  isRunning,
  MAX_DURATION_MS,
  MIN_DURATION_MS,
} from './contractions';
import {
  createLabour,
  getActiveLabour,
  getLabourContractions,
  putLabourContractions,
} from './labours';
import type { Contraction, Labour } from './model';
import { removeById, upsertById } from './records';
import { SECOND_MS } from './time';

const BACKDATE_MS = 10 * SECOND_MS;

/** An edited contraction, or a missed one when no stored contraction has `id`. */
export interface ContractionEntry {
  id: string;
  startAt: number;
  endAt: number;
  intensity: number | null;
}

export type EntryError =
  { type: 'tooShort' | 'tooLong' | 'future' } | { type: 'overlap'; otherStartAt: number };

export function validateEntry(
  data: AppData,
  entry: ContractionEntry,
  now: number,
): EntryError | null {
  const stored = findContraction(data, entry.id);
  if (stored && hasSameTimes(stored, entry)) return null;
  const durationMs = entry.endAt - entry.startAt;
  if (durationMs < MIN_DURATION_MS) return { type: 'tooShort' };
  if (durationMs > MAX_DURATION_MS) return { type: 'tooLong' };
  if (entry.endAt > now) return { type: 'future' };
  const overlap = findOverlap(removeById(data.contractions, entry.id), entry, now);
  return overlap ? { type: 'overlap', otherStartAt: overlap.startAt } : null;
}

/** Saves `entry` into the active labour; returns `data` itself when `validateEntry` refuses it. */
export function saveEntry(data: AppData, entry: ContractionEntry, now: number): AppData {
  if (validateEntry(data, entry, now)) return data;
  const { id, startAt, endAt, intensity } = entry;
  const labour = getActiveLabour(data) ?? createLabour(id, startAt);
  const stored = findContraction(data, id);
  const draft: Contraction = {
    id,
    labourId: labour.id,
    startAt,
    endAt,
    durationSec: 0,
    intervalSec: null,
    intensity,
    source: stored?.source ?? 'phone',
    isDurationUnreliable: false,
  };
  const isDurationUnconfirmed =
    stored?.isDurationUnreliable === true && stored.endAt === stored.startAt + (endAt - startAt);
  return putContraction(data, labour, closeContraction(draft, endAt, isDurationUnconfirmed));
}

export function setIntensity(data: AppData, contractionId: string, intensity: number): AppData {
  const contraction = findContraction(data, contractionId);
  if (!contraction) return data;
  return { ...data, contractions: upsertById(data.contractions, { ...contraction, intensity }) };
}

/** Moves the running contraction's start 10 s earlier, but not into the previous contraction. */
export function backdateRunningContraction(data: AppData): AppData {
  const labour = getActiveLabour(data);
  if (!labour) return data;
  const log = getLabourContractions(data, labour.id);
  const index = log.findLastIndex(isRunning);
  const running = log[index];
  if (!running) return data;
  const startAt = Math.max(running.startAt - BACKDATE_MS, log[index - 1]?.endAt ?? -Infinity);
  return putContraction(data, labour, { ...running, startAt });
}

export function deleteContraction(data: AppData, contractionId: string): AppData {
  const labour = getActiveLabour(data);
  if (!labour) return data;
  const log = removeById(getLabourContractions(data, labour.id), contractionId);
  return putLabourContractions(data, labour, log);
}

/**
 * Undoes a deletion or a discard, recreating the labour if that was removed with it. Does nothing
 * when the contraction exists, its time is taken, or its labour has since ended.
 */
export function restoreContraction(data: AppData, contraction: Contraction, now: number): AppData {
  const { id, labourId, startAt } = contraction;
  // A running contraction has no end yet, so any later one takes its time.
  const span = { startAt, endAt: contraction.endAt ?? Infinity };
  const hasLabourEnded = data.labours.some(
    (labour) => labour.id === labourId && labour.status !== 'active',
  );
  if (hasLabourEnded || findContraction(data, id) || findOverlap(data.contractions, span, now)) {
    return data;
  }
  const labour = getActiveLabour(data) ?? createLabour(labourId, startAt);
  return putContraction(data, labour, { ...contraction, labourId: labour.id });
}

export function findContraction(data: AppData, id: string): Contraction | undefined {
  return data.contractions.findLast((contraction) => contraction.id === id);
}

function hasSameTimes(contraction: Contraction, entry: ContractionEntry): boolean {
  return contraction.startAt === entry.startAt && contraction.endAt === entry.endAt;
}

function putContraction(data: AppData, labour: Labour, contraction: Contraction): AppData {
  const log = upsertById(getLabourContractions(data, labour.id), contraction);
  return putLabourContractions(data, labour, log);
}
