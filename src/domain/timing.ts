import type { AppData } from './appData';
import {
  closeContraction,
  getLatestEndAt,
  isCompleted,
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
import type { Command, CompletedContraction, Contraction } from './model';
import { removeById, upsertById } from './records';
import { clamp } from './statistics';

export type CommandOutcome =
  | { type: 'started'; contraction: Contraction }
  | { type: 'stopped'; contraction: CompletedContraction }
  | { type: 'discarded'; contraction: CompletedContraction }
  | { type: 'alreadyRunning' }
  | { type: 'nothingRunning' }
  /** A duplicate, or a late start inside a recorded contraction. */
  | { type: 'ignored' };

/** The contraction whose intensity can be asked for after `outcome`: one that the user stopped. */
export function getRatableContraction(outcome: CommandOutcome): CompletedContraction | null {
  const isRatable = outcome.type === 'stopped' && !outcome.contraction.isDurationUnreliable;
  return isRatable ? outcome.contraction : null;
}

interface TimingResult {
  data: AppData;
  outcome: CommandOutcome;
}

/** Closes and flags a contraction that has run past 10 min; returns `data` itself otherwise. */
export function closeOverdueContraction(data: AppData, now: number): AppData {
  const labour = getActiveLabour(data);
  const running = data.contractions.findLast(isRunning);
  if (!labour || !running || now - running.startAt <= MAX_DURATION_MS) return data;
  const log = getLabourContractions(data, labour.id);
  const closed = closeContraction(running, getLatestEndAt(log, running), true);
  return putLabourContractions(data, labour, upsertById(log, closed));
}

/**
 * Undoes `closeOverdueContraction` for a queued command that was issued while the last contraction
 * still ran; returns `data` itself otherwise.
 */
export function reopenOverdueContraction(data: AppData, issuedAt: number): AppData {
  const labour = getActiveLabour(data);
  const last = data.contractions.findLast(({ labourId }) => labourId === labour?.id);
  if (!last?.isDurationUnreliable || last.endAt !== last.startAt + MAX_DURATION_MS) return data;
  if (issuedAt < last.startAt || issuedAt > last.endAt || data.contractions.some(isRunning)) {
    return data;
  }
  const running = { ...last, endAt: null, durationSec: 0, isDurationUnreliable: false };
  return { ...data, contractions: upsertById(data.contractions, running) };
}

/**
 * When a start that cannot be late precedes a recorded contraction, the clock was set back, and the
 * timer must still run. A late start is closed provisionally and flagged, until its stop arrives.
 */
export function startContraction(
  data: AppData,
  command: Command,
  canBeLate: boolean,
): TimingResult {
  const { id, source, issuedAt } = command;
  const labour = getActiveLabour(data) ?? createLabour(id, issuedAt);
  const log = getLabourContractions(data, labour.id);
  const running = log.findLast(isRunning);

  if (running && (!canBeLate || issuedAt >= running.startAt)) {
    return { data, outcome: { type: 'alreadyRunning' } };
  }
  const startAt = getFirstFreeInstant(log, issuedAt);
  if (canBeLate && startAt !== issuedAt) return { data, outcome: { type: 'ignored' } };

  const started: Contraction = {
    id,
    labourId: labour.id,
    startAt,
    endAt: null,
    durationSec: 0,
    intervalSec: null,
    intensity: null,
    source,
    isDurationUnreliable: false,
  };
  const isLate = canBeLate && log.some((other) => other.startAt > startAt);
  const contraction = isLate
    ? closeContraction(started, getLatestEndAt(log, started), true)
    : started;
  return {
    data: putLabourContractions(data, labour, [...log, contraction]),
    outcome: { type: 'started', contraction },
  };
}

export function stopContraction(data: AppData, command: Command, canBeLate: boolean): TimingResult {
  const labour = getActiveLabour(data);
  const log = labour ? getLabourContractions(data, labour.id) : [];
  const target = findStopTarget(log, command.issuedAt, canBeLate);
  if (!labour || !target) return { data, outcome: { type: 'nothingRunning' } };

  const endAt = clamp(command.issuedAt, target.startAt, getLatestEndAt(log, target));
  const contraction = closeContraction(target, endAt, endAt !== command.issuedAt);
  if (!contraction.isDurationUnreliable && endAt - target.startAt < MIN_DURATION_MS) {
    return {
      data: putLabourContractions(data, labour, removeById(log, target.id)),
      outcome: { type: 'discarded', contraction },
    };
  }
  return {
    data: putLabourContractions(data, labour, upsertById(log, contraction)),
    outcome: { type: 'stopped', contraction },
  };
}

/** The running contraction, or else a flagged one that was in progress when the stop was issued. */
function findStopTarget(log: Contraction[], issuedAt: number, canBeLate: boolean) {
  const running = log.findLast(isRunning);
  if (running && (!canBeLate || issuedAt >= running.startAt)) return running;
  return log
    .filter(isCompleted)
    .findLast(
      ({ startAt, endAt, isDurationUnreliable }) =>
        isDurationUnreliable && startAt <= issuedAt && issuedAt <= endAt,
    );
}

/** `instant`, or the end of the contractions that occupy it. */
function getFirstFreeInstant(log: Contraction[], instant: number): number {
  return log.reduce(
    (candidate, { startAt, endAt }) =>
      endAt !== null && startAt <= candidate && candidate < endAt ? endAt : candidate,
    instant,
  );
}
