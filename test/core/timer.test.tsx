import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { useKeepAwake } from 'expo-keep-awake';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createFakes, type Fakes } from '../../dev/createFakes';
import { addSeries, createOnboardedData } from '../../dev/scenarios/builders';
import { SCENARIOS } from '../../dev/scenarios/loadScenario';
import { NOW } from '../constants';
import { getRow } from '../history/historyQueries';
import { readStoredData } from '../readStoredData';
import { advanceTime, relaunchApp, renderApp, settle, suspendApp } from '../renderApp';
import { press, timeContraction } from '../userActions';

async function readContractions(fakes: Fakes) {
  return (await readStoredData(fakes.storage)).contractions;
}

function createRatedLabour(intensity: number) {
  const series = { count: 2, intervalSec: 400, durationSec: 40, lastStartAt: NOW - 5 * MINUTE_MS };
  return addSeries(createOnboardedData(), { ...series, intensity });
}

test('acceptance 2: a 50 s contraction rated 6 appears in History', async () => {
  await renderApp();
  await timeContraction(50);
  fireEvent(screen.getByLabelText('How strong was it?'), 'valueChange', 6);
  await press('Save 6');
  await press('History', 'tab');
  expect(within(getRow(0)).getByText('0:50')).toBeOnTheScreen();
  expect(within(getRow(0)).getByText('6')).toBeOnTheScreen();
});

test('the slider opens at the last rating', async () => {
  await renderApp({ data: createRatedLabour(3) });
  await timeContraction(40);
  expect(screen.getByRole('button', { name: 'Save 3' })).toBeOnTheScreen();
});

test.each(['Skip', 'Start contraction'])('%s stores no rating', async (buttonName) => {
  const fakes = await renderApp({ data: createRatedLabour(3) });
  await timeContraction(40);
  await advanceTime(SECOND_MS);
  await press(buttonName);
  expect(screen.queryByText('How strong was it?')).toBeNull();
  expect((await readContractions(fakes))[2]?.intensity).toBeNull();
});

test('a double tap on Stop does not start another contraction', async () => {
  const fakes = await renderApp();
  await timeContraction(40);
  await advanceTime(590);
  await press('Start contraction');
  expect(await readContractions(fakes)).toHaveLength(1);
});

test('Undo restores a discarded contraction as recorded', async () => {
  const fakes = await renderApp();
  await timeContraction(3);
  expect(await readContractions(fakes)).toEqual([]);
  await press('Undo');
  expect(await readContractions(fakes)).toMatchObject([{ startAt: NOW, durationSec: 3 }]);
});

test('"Began 10 s earlier" moves the start', async () => {
  await renderApp();
  await press('Start contraction');
  await press('Began 10 s earlier');
  expect(screen.getByTestId('running-timer')).toHaveTextContent('0:10');
});

test('"Still going?" is shown and notified at 5 min', async () => {
  const fakes = await renderApp();
  await press('Start contraction');
  await advanceTime(5 * MINUTE_MS + 10);
  expect(screen.getByText('Still going?')).toBeOnTheScreen();
  expect(fakes.notifier.getDelivered()).toMatchObject([
    { title: 'Still going?', at: NOW + 5 * MINUTE_MS },
  ]);
});

test('a Stop cancels the "Still going?" notification', async () => {
  const fakes = await renderApp();
  await timeContraction(40);
  expect(await fakes.notifier.getPendingIds()).not.toContain('schedule.stillGoing');
});

test('the timer stops itself after 10 min', async () => {
  await renderApp();
  await press('Start contraction');
  await advanceTime(10 * MINUTE_MS + 10);
  expect(screen.getByRole('button', { name: 'Correct its length' })).toBeOnTheScreen();
});

test('fault 1: a running contraction survives a kill', async () => {
  const fakes = await renderApp();
  await press('Start contraction');
  await advanceTime(20 * SECOND_MS);
  await relaunchApp(fakes, { closedMs: 25 * SECOND_MS });
  expect(screen.getByTestId('running-timer')).toHaveTextContent('0:45');
  await advanceTime(15 * SECOND_MS);
  await press('Stop');
  expect(await readContractions(fakes)).toMatchObject([{ durationSec: 60 }]);
});

test('fault 2: the first frame after sleep shows the elapsed time', async () => {
  const fakes = await renderApp();
  await press('Start contraction');
  jest.setSystemTime(NOW + 50 * SECOND_MS);
  act(() => fakes.device.setForeground(true));
  expect(screen.getByTestId('running-timer')).toHaveTextContent('0:50');
  await settle();
});

test('fault 3: a timer forgotten for 26 h is flagged, left out of averages, and Start works', async () => {
  const fakes = await renderApp();
  await press('Start contraction');
  await relaunchApp(fakes, { closedMs: 26 * HOUR_MS });
  expect(screen.getByRole('button', { name: 'Correct its length' })).toBeOnTheScreen();
  await timeContraction(40);
  expect(screen.getByLabelText('Average length: 40 seconds')).toBeOnTheScreen();
  expect(await readContractions(fakes)).toMatchObject([
    { durationSec: 600, isDurationUnreliable: true },
    { durationSec: 40 },
  ]);
});

test('the mini timer bar times a contraction on another screen', async () => {
  const fakes = await renderApp({ data: createRatedLabour(3), url: '/settings' });
  await timeContraction(45);
  expect((await readContractions(fakes)).at(-1)?.durationSec).toBe(45);
});

test('the screen is kept awake only once a labour has begun', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderApp();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await press('Start contraction');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('unreadable storage shows a notice on Home instead of onboarding', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const fakes = createFakes();
  fakes.storage.faults.isReadFailing = true;
  await renderApp({ fakes });
  expect(screen.getByText(/Your saved data can’t be read right now/)).toBeOnTheScreen();
  expect(screen.getByTestId('start-contraction')).toBeOnTheScreen();
  warn.mockRestore();
});

test('after 2 h without a contraction, "They stopped" cancels the labour', async () => {
  const fakes = await renderApp({ data: createRatedLabour(3) });
  await suspendApp(fakes, 2 * HOUR_MS);
  await press('They stopped');
  expect(await readStoredData(fakes.storage)).toMatchObject({
    labours: [{ status: 'cancelled' }],
    pastBirths: [],
  });
});

test('at 5,000 stored contractions a notice asks to delete an old labour, and Start still works', async () => {
  const fakes = createFakes();
  await renderApp({ fakes, data: SCENARIOS['contraction-limit']!(NOW, fakes) });
  expect(screen.getByText(/Delete an old labour/)).toBeOnTheScreen();
  await press('Start contraction');
  expect(await readContractions(fakes)).toHaveLength(5001);
});
