import type { CompletedContraction, Contraction } from './model';
import { getElapsedSec, MINUTE_MS, SECOND_MS } from './time';

export const MIN_DURATION_MS = 5 * SECOND_MS;
export const STILL_GOING_MS = 5 * MINUTE_MS;
export const MAX_DURATION_MS = 10 * MINUTE_MS;
export const INTENSITY_RANGE = { min: 1, max: 10 } as const;

/** From this many stored contractions on, the app asks the user to delete an old labour. */
export const STORED_CONTRACTION_LIMIT = 5000;

export function isCompleted(contraction: Contraction): contraction is CompletedContraction {
  return contraction.endAt !== null;
}

export function isRunning(contraction: Contraction): boolean {
  return contraction.endAt === null;
}

export function closeContraction(
  contraction: Contraction,
  endAt: number,
  isDurationUnreliable: boolean,
): CompletedContraction {
  const durationSec = getElapsedSec(contraction.startAt, endAt);
  return { ...contraction, endAt, durationSec, isDurationUnreliable };
}

/** Sorts one labour's contractions and recomputes `intervalSec`; unchanged records keep their identity. */
export function sortAndLinkContractions(contractions: readonly Contraction[]): Contraction[] {
  const sortedContractions = [...contractions].sort((a, b) => a.startAt - b.startAt);
  return sortedContractions.map((contraction, index) => {
    const previous = sortedContractions[index - 1];
    const intervalSec = previous ? getElapsedSec(previous.startAt, contraction.startAt) : null;
    return intervalSec === contraction.intervalSec ? contraction : { ...contraction, intervalSec };
  });
}

/** The first contraction that shares time with `[startAt, endAt)`. A running one lasts until `now`. */
export function findOverlap(
  contractions: readonly Contraction[],
  span: { startAt: number; endAt: number },
  now: number,
): Contraction | undefined {
  return contractions.find(
    ({ startAt, endAt }) => startAt < span.endAt && span.startAt < (endAt ?? now),
  );
}

/** The 10 min limit of `contraction` or the next start in the sorted `log`, whichever is sooner. */
export function getLatestEndAt(log: readonly Contraction[], contraction: Contraction): number {
  const next = log.find(({ startAt }) => startAt > contraction.startAt);
  return Math.min(contraction.startAt + MAX_DURATION_MS, next?.startAt ?? Infinity);
}

export function getReliableDurations(contractions: readonly CompletedContraction[]): number[] {
  return contractions
    .filter((contraction) => !contraction.isDurationUnreliable)
    .map((contraction) => contraction.durationSec);
}

export function getIntervals(contractions: readonly Contraction[]): number[] {
  return contractions.map(({ intervalSec }) => intervalSec).filter((value) => value !== null);
}

export function getIntensities(contractions: readonly Contraction[]): number[] {
  return contractions.map(({ intensity }) => intensity).filter((value) => value !== null);
}
