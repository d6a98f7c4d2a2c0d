/** Builds app data through the real rules, for scenarios, tests and benchmarks. */
import { createInitialData, type AppData } from '@/domain/appData';
import { applyCommand } from '@/domain/applyCommand';
import { setIntensity } from '@/domain/editing';
import type { Command, Hospital, Profile, Source } from '@/domain/model';
import { updateProfile } from '@/domain/profile';
import { SECOND_MS } from '@/domain/time';

export const SAMPLE_HOSPITAL: Hospital = {
  id: 'hospital',
  name: 'St Mary’s',
  lat: 51.5174,
  lon: -0.1736,
  driveMinutes: 30,
  phoneNumber: '020 7946 0000',
  source: 'search',
};

export function createOnboardedData(profile: Partial<Profile> = {}): AppData {
  return updateProfile(createInitialData('en'), {
    disclaimerAcceptedAt: 0,
    isSetupComplete: true,
    ...profile,
  });
}

export function createCommand(
  type: Command['type'],
  issuedAt: number,
  source: Source = 'phone',
): Command {
  return { id: `${source}-${type}-${issuedAt}`, type, source, issuedAt };
}

export interface ContractionSpec {
  startAt: number;
  durationSec: number;
  intensity?: number;
  source?: Source;
}

export function addContraction(data: AppData, spec: ContractionSpec): AppData {
  const { startAt, durationSec, intensity, source } = spec;
  const start = createCommand('start', startAt, source);
  const stop = createCommand('stop', startAt + durationSec * SECOND_MS, source);
  const stoppedData = applyCommand(applyCommand(data, start).data, stop).data;
  return intensity ? setIntensity(stoppedData, start.id, intensity) : stoppedData;
}

export interface SeriesSpec extends Omit<ContractionSpec, 'startAt'> {
  count: number;
  intervalSec: number;
  lastStartAt: number;
}

/** Adds `count` evenly spaced contractions, the last of which starts at `lastStartAt`. */
export function addSeries(
  data: AppData,
  { count, intervalSec, lastStartAt, ...spec }: SeriesSpec,
): AppData {
  return Array.from(
    { length: count },
    (_, index) => lastStartAt - (count - 1 - index) * intervalSec * SECOND_MS,
  ).reduce((nextData, startAt) => addContraction(nextData, { ...spec, startAt }), data);
}

export interface ProgressionSpec {
  count: number;
  /** The first and the last value; those between are interpolated, with a fixed jitter. */
  intervalSec: [number, number];
  durationSec: [number, number];
  intensity: [number, number];
  lastStartAt: number;
}

/** Adds contractions that grow closer, longer and stronger, from mixed sources. */
export function addProgression(data: AppData, spec: ProgressionSpec): AppData {
  const specs: ContractionSpec[] = [];
  let startAt = spec.lastStartAt;
  for (let index = spec.count - 1; index >= 0; index -= 1) {
    const interpolate = ([first, last]: [number, number]) =>
      first + ((last - first) * index) / Math.max(1, spec.count - 1);
    const jitter = 1 + 0.06 * Math.sin(index * 2.4);
    specs.unshift({
      startAt,
      durationSec: Math.round(interpolate(spec.durationSec) * jitter),
      intensity: index % 5 === 3 ? undefined : Math.round(interpolate(spec.intensity)),
      source: (['phone', 'phone', 'watch', 'voice'] as const)[index % 4],
    });
    startAt -= Math.round(interpolate(spec.intervalSec) * jitter) * SECOND_MS;
  }
  return specs.reduce(addContraction, data);
}
