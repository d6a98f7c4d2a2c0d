export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Whole seconds from `startAt` to `endAt`, as a running timer shows them; never negative. */
export function getElapsedSec(startAt: number, endAt: number): number {
  return Math.max(0, Math.floor((endAt - startAt) / SECOND_MS));
}
