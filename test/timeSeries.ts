import type { AppData } from '@/domain/appData';
import { applyCommand } from '@/domain/applyCommand';
import type { AlertType } from '@/domain/model';
import { summarizeLabour } from '@/domain/summary';
import { SECOND_MS } from '@/domain/time';
import { createCommand } from '../dev/scenarios/builders';
import { NOW } from './constants';

/** The seconds since the previous start, and the seconds that the contraction lasts. */
export type Timing = readonly [intervalSec: number, durationSec: number];

export function repeatTiming(count: number, timing: Timing): Timing[] {
  return Array.from({ length: count }, () => timing);
}

/** Times a contraction for each of `timings`, after those in `initialData` or else from `NOW`. */
export function timeSeries(initialData: AppData, timings: readonly Timing[]) {
  let data = initialData;
  let now = NOW;
  /** Each alert with the one-based position in `timings` whose Stop sent it. */
  const alerts: [AlertType, number][] = [];
  timings.forEach(([intervalSec, durationSec], index) => {
    const previous = data.contractions.at(-1);
    const startAt = previous ? previous.startAt + intervalSec * SECOND_MS : NOW;
    now = startAt + durationSec * SECOND_MS;
    const startedData = applyCommand(data, createCommand('start', startAt)).data;
    const result = applyCommand(startedData, createCommand('stop', now));
    data = result.data;
    result.alertTypes.forEach((type) => alerts.push([type, index + 1]));
  });
  return { data, now, alerts, summary: summarizeLabour(data, now) };
}
