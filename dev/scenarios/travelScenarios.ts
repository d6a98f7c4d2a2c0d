import { setArrival } from '@/domain/arrival';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { putWeatherReport } from '@/domain/weather';
import { SEVERE_ALERT_SUMMARY } from '../fakeWeather';
import { addContraction, addSeries, createOnboardedData, SAMPLE_HOSPITAL } from './builders';
import {
  createActiveLabour,
  createEarlyLabour,
  createReadyData,
  createTransitionLabour,
} from './labourScenarios';
import type { Scenario } from './scenario';

export const TRAVEL_SCENARIOS: Record<string, Scenario> = {
  offline(now, fakes) {
    fakes.network.setOnline(false);
    return createEarlyLabour(now);
  },
  'severe-weather'(now, fakes) {
    fakes.weatherSource.mode = 'severe';
    return createEarlyLabour(now);
  },
  'offline-with-alert'(now, fakes) {
    fakes.network.setOnline(false);
    return putWeatherReport(createEarlyLabour(now), {
      severity: 'severe',
      summary: SEVERE_ALERT_SUMMARY,
      fetchedAt: now - 40 * MINUTE_MS,
    });
  },
  'too-early': (now) =>
    addSeries(createReadyData(), {
      count: 2,
      intervalSec: 600,
      durationSec: 40,
      lastStartAt: now - 2 * MINUTE_MS,
    }),
  'birth-on-the-way': (now) => ({
    ...createTransitionLabour(now),
    hospital: { ...SAMPLE_HOSPITAL, driveMinutes: 70 },
  }),
  arrived: (now) => setArrival(createActiveLabour(now), now - 10 * MINUTE_MS),
  'arrival-unconfirmed': (now) =>
    addContraction(setArrival(createActiveLabour(now - 5 * HOUR_MS), now - 5 * HOUR_MS), {
      startAt: now - 2 * MINUTE_MS,
      durationSec: 45,
    }),
  'minimal-hospital': (now) => ({
    ...createEarlyLabour(now),
    hospital: {
      ...SAMPLE_HOSPITAL,
      name: 'Queen Charlotte’s and Chelsea Hospital Birth Centre',
      lat: null,
      lon: null,
      phoneNumber: null,
      source: 'manual',
    },
  }),
  'search-not-configured'(_now, fakes) {
    fakes.hospitalSearch.isConfigured = false;
    return createOnboardedData();
  },
};
