import type { AppData } from '@/domain/appData';
import { isRunning, MAX_DURATION_MS } from '@/domain/contractions';
import { getLabourContractions } from '@/domain/labours';
import { getElapsedSec } from '@/domain/time';

/** The invariants that hold for any data that the app has written. */
export function expectConsistentLog(data: AppData): void {
  const { contractions, labours } = data;
  expect(new Set(contractions.map(({ id }) => id)).size).toBe(contractions.length);
  expect(contractions.filter(isRunning).length).toBeLessThanOrEqual(1);
  expect(labours.filter(({ status }) => status === 'active').length).toBeLessThanOrEqual(1);

  const logs = labours.map(({ id }) => getLabourContractions(data, id));
  expect(logs.flat()).toHaveLength(contractions.length);
  const faults = logs.flatMap((log) =>
    log.filter(({ startAt, endAt, intervalSec }, index) => {
      const previous = log[index - 1];
      const expectedIntervalSec = previous ? getElapsedSec(previous.startAt, startAt) : null;
      const hasOverlap = previous !== undefined && (previous.endAt ?? previous.startAt) > startAt;
      const durationMs = (endAt ?? startAt) - startAt;
      return (
        hasOverlap ||
        intervalSec !== expectedIntervalSec ||
        durationMs < 0 ||
        durationMs > MAX_DURATION_MS
      );
    }),
  );
  expect(faults).toEqual([]);
}
