import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { SECOND_MS } from '@/domain/time';
import { createFakes } from '../../dev/createFakes';
import { createOnboardedData, SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { createEarlyLabour, createReadyData } from '../../dev/scenarios/labourScenarios';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { relaunchApp, renderApp, suspendApp } from '../renderApp';
import { press, typeText } from '../userActions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'albora', version: '9.8.7' } },
}));

test.each(['/', '/history', '/coach', '/breathe', '/bag'])(
  'Get help is one tap from %s',
  async (url) => {
    await renderApp({ url });
    await press('Get help');
    expect(screen.getByText('What to tell the midwife')).toBeOnTheScreen();
  },
);

test('a contraction is timed through a call to the unit', async () => {
  const fakes = await renderApp({ data: createEarlyLabour(NOW), url: '/help' });
  expect(screen.getByText(/^First baby\. Contractions began at .* apart/)).toBeOnTheScreen();
  await press('Start contraction');
  await press('Call St Mary’s');
  await suspendApp(fakes, 55 * SECOND_MS);
  await press('Stop');
  expect(fakes.links.openedUrls).toEqual(['tel:02079460000']);
  expect((await readStoredData(fakes.storage)).contractions.at(-1)?.durationSec).toBe(55);
});

test('without the unit’s number, the button leads to the hospital form', async () => {
  const hospital = { ...SAMPLE_HOSPITAL, phoneNumber: null };
  await renderApp({ data: { ...createOnboardedData(), hospital }, url: '/help' });
  await press('Add the hospital’s number');
  expect(screen).toHavePathnameWithParams('/hospital?field=phone');
});

test('a call that cannot start shows the number', async () => {
  const fakes = await renderApp({ data: createReadyData(), url: '/help/midwife' });
  fakes.links.isFailing = true;
  await press('Call St Mary’s');
  expect(screen.getByText(/Dial 020 7946 0000 on any phone/)).toBeOnTheScreen();
});

test('on a small phone both calls come before the report', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 320 } });
  await renderApp({ data: createReadyData(), url: '/help' });
  const texts = screen.getAllByText(/Call St Mary’s|Ambulance: 999|What to tell/);
  const labels = texts.map(({ props }) => props.children);
  act(() => Dimensions.set({ window }));
  expect(labels).toEqual(['Call St Mary’s', 'Ambulance: 999', 'What to tell the midwife']);
});

test('the ambulance number follows the region and not the language', async () => {
  const fakes = createFakes();
  fakes.device.settings.regionCode = 'BR';
  await renderApp({ fakes, url: '/help' });
  await press('If the baby is coming now');
  expect(screen.getByText('Support the baby, never pull')).toBeOnTheScreen();
  await press('Ambulance: 192');
  expect(fakes.links.openedUrls).toEqual(['tel:192']);
});

test('an edited emergency number survives a restart', async () => {
  const fakes = await renderApp({ url: '/help' });
  await press(/^Emergency number, 999/);
  await typeText('Number for an ambulance', ' 112 ');
  await press('Save');
  await relaunchApp(fakes, { url: '/help/birth' });
  await press('Ambulance: 112');
  expect(fakes.links.openedUrls).toEqual(['tel:112']);
});

test('resetting the emergency number returns it to the region', async () => {
  const data = createOnboardedData({ emergencyNumber: '112' });
  const fakes = await renderApp({ data, url: '/help' });
  await press(/^Emergency number, 112/);
  await typeText('Number for an ambulance', 'abc');
  await press('Reset to 999');
  expect(screen.getByRole('button', { name: /^Emergency number, 999/ })).toBeOnTheScreen();
  expect((await readStoredData(fakes.storage)).profile.emergencyNumber).toBeNull();
});

test.each([
  [' ', 'Enter the number to call.'],
  ['999 or 112', 'Enter one number, in digits, such as 112.'],
])('the emergency number %j is refused with the cause', async (text, message) => {
  await renderApp({ url: '/help/emergency-number' });
  await typeText('Number for an ambulance', text);
  await press('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('Privacy names what leaves the phone', async () => {
  await renderApp({ url: '/settings/privacy' });
  expect(screen.getByText(/The words you search for/)).toBeOnTheScreen();
  expect(screen.getByText(/rounded to 2 decimals/)).toBeOnTheScreen();
  expect(screen.getByText(/handled by Apple or Google/)).toBeOnTheScreen();
});

test('Privacy says that a build without services sends nothing', async () => {
  const fakes = createFakes();
  fakes.hospitalSearch.isConfigured = false;
  fakes.weatherSource.isConfigured = false;
  await renderApp({ fakes, url: '/settings/privacy' });
  expect(screen.getByText(/it never goes online/)).toBeOnTheScreen();
  expect(screen.queryByText(/The words you search for/)).toBeNull();
});

test('About shows the version, the notice and the limits of its sources', async () => {
  await renderApp({ url: '/settings/about' });
  expect(screen.getByText('Version 9.8.7')).toBeOnTheScreen();
  expect(screen.getByText('This is not medical advice')).toBeOnTheScreen();
  expect(screen.getByText(/No clinician has reviewed Albora/)).toBeOnTheScreen();
});
