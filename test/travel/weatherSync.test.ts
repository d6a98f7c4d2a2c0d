import type { AppData } from '@/domain/appData';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { REQUEST_TIMEOUT_MS } from '@/services/withTimeout';
import { deleteAllData } from '@/store/deleteAllData';
import { recordArrival, saveHospital, withdrawArrival } from '@/store/travel/travelActions';
import { createFakes, type Fakes } from '../../dev/createFakes';
import { SEVERE_ALERT_SUMMARY } from '../../dev/fakeWeather';
import { SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { createEarlyLabour, createReadyData } from '../../dev/scenarios/labourScenarios';
import { replaceStoredData } from '../../dev/scenarios/loadScenario';
import { NOW } from '../constants';
import { startApp, type RunningApp } from '../launchRuntime';
import { readStoredData } from '../readStoredData';

const DEFAULT_WEATHER = { weatherBufferMin: 10, isDefaultWeather: true };
const SEVERE_WEATHER = { weatherBufferMin: 20, alertSummary: SEVERE_ALERT_SUMMARY };

let fakes: Fakes;
let runtime: RunningApp;
let stopRuntime: () => void;

const advanceTime = (ms = 10) => jest.advanceTimersByTimeAsync(ms);
const getPlan = () => runtime.store.getState().summary.departure;

async function launchApp(data: AppData | null = createEarlyLabour(NOW)) {
  if (data) await replaceStoredData(fakes.storage, data);
  runtime = startApp(fakes);
  stopRuntime = runtime.kill;
  await advanceTime();
}

async function suspendApp(ms: number) {
  fakes.device.setForeground(false);
  await advanceTime(ms);
  fakes.device.setForeground(true);
  await advanceTime();
}

async function setOnline(isOnline: boolean) {
  fakes.network.setOnline(isOnline);
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  fakes = createFakes();
  fakes.weatherSource.mode = 'severe';
});
afterEach(() => stopRuntime());

test('refreshes at launch and every 30 min during a labour', async () => {
  await launchApp();
  await advanceTime(29 * MINUTE_MS);
  expect(fakes.weatherSource.requests).toEqual([{ lat: 51.5174, lon: -0.1736 }]);
  await advanceTime(32 * MINUTE_MS);
  expect(fakes.weatherSource.requests).toHaveLength(3);
});

test('sends no request without a labour', async () => {
  await launchApp(createReadyData());
  await advanceTime(HOUR_MS);
  expect(fakes.weatherSource.requests).toEqual([]);
});

test('refreshes when the hospital is saved, and lets that report expire at 3 h', async () => {
  await launchApp(createReadyData());
  saveHospital(runtime, SAMPLE_HOSPITAL);
  await advanceTime(3 * HOUR_MS - MINUTE_MS);
  expect(getPlan()).toMatchObject(SEVERE_WEATHER);
  await advanceTime(2 * MINUTE_MS);
  expect(getPlan()).toMatchObject({ ...DEFAULT_WEATHER, alertSummary: null });
});

test('refreshes on foreground entry only when due, and never in the background', async () => {
  await launchApp();
  await suspendApp(10 * MINUTE_MS);
  expect(fakes.weatherSource.requests).toHaveLength(1);
  await suspendApp(100 * MINUTE_MS);
  expect(fakes.weatherSource.requests).toHaveLength(2);
});

test('the cache survives a restart', async () => {
  await launchApp();
  stopRuntime();
  await launchApp(null);
  expect(getPlan()).toMatchObject(SEVERE_WEATHER);
  expect(fakes.weatherSource.requests).toHaveLength(1);
});

test('offline, the default buffer applies and the alert stays visible', async () => {
  await launchApp();
  await setOnline(false);
  await advanceTime(HOUR_MS);
  expect(getPlan()).toMatchObject({ ...DEFAULT_WEATHER, alertSummary: SEVERE_ALERT_SUMMARY });
  expect(fakes.weatherSource.requests).toHaveLength(1);
});

test('a launch without a connection does not use the cache', async () => {
  await launchApp();
  stopRuntime();
  await setOnline(false);
  await launchApp(null);
  expect(getPlan()).toMatchObject(DEFAULT_WEATHER);
});

test('refreshes on reconnection', async () => {
  await launchApp();
  await setOnline(false);
  await setOnline(true);
  expect(getPlan()).toMatchObject(SEVERE_WEATHER);
});

test.each(['failing', 'slow'] as const)(
  'a %s service gives the default buffer and is not retried before 30 min',
  async (mode) => {
    await launchApp();
    fakes.weatherSource.mode = mode;
    await advanceTime(59 * MINUTE_MS);
    expect(getPlan()).toMatchObject(DEFAULT_WEATHER);
    expect(fakes.weatherSource.requests).toHaveLength(2);
  },
);

test('arrival stops the requests, and withdrawing it resumes them', async () => {
  await launchApp();
  recordArrival(runtime);
  await advanceTime(HOUR_MS);
  expect(fakes.weatherSource.requests).toHaveLength(1);
  withdrawArrival(runtime);
  await advanceTime();
  expect(fakes.weatherSource.requests).toHaveLength(2);
});

test.each([
  ['granted', [{ lat: 53.480759, lon: -2.242631 }]],
  ['denied', []],
  ['undetermined', []],
] as const)('a hospital without a position, with location %s', async (status, expected) => {
  fakes.locationSource.permissionStatus = status;
  const hospital = { ...SAMPLE_HOSPITAL, lat: null, lon: null };
  await launchApp({ ...createEarlyLabour(NOW), hospital });
  expect(fakes.weatherSource.requests).toEqual(expected);
  expect(fakes.locationSource.permissionStatus).toBe(status);
});

test('moving the hospital drops the cached alert', async () => {
  await launchApp();
  await setOnline(false);
  saveHospital(runtime, { ...SAMPLE_HOSPITAL, lat: 48.1 });
  expect(getPlan()?.alertSummary).toBeNull();
});

test('moving the hospital during a request asks again for the new position', async () => {
  fakes.weatherSource.mode = 'slow';
  await launchApp();
  fakes.weatherSource.mode = 'none';
  saveHospital(runtime, { ...SAMPLE_HOSPITAL, lat: 48.1 });
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(fakes.weatherSource.requests.map(({ lat }) => lat)).toEqual([51.5174, 48.1]);
  expect(getPlan()?.weatherBufferMin).toBe(0);
});

test('a report that arrives after "Delete all data" is not stored', async () => {
  const report = { severity: 'severe', summary: '', fetchedAt: NOW } as const;
  fakes.weatherSource.getWeather = () =>
    new Promise((resolve) => setTimeout(() => resolve(report), 1000));
  await launchApp();
  await deleteAllData(runtime);
  await advanceTime(2000);
  expect((await readStoredData(fakes.storage)).weather).toBeNull();
});
