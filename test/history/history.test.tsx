import { act, screen, within } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import * as chartGeometry from '@/presenters/chartGeometry';
import * as historyList from '@/presenters/historyList';
import { addContraction, addSeries, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { advanceTime, renderApp, settle } from '../renderApp';
import { press } from '../userActions';
import { getRow, getRowLabels, triggerRowAction } from './historyQueries';

const url = '/history';

function createLabour(count: number) {
  const series = { count, intervalSec: 240, durationSec: 60, lastStartAt: NOW - 2 * MINUTE_MS };
  return addSeries(createOnboardedData(), series);
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 1: an empty History shows its text and the Early phase', async () => {
  await renderApp();
  await press('History', 'tab');
  expect(screen.getByText('No contractions yet — tap Start when one begins.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phase: Early')).toBeOnTheScreen();
});

test('acceptance 5: deleting a middle contraction recomputes the interval, and Undo restores it', async () => {
  const data = createLabour(3);
  const fakes = await renderApp({ data, url });

  await triggerRowAction(1, 'delete');
  expect(getRowLabels()).toHaveLength(2);
  expect(within(getRow(0)).getByText('8:00')).toBeOnTheScreen();

  await advanceTime(4.9 * SECOND_MS);
  await press('Undo');
  expect(within(getRow(0)).getByText('4:00')).toBeOnTheScreen();
  expect((await readStoredData(fakes.storage)).contractions).toEqual(data.contractions);
});

test('Undo is withdrawn after 5 s', async () => {
  await renderApp({ data: createLabour(3), url });
  await triggerRowAction(1, 'delete');
  await advanceTime(5 * SECOND_MS);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('rows are newest first, and each label states the day, the source and a flag', async () => {
  const data = [
    { startAt: NOW - 4 * HOUR_MS, durationSec: 700 },
    { startAt: NOW - 9 * MINUTE_MS, durationSec: 40, source: 'watch' as const },
    { startAt: NOW - 5 * MINUTE_MS, durationSec: 65, source: 'voice' as const, intensity: 6 },
  ].reduce(addContraction, createOnboardedData());
  await renderApp({ data, url });
  await press('Start contraction');

  expect(getRowLabels()).toEqual([
    'Began 03:00, still going, 5 minutes after the one before',
    'Began 02:55, lasted 1 minute 5 seconds, 4 minutes after the one before, strength 6 of 10, timed by voice',
    'Began 02:51, lasted 40 seconds, 3 hours 51 minutes after the one before, timed on the watch',
    'Began Yesterday 23:00, lasted 10 minutes, length uncertain',
  ]);
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('a log of 200 contractions renders only the first rows', async () => {
  await renderApp({ data: createLabour(200), url });
  expect(getRowLabels().length).toBeLessThan(20);
});

test('the chart of a long log switches from the last 3 h to the whole labour', async () => {
  await renderApp({ data: createLabour(60), url });
  expect(screen.getByRole('img', { name: /^Chart of 46 contractions/ })).toBeOnTheScreen();
  await press('All', 'radio');
  expect(screen.getByRole('img', { name: /^Chart of 60 contractions/ })).toBeOnTheScreen();
});

test('a Start renders only its own row and the previous one', async () => {
  await renderApp({ data: createLabour(8), url });
  const describeContraction = jest.spyOn(historyList, 'describeContraction');
  await press('Start contraction');
  expect(describeContraction).toHaveBeenCalledTimes(2);
});

test('an unfocused History renders neither list nor chart until it is focused again', async () => {
  await renderApp({ data: createLabour(8), url });
  await press('Add a missed one');
  const groupByDay = jest.spyOn(historyList, 'groupByDay');
  const describeContraction = jest.spyOn(historyList, 'describeContraction');
  const getChartGeometry = jest.spyOn(chartGeometry, 'getChartGeometry');

  await press('Start contraction');
  await advanceTime(50 * SECOND_MS);
  await press('Stop');
  expect(groupByDay).not.toHaveBeenCalled();
  expect(describeContraction).not.toHaveBeenCalled();
  expect(getChartGeometry).not.toHaveBeenCalled();

  act(() => router.back());
  await settle();
  expect(within(getRow(0)).getByText('0:50')).toBeOnTheScreen();
  expect(getChartGeometry).toHaveBeenCalledTimes(1);
});
