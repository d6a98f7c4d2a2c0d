import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createFakes } from '../../../dev/createFakes';
import { addSeries, createOnboardedData } from '../../../dev/scenarios/builders';
import { replaceStoredData } from '../../../dev/scenarios/loadScenario';
import { NOW } from '../../../test/constants';
import { launchRuntime } from '../../../test/launchRuntime';
import { readStoredData } from '../../../test/readStoredData';
import { deleteAllData } from '../deleteAllData';
import { pressTimerButton } from '../timerActions';

async function createLabourFakes() {
  const fakes = createFakes();
  const series = { count: 40, intervalSec: 400, durationSec: 40, lastStartAt: NOW - 5 * MINUTE_MS };
  await replaceStoredData(fakes.storage, addSeries(createOnboardedData(), series));
  return fakes;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.clearAllTimers());

test('a tap is applied before any write', async () => {
  const fakes = await createLabourFakes();
  const app = await launchRuntime(fakes);
  const setItem = jest.spyOn(fakes.storage, 'setItem');
  pressTimerButton(app, 'start');
  expect(app.store.getState().summary.running).not.toBeNull();
  expect(setItem).not.toHaveBeenCalled();
});

test('nothing is written while storage is unreadable', async () => {
  const fakes = await createLabourFakes();
  fakes.storage.faults.isReadFailing = true;
  const setItem = jest.spyOn(fakes.storage, 'setItem');
  pressTimerButton(await launchRuntime(fakes), 'start');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(setItem).not.toHaveBeenCalled();
});

test('fault 12: a Start during a failed read joins the 40 stored entries', async () => {
  const fakes = await createLabourFakes();
  fakes.storage.faults.isReadFailing = true;
  pressTimerButton(await launchRuntime(fakes), 'start');
  fakes.storage.faults.isReadFailing = false;
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  expect((await readStoredData(fakes.storage)).contractions).toHaveLength(41);
});

test('a failed write is reported and retried', async () => {
  const fakes = await createLabourFakes();
  const app = await launchRuntime(fakes);
  fakes.storage.faults.remainingWriteCount = 0;
  pressTimerButton(app, 'start');
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(app.store.getState().hasWriteFailed).toBe(true);

  fakes.storage.faults.remainingWriteCount = Infinity;
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  expect(app.store.getState().hasWriteFailed).toBe(false);
  expect((await readStoredData(fakes.storage)).contractions).toHaveLength(41);
});

test('a pending retry writes nothing after Delete all data', async () => {
  const fakes = await createLabourFakes();
  const app = await launchRuntime(fakes);
  fakes.storage.faults.remainingWriteCount = 0;
  pressTimerButton(app, 'start');
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  fakes.storage.faults.remainingWriteCount = Infinity;
  await deleteAllData(app);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await fakes.storage.getAllKeys()).toEqual([]);
});

test('a failed deletion keeps the data and says so', async () => {
  const fakes = await createLabourFakes();
  const app = await launchRuntime(fakes);
  fakes.storage.faults.remainingWriteCount = 0;
  await deleteAllData(app);
  const { data, toast } = app.store.getState();
  expect(data.contractions).toHaveLength(40);
  expect(toast?.message).toBe('The data couldn’t be deleted. Please try again.');
});
