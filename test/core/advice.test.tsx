import { act, screen } from 'expo-router/testing-library';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Fakes } from '../../dev/createFakes';
import {
  addContraction,
  addSeries,
  createOnboardedData,
  SAMPLE_HOSPITAL,
} from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { relaunchApp, renderApp, settle, suspendApp } from '../renderApp';
import { pickDateTime, press } from '../userActions';

const FIVE_ONE_ONE_TEXT = 'Pattern reached — contact your care provider';

/** Times `count` contractions 4 min apart, and returns at the last Stop. */
async function timeContractions(fakes: Fakes, count: number, durationSec: number) {
  for (let index = 0; index < count; index += 1) {
    if (index > 0) await suspendApp(fakes, (240 - durationSec) * SECOND_MS);
    await press('Start contraction');
    await suspendApp(fakes, durationSec * SECOND_MS);
    await press('Stop');
  }
}

function countFiveOneOneAlerts(fakes: Fakes): number {
  return fakes.notifier.getDelivered().filter(({ title }) => title === FIVE_ONE_ONE_TEXT).length;
}

function createLabour(count: number, profile = {}) {
  const data = { ...createOnboardedData(profile), hospital: SAMPLE_HOSPITAL };
  return addSeries(data, {
    count,
    intervalSec: 240,
    durationSec: 65,
    lastStartAt: NOW - 2 * MINUTE_MS,
  });
}

test('acceptance 3: six 60 s contractions 4 min apart are Active, with the baby expected in 3 to 7 h', async () => {
  await timeContractions(await renderApp(), 6, 60);
  expect(screen.getByLabelText('Phase: Active')).toBeOnTheScreen();
  // The last Stop is at 03:21, and estimates are rounded to 5 min.
  expect(screen.getByText('06:20–10:20')).toBeOnTheScreen();
});

test('acceptance 4: twelve contractions raise one 5-1-1 alert, and a thirteenth does not repeat it', async () => {
  const fakes = await renderApp();
  await timeContractions(fakes, 12, 65);
  expect(screen.getByText(FIVE_ONE_ONE_TEXT)).toBeOnTheScreen();
  expect(countFiveOneOneAlerts(fakes)).toBe(1);

  await suspendApp(fakes, 175 * SECOND_MS);
  await timeContractions(fakes, 1, 65);
  expect(countFiveOneOneAlerts(fakes)).toBe(1);
});

test('a restart shows the alert without sending it', async () => {
  const fakes = await renderApp({ data: createLabour(12) });
  expect(screen.getByText(FIVE_ONE_ONE_TEXT)).toBeOnTheScreen();
  expect(countFiveOneOneAlerts(fakes)).toBe(0);
});

test('a dismissal survives a restart', async () => {
  const fakes = await renderApp({ data: createLabour(12) });
  await press('Dismiss');
  await relaunchApp(fakes);
  expect(screen.queryByTestId('alert-card')).toBeNull();
});

test('the alert calls the hospital', async () => {
  const fakes = await renderApp({ data: createLabour(12) });
  await press('Call St Mary’s');
  expect(fakes.links.openedUrls).toEqual(['tel:02079460000']);
});

test('pressing a notification shows Home', async () => {
  const fakes = await renderApp({ data: createLabour(12) });
  await press('History', 'tab');
  await press('Get help');
  act(fakes.notifier.pressNotification);
  await settle();
  expect(screen).toHavePathname('/');
});

test('"I stopped it late" opens the editor of the long contraction', async () => {
  const data = addContraction(createOnboardedData(), {
    startAt: NOW - 3 * MINUTE_MS,
    durationSec: 150,
  });
  await renderApp({ data });
  await press('I stopped it late');
  expect(screen).toHavePathname(`/contraction/${data.contractions[0]?.id}`);
});

test('before 37 weeks the estimate says to call instead of giving times', async () => {
  await renderApp({ data: createLabour(3, { dueDate: '2027-03-01' }) });
  expect(screen.getByRole('button', { name: /^Baby expected\. Call now/ })).toBeOnTheScreen();
});

test('the estimate screen itemises the score', async () => {
  await renderApp({ data: createLabour(6) });
  await press(/^Baby expected/);
  expect(screen.getAllByText(/^\+\d+$/).map(({ props }) => props.children)).toEqual([
    '+20',
    '+30',
    '+15',
  ]);
});

test('green waters raise the urgent alert', async () => {
  await renderApp();
  await press('Waters');
  await press('Green', 'radio');
  await press('Save');
  expect(screen.getByText('Her waters are not clear — call now')).toBeOnTheScreen();
});

test('waters in the future are refused with the cause', async () => {
  const fakes = await renderApp({ url: '/waters' });
  await press('Clear or pale yellow', 'radio');
  await pickDateTime(/^When: time/, NOW + 30 * MINUTE_MS);
  await press('Save');
  expect(screen.getByText('That time is in the future.')).toBeOnTheScreen();
  expect((await readStoredData(fakes.storage)).labours).toEqual([]);
});
