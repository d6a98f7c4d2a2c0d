import { screen, within } from 'expo-router/testing-library';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import {
  addContraction,
  createOnboardedData,
  type ContractionSpec,
} from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { advanceTime, renderApp } from '../renderApp';
import { pickDateTime, press, typeText } from '../userActions';
import { getRow, getRowLabels, pressRow, triggerRowAction } from './historyQueries';

const LENGTH_LABEL = 'Length in seconds';
const TWO_CONTRACTIONS = [
  { startAt: NOW - 10 * MINUTE_MS + 321, durationSec: 55.5 },
  { startAt: NOW - 2 * MINUTE_MS, durationSec: 60, intensity: 4 },
];

async function renderHistory(specs: ContractionSpec[], now = NOW) {
  const data = specs.reduce(addContraction, createOnboardedData());
  const { storage } = await renderApp({ data, now, url: '/history' });
  const readContractions = async () => (await readStoredData(storage)).contractions;
  return { contractions: data.contractions, readContractions };
}

test('fault 6: saving unchanged across the end of summer time changes no instant', async () => {
  const { contractions, readContractions } = await renderHistory(
    [
      { startAt: Date.parse('2026-10-25T00:59:30Z'), durationSec: 60 },
      { startAt: Date.parse('2026-10-25T01:03:30Z'), durationSec: 60 },
    ],
    Date.parse('2026-10-25T01:06:00Z'),
  );
  for (const index of [0, 1]) {
    await pressRow(index);
    await press('Save');
  }
  expect(getRowLabels()).toEqual([
    'Began 02:03, lasted 1 minute, 4 minutes after the one before',
    'Began 02:59, lasted 1 minute',
  ]);
  expect(await readContractions()).toEqual(contractions);
});

test('fault 7: lengthening a contraction across midnight keeps its day and the interval', async () => {
  await renderHistory([
    { startAt: Date.parse('2027-01-15T23:59:40+01:00'), durationSec: 55 },
    { startAt: Date.parse('2027-01-16T00:03:40+01:00'), durationSec: 60 },
  ]);
  await triggerRowAction(1, 'edit');
  await typeText(LENGTH_LABEL, '65');
  await press('Save');
  expect(getRowLabels()).toEqual([
    'Began 00:03, lasted 1 minute, 4 minutes after the one before',
    'Began Yesterday 23:59, lasted 1 minute 5 seconds',
  ]);
});

test('changing only the strength keeps the milliseconds of both instants', async () => {
  const { contractions, readContractions } = await renderHistory(TWO_CONTRACTIONS);
  await pressRow(1);
  await press('strength 7 of 10', 'radio');
  await press('Save');
  expect((await readContractions())[0]).toEqual({ ...contractions[0], intensity: 7 });
});

test('the start is editable to the second, and the strength can be cleared', async () => {
  const { readContractions } = await renderHistory(TWO_CONTRACTIONS);
  await pressRow(0);
  await pickDateTime(/^Began: time/, NOW - 4 * MINUTE_MS);
  await typeText('Seconds past the minute', ' 07');
  await press('strength 4 of 10', 'radio');
  await press('Save');
  expect((await readContractions())[1]).toMatchObject({
    startAt: NOW - 4 * MINUTE_MS + 7 * SECOND_MS,
    durationSec: 60,
    intensity: null,
  });
});

test('each refusal names its cause, and the form still asks before it closes', async () => {
  const { contractions, readContractions } = await renderHistory(TWO_CONTRACTIONS);
  await pressRow(1);
  const refusals = [
    ['', /whole seconds/],
    ['4', /too short/],
    ['601', /too long/],
    ['600', /in the future/],
    ['8:20', /overlap another contraction \(02:58\)/],
  ] as const;
  for (const [text, expectedMessage] of refusals) {
    await typeText(LENGTH_LABEL, text);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  }
  await press('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  expect(await readContractions()).toEqual(contractions);
});

test('a flagged contraction explains itself, and a corrected length removes the flag', async () => {
  await renderHistory([{ startAt: NOW - 20 * MINUTE_MS, durationSec: 700 }]);
  await pressRow(0);
  expect(screen.getByText('This length is uncertain')).toBeOnTheScreen();
  await typeText(LENGTH_LABEL, '50');
  await press('Save');
  expect(getRowLabels()).toEqual(['Began 02:40, lasted 50 seconds']);
});

test('a missed contraction is suggested in the longest pause', async () => {
  await renderHistory(TWO_CONTRACTIONS);
  await press('Add a missed one');
  await press('Save');
  expect(getRowLabels()).toHaveLength(3);
  expect(within(getRow(1)).getByText('02:53')).toBeOnTheScreen();
});

test('Delete closes a form with unsaved changes and offers Undo', async () => {
  await renderHistory(TWO_CONTRACTIONS);
  await pressRow(0);
  await typeText(LENGTH_LABEL, '30');
  await press('Delete contraction');
  expect(getRowLabels()).toHaveLength(1);
  await press('Undo');
  expect(getRowLabels()).toHaveLength(2);
});

test('a running contraction becomes editable at its Stop', async () => {
  await renderHistory(TWO_CONTRACTIONS);
  await press('Start contraction');
  await pressRow(0);
  expect(screen.getByText('This one is still going')).toBeOnTheScreen();
  await advanceTime(42 * SECOND_MS);
  await press('Stop');
  expect(screen.getByLabelText(LENGTH_LABEL)).toHaveDisplayValue('42');
});

test('an unknown id has its own state, which leads to History', async () => {
  await renderApp({ url: '/contraction/unknown' });
  expect(screen.getByText('This contraction isn’t here')).toBeOnTheScreen();
  await press('Open History');
  expect(screen.getByText(/^No contractions yet — /)).toBeOnTheScreen();
});
