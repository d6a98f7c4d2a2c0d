import { act, screen } from 'expo-router/testing-library';
import { REQUEST_TIMEOUT_MS } from '@/services/withTimeout';
import { createFakes, type Fakes } from '../../dev/createFakes';
import { SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { createReadyData } from '../../dev/scenarios/labourScenarios';
import { readStoredData } from '../readStoredData';
import { advanceTime, renderApp } from '../renderApp';
import { press, typeText } from '../userActions';

const NAME = 'Hospital name';
const DRIVE = 'Usual drive in minutes';
const PHONE = 'Phone number (optional)';
const POSITION = 'Latitude, longitude (optional)';
const MANUAL_ENTRY = 'Enter the details by hand';

async function searchHospital(query: string) {
  await typeText('Hospital name or town', query);
  await press('Search');
}

async function saveHospital({ storage }: Fakes) {
  await press('Save');
  return (await readStoredData(storage)).hospital;
}

test('the card on Home leads through search to a saved hospital', async () => {
  const fakes = await renderApp();
  await press(/Add hospital/);
  await searchHospital(' st mary ');
  await press(/Praed Street/);
  await typeText(DRIVE, '30');
  expect(await saveHospital(fakes)).toEqual({ ...SAMPLE_HOSPITAL, phoneNumber: null });
  expect(fakes.hospitalSearch.queries).toEqual(['st mary']);
  expect(screen.getByText('30 min')).toBeOnTheScreen();
});

test('granting location sorts the results on the device', async () => {
  const fakes = await renderApp({ url: '/hospital' });
  await searchHospital('st mary');
  await press(/^Show the nearest first/);
  expect(screen.getAllByRole('button', { name: /^St Mary/ })[0]).toHaveTextContent(/Manchester/);
  expect(fakes.hospitalSearch.queries).toHaveLength(1);
});

test('denied location leads to the system settings', async () => {
  const fakes = await renderApp({ url: '/hospital' });
  fakes.locationSource.promptAnswer = 'denied';
  await searchHospital('st mary');
  await press(/^Show the nearest first/);
  await press(/Location is off/);
  expect(fakes.links.settingsOpenCount).toBe(1);
});

test('shows at most 20 results and says how to narrow them', async () => {
  const fakes = await renderApp({ url: '/hospital' });
  fakes.hospitalSearch.records = Array(25).fill({ name: 'General', lat: 1, lon: 1 });
  await searchHospital('general');
  expect(screen.getAllByText('General')).toHaveLength(20);
  expect(screen.getByText(/Add the town/)).toBeOnTheScreen();
});

test.each([
  [null, 'No hospital found'],
  ['failing', 'The search didn’t work'],
  ['slow', 'The search didn’t work'],
] as const)('with fault %s, "%s" leads to manual entry with the name', async (fault, title) => {
  const fakes = await renderApp({ url: '/hospital' });
  fakes.hospitalSearch.fault = fault;
  await searchHospital('Riverside');
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByText(title)).toBeOnTheScreen();
  await press(MANUAL_ENTRY);
  expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Riverside');
});

test('offline, the details are entered by hand as people type them', async () => {
  const fakes = await renderApp({ url: '/hospital' });
  act(() => fakes.network.setOnline(false));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  await press(MANUAL_ENTRY);
  await typeText(NAME, ' Klinikum Süd ');
  await typeText(DRIVE, '25 min');
  await typeText(PHONE, '+49 (0)30 23125-000');
  await typeText(POSITION, '52,5265; 13,3774');
  expect(screen.getByText('52.5265° north, 13.3774° east')).toBeOnTheScreen();
  expect(await saveHospital(fakes)).toEqual({
    id: 'hospital',
    name: 'Klinikum Süd',
    driveMinutes: 25,
    phoneNumber: '+49 30 23125 000',
    lat: 52.5265,
    lon: 13.3774,
    source: 'manual',
  });
});

test('without a search service, the name and the drive time are enough', async () => {
  const fakes = createFakes();
  fakes.hospitalSearch.isConfigured = false;
  await renderApp({ fakes, url: '/hospital' });
  expect(screen.getByText(/^Search isn’t available/)).toBeOnTheScreen();
  await typeText(NAME, 'Riverside');
  await typeText(DRIVE, '240');
  expect(await saveHospital(fakes)).toMatchObject({ lat: null, lon: null, phoneNumber: null });
});

test.each([
  [NAME, '  ', /^Enter the hospital’s name/],
  [NAME, 'x'.repeat(81), /80 characters/],
  [DRIVE, '0', /from 1 to 240/],
  [DRIVE, '241', /from 1 to 240/],
  [DRIVE, '12,5', /whole minutes/],
  [PHONE, 'ask reception', /one phone number/],
  [POSITION, 'https://maps.app.goo.gl/Xy12', /drop a pin/],
])('%s refuses %j and keeps the text', async (label, text, message) => {
  const fakes = await renderApp({ data: createReadyData(), url: '/hospital' });
  await typeText(label, text);
  expect(await saveHospital(fakes)).toEqual(SAMPLE_HOSPITAL);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

test('saving unchanged changes nothing', async () => {
  const fakes = await renderApp({ data: createReadyData(), url: '/hospital' });
  expect(await saveHospital(fakes)).toEqual(SAMPLE_HOSPITAL);
  expect(screen).toHavePathname('/');
});

test('choosing another hospital does not keep the old phone number', async () => {
  await renderApp({ data: createReadyData(), url: '/hospital' });
  await press('Search for a hospital');
  await searchHospital('necker');
  await press(/^Hôpital Necker/);
  expect(screen.getByLabelText(PHONE)).toHaveDisplayValue('');
});

test('?field=phone opens manual entry on the phone field', async () => {
  await renderApp({ url: '/hospital?field=phone' });
  expect(screen.getByLabelText(PHONE)).toHaveProp('autoFocus', true);
});

test('going back asks before it discards typed text', async () => {
  await renderApp({ data: createReadyData(), url: '/hospital' });
  await typeText(DRIVE, '45');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText(DRIVE)).toHaveDisplayValue('45');
});

test('in onboarding, putting the setup off asks only about typed text', async () => {
  await renderApp({ url: '/setup/hospital' });
  await press(MANUAL_ENTRY);
  await typeText(NAME, 'Riverside');
  await press('Do this later');
  await press('Discard changes');
  expect(screen).toHavePathname('/');
});
