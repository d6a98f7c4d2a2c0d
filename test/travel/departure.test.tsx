import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { MINUTE_MS } from '@/domain/time';
import { createFakes } from '../../dev/createFakes';
import { SEVERE_ALERT_SUMMARY } from '../../dev/fakeWeather';
import {
  createActiveLabour,
  createEarlyLabour,
  createReadyData,
} from '../../dev/scenarios/labourScenarios';
import { TRAVEL_SCENARIOS } from '../../dev/scenarios/travelScenarios';
import { NOW } from '../constants';
import { renderApp, settle } from '../renderApp';
import { press } from '../userActions';

const OFFLINE_NOTE = 'Weather unavailable — using default buffer';

function renderScenario(name: string, url = '/') {
  const fakes = createFakes();
  return renderApp({ fakes, url, data: TRAVEL_SCENARIOS[name]!(NOW, fakes) });
}

describe('acceptance check 6: offline departure', () => {
  test('the card and the detail show the default 10 min buffer and the offline note', async () => {
    const fakes = await renderScenario('offline');
    expect(screen.getByText(`${OFFLINE_NOTE} (+10 min)`)).toBeOnTheScreen();
    await press(/^Leave by/);
    expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
    expect(screen.getByText('10 min')).toBeOnTheScreen();
    expect(screen.getByText('30 min')).toBeOnTheScreen();
    expect(fakes.weatherSource.requests).toEqual([]);
  });

  test('the card shows them before any labour too', async () => {
    const fakes = createFakes();
    fakes.network.setOnline(false);
    await renderApp({ fakes, data: createReadyData() });
    expect(screen.getByText('30 min')).toBeOnTheScreen();
    expect(screen.getByText(`${OFFLINE_NOTE} (+10 min)`)).toBeOnTheScreen();
  });
});

test('acceptance check 7: a severe alert gives a 20 min buffer and shows its summary', async () => {
  await renderScenario('severe-weather');
  expect(screen.getByText(`${SEVERE_ALERT_SUMMARY} (+20 min)`)).toBeOnTheScreen();
  await press(/^Leave by/);
  expect(screen.getByText(`${SEVERE_ALERT_SUMMARY} Updated at 03:00`)).toBeOnTheScreen();
  expect(screen.getByText('20 min')).toBeOnTheScreen();
});

test('going offline keeps the alert on the card, with its time', async () => {
  const fakes = await renderScenario('severe-weather');
  act(() => fakes.network.setOnline(false));
  await settle();
  expect(screen.getByText(`${SEVERE_ALERT_SUMMARY} · 03:00`)).toBeOnTheScreen();
});

test('a stale log says how long ago the last contraction was', async () => {
  await renderApp({ data: createEarlyLabour(NOW - 42 * MINUTE_MS) });
  await press(/^Leave by.*Last one 44\smin ago/);
  expect(screen.getByText(/only a rough guide/)).toBeOnTheScreen();
});

test('opening the detail refreshes the weather', async () => {
  const fakes = await renderApp({ data: createEarlyLabour(NOW) });
  fakes.weatherSource.mode = 'moderate';
  await press(/^Leave by/);
  expect(screen.getByText(/^Rain or snow/)).toBeOnTheScreen();
});

test('Call and Directions open the phone’s own apps', async () => {
  const fakes = await renderApp({ data: createActiveLabour(NOW), url: '/departure' });
  await press('Call');
  await press('Directions');
  const mapsPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  expect(fakes.links.openedUrls).toEqual([
    'tel:02079460000',
    expect.stringContaining(`${mapsPrefix}51.5174,-0.1736`),
  ]);
});

test('says so when no maps app opens', async () => {
  const fakes = await renderApp({ data: createReadyData(), url: '/departure' });
  fakes.links.isFailing = true;
  await press('Directions');
  expect(screen.getByText(/^No maps app/)).toBeOnTheScreen();
});

test.each(['Undo', 'We’re not at the hospital'])('"%s" withdraws an arrival', async (label) => {
  await renderApp({ data: createActiveLabour(NOW), url: '/departure' });
  await press('We’ve arrived');
  expect(screen.queryByText('Leave now')).toBeNull();
  await press(label);
  expect(screen.getByText('Leave now')).toBeOnTheScreen();
});

test.each([
  ['Still here', 1],
  ['We went home', 0],
])('after a new episode, "%s" answers the arrival prompt', async (label, arrivedCardCount) => {
  await renderScenario('arrival-unconfirmed');
  await press(label);
  expect(screen.queryByText('Are you still at the hospital?')).toBeNull();
  expect(screen.queryAllByText('You’re there')).toHaveLength(arrivedCardCount);
});

test('a birth on the way leads to Get help', async () => {
  await renderScenario('birth-on-the-way');
  await press(/The baby may come on the way/);
  await press('Get help');
  expect(screen).toHavePathname('/help');
});
