import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { MINUTE_MS } from '@/domain/time';
import { addSeries, createOnboardedData, SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { advanceTime, renderApp } from '../renderApp';
import { press, typeText } from '../userActions';

const labourData = addSeries(
  { ...createOnboardedData(), hospital: SAMPLE_HOSPITAL },
  { count: 5, intervalSec: 240, durationSec: 60, lastStartAt: NOW - 2 * MINUTE_MS },
);
const SAMPLE_TEXT = /^Tap Start when/;

test('acceptance 11: Delete all data returns to onboarding with no records', async () => {
  const fakes = await renderApp({ data: labourData, url: '/settings' });
  await press('Delete all data');
  await press('Delete everything');
  await advanceTime(MINUTE_MS);
  expect(screen).toHavePathname('/welcome');
  expect(await fakes.storage.getAllKeys()).toEqual([]);
  expect(fakes.notifier.getPending()).toEqual([]);
  expect(fakes.nativeBridge.getSnapshot()).toBeNull();
});

test('cancelling Delete all data keeps the records', async () => {
  const fakes = await renderApp({ data: labourData, url: '/settings' });
  await press('Delete all data');
  await press('Cancel');
  expect((await readStoredData(fakes.storage)).contractions).toHaveLength(5);
});

test('the text size override reaches 200%', async () => {
  await renderApp({ url: '/settings/text-size' });
  for (let step = 0; step < 4; step += 1) await press('Increase Text size');
  expect(screen.getByText(SAMPLE_TEXT)).toHaveStyle({ fontSize: 32 });
  expect(screen.getByRole('button', { name: 'Increase Text size' })).toBeDisabled();
});

test.each([
  [1.5, 24],
  [3.1, 32],
])('a system font scale of %d gives %i pt body text', async (fontScale, fontSize) => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale } });
  await renderApp({ url: '/settings/text-size' });
  expect(screen.getByText(SAMPLE_TEXT)).toHaveStyle({ fontSize });
  screen.unmount();
  Dimensions.set({ window });
});

test('leaving a changed form asks first, and keeps the typed text on request', async () => {
  await renderApp({ url: '/settings' });
  await press(/^About this birth/);
  await press('No', 'radio');
  await typeText('Last labour, in hours', '9');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('9')).toBeOnTheScreen();
});

test('discarding a changed form returns to Settings without saving', async () => {
  await renderApp({ url: '/settings' });
  await press(/^About this birth/);
  await press('No', 'radio');
  await press('Back');
  await press('Discard changes');
  expect(screen.getByRole('button', { name: 'About this birth, First baby' })).toBeOnTheScreen();
});

test('a saved profile shows in Settings', async () => {
  await renderApp({ url: '/settings' });
  await press(/^About this birth/);
  await press('No', 'radio');
  await press('Save');
  expect(screen.getByRole('button', { name: 'About this birth, Baby number 2' })).toBeOnTheScreen();
});
