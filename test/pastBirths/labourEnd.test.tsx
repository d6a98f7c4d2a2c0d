import { screen } from 'expo-router/testing-library';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { addContraction, addSeries, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { renderApp } from '../renderApp';
import { pickDateTime, press } from '../userActions';

const url = '/labour-end';
const EPISODE_START_AT = NOW - 30 * MINUTE_MS;
/** A false alarm two days ago, then six contractions from `EPISODE_START_AT`. */
const data = addSeries(
  addContraction(createOnboardedData(), { startAt: NOW - 48 * HOUR_MS, durationSec: 40 }),
  { count: 6, intervalSec: 240, durationSec: 60, lastStartAt: NOW - 10 * MINUTE_MS },
);

test('the times default to the start of the episode and now', async () => {
  const { storage } = await renderApp({ data, url });
  await press('Save the birth');
  expect((await readStoredData(storage)).pastBirths).toMatchObject([
    { startAt: EPISODE_START_AT, birthAt: NOW, hours: 0.5 },
  ]);
});

test('saving from Settings shows the dawn summary, and Done returns to Home', async () => {
  await renderApp({ data });
  await press('Settings');
  await press(/^End labour \/ baby born/);
  await pickDateTime(/^Labour began: time/, NOW - 2 * HOUR_MS);
  await pickDateTime(/^Baby born: time/, NOW - 5 * MINUTE_MS);
  await press('Save the birth');

  expect(screen.getByRole('heading', { name: 'Welcome, little one' })).toBeOnTheScreen();
  expect(screen.getByText('02:55')).toBeOnTheScreen();
  expect(screen.getByText('1 h 55 min')).toBeOnTheScreen();

  await press('Done');
  expect(screen.getByTestId('start-contraction')).toBeOnTheScreen();
});

test('a birth before the start is refused until the start is corrected', async () => {
  const { storage } = await renderApp({ data, url });
  await pickDateTime(/^Baby born: time/, NOW - HOUR_MS);
  await press('Save the birth');
  expect(screen.getByRole('alert')).toHaveTextContent(/must be after labour began/);
  expect((await readStoredData(storage)).pastBirths).toEqual([]);

  await pickDateTime(/^Labour began: time/, NOW - 2 * HOUR_MS);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('"They stopped" adds no past birth, and Undo on Home resumes the labour', async () => {
  const { storage } = await renderApp({ data, url });
  await pickDateTime(/^Baby born: time/, NOW - 5 * MINUTE_MS);
  await press('They stopped');
  expect(screen.getByTestId('start-contraction')).toBeOnTheScreen();
  expect(await readStoredData(storage)).toMatchObject({
    labours: [{ status: 'cancelled' }],
    pastBirths: [],
  });

  await press('Undo');
  expect((await readStoredData(storage)).labours).toMatchObject([{ status: 'active' }]);
});

test('without an active labour the screen leads to Past births', async () => {
  await renderApp({ url });
  expect(screen.getByText('No labour is being timed')).toBeOnTheScreen();
  await press('See past births');
  expect(screen.getByRole('button', { name: 'Add a past birth' })).toBeOnTheScreen();
});
