import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { dismissAlert } from '@/domain/alerts';
import { createInitialData, type AppData } from '@/domain/appData';
import { applyCommand } from '@/domain/applyCommand';
import { updateProfile } from '@/domain/profile';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { recordWaters } from '@/domain/waters';
import {
  addContraction,
  addProgression,
  addSeries,
  createCommand,
  createOnboardedData,
  SAMPLE_HOSPITAL,
} from './builders';
import type { Scenario } from './scenario';

const SINCE_LAST_START_MS = 161 * SECOND_MS;

export function createReadyData(): AppData {
  return { ...createOnboardedData(), hospital: SAMPLE_HOSPITAL };
}

export function createEarlyLabour(now: number): AppData {
  return addProgression(createReadyData(), {
    count: 9,
    intervalSec: [660, 450],
    durationSec: [36, 52],
    intensity: [2, 4],
    lastStartAt: now - SINCE_LAST_START_MS,
  });
}

export function createActiveLabour(now: number): AppData {
  const data = addProgression(createReadyData(), {
    count: 22,
    intervalSec: [560, 215],
    durationSec: [38, 64],
    intensity: [3, 6],
    lastStartAt: now - SINCE_LAST_START_MS,
  });
  return dismissAlert(data, 'regularPattern');
}

export function createTransitionLabour(now: number): AppData {
  const data = addProgression(createReadyData(), {
    count: 60,
    intervalSec: [480, 135],
    durationSec: [42, 80],
    intensity: [3, 9],
    lastStartAt: now - 100 * SECOND_MS,
  });
  return dismissAlert(data, 'fiveOneOne');
}

function createRunningLabour(now: number, elapsedMs: number): AppData {
  const startAt = now - elapsedMs;
  return applyCommand(createActiveLabour(startAt - 80 * SECOND_MS), createCommand('start', startAt))
    .data;
}

export const LABOUR_SCENARIOS: Record<string, Scenario> = {
  'first-launch': () => createInitialData('en'),
  empty: () => createOnboardedData(),
  ready: createReadyData,
  'setup-incomplete': (now) =>
    addContraction(createOnboardedData({ isSetupComplete: false }), {
      startAt: now - SINCE_LAST_START_MS,
      durationSec: 48,
    }),
  early: createEarlyLabour,
  active: createActiveLabour,
  transition: createTransitionLabour,
  running: (now) => createRunningLabour(now, 38 * SECOND_MS),
  'still-going': (now) => createRunningLabour(now, 5.2 * MINUTE_MS),
  'auto-stopped': (now) => createRunningLabour(now, 12 * MINUTE_MS),
  stale: (now) => createEarlyLabour(now - 42 * MINUTE_MS),
  dormant: (now) => createEarlyLabour(now - 2.5 * HOUR_MS),
  'five-one-one': (now) =>
    addSeries(createReadyData(), {
      count: 12,
      intervalSec: 240,
      durationSec: 65,
      intensity: 6,
      lastStartAt: now - 112 * SECOND_MS,
    }),
  'regular-pattern': (now) =>
    addSeries(createReadyData(), {
      count: 12,
      intervalSec: 240,
      durationSec: 50,
      lastStartAt: now - 112 * SECOND_MS,
    }),
  frequent: (now) =>
    addSeries(createReadyData(), {
      count: 7,
      intervalSec: 110,
      durationSec: 60,
      lastStartAt: now - 80 * SECOND_MS,
    }),
  'long-contraction': (now) =>
    addContraction(createEarlyLabour(now - 6 * MINUTE_MS), {
      startAt: now - SINCE_LAST_START_MS,
      durationSec: 140,
    }),
  preterm: (now) =>
    updateProfile(createEarlyLabour(now), { dueDate: lightFormat(addDays(now, 35), 'yyyy-MM-dd') }),
  'clear-waters': (now) =>
    recordWaters(
      createEarlyLabour(now),
      { brokeAt: now - 20 * MINUTE_MS, colour: 'clear' },
      'labour',
    ),
  'urgent-waters': (now) =>
    recordWaters(
      createEarlyLabour(now),
      { brokeAt: now - 5 * MINUTE_MS, colour: 'green' },
      'labour',
    ),
  '500-contractions': (now) => {
    const data = addProgression(createReadyData(), {
      count: 500,
      intervalSec: [420, 200],
      durationSec: [35, 62],
      intensity: [2, 7],
      lastStartAt: now - SINCE_LAST_START_MS,
    });
    return dismissAlert(data, 'fiveOneOne');
  },
};
