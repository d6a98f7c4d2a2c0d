import { screen } from 'expo-router/testing-library';
import { createFakes } from '../../dev/createFakes';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { relaunchApp, renderApp } from '../renderApp';
import { pickDateTime, press, timeContraction, typeText } from '../userActions';

async function renderFirstLaunch({ languageTags = ['en-GB'], url = '/' } = {}) {
  const fakes = createFakes();
  fakes.device.settings.languageTags = languageTags;
  fakes.notifier.permissionStatus = 'undetermined';
  return renderApp({ data: null, fakes, url });
}

async function completeShortPath() {
  await press('Labour has already started');
  await press('I understand');
  await press('Yes, her first');
}

async function openProfileStep() {
  await press('Get ready');
  await press('I understand');
}

test('the welcome screen uses the first supported device language', async () => {
  await renderFirstLaunch({ languageTags: ['nl-BE', 'fr-BE'] });
  expect(screen.getByRole('button', { name: 'Se préparer' })).toBeOnTheScreen();
});

test('choosing a language translates the welcome screen', async () => {
  await renderFirstLaunch();
  await press('Language, English');
  await press('Deutsch', 'radio');
  expect(screen.getByRole('button', { name: 'Vorbereiten' })).toBeOnTheScreen();
});

test.each(['/history', '/setup/first-baby'])(
  'a link to %s cannot bypass the notice',
  async (url) => {
    await renderFirstLaunch({ url });
    expect(screen).toHavePathname('/welcome');
  },
);

test('the short path reaches a running timer in 4 taps', async () => {
  await renderFirstLaunch();
  await completeShortPath();
  await press('Start contraction');
  expect(screen.getByTestId('running-timer')).toBeOnTheScreen();
});

test('after the short path, the first Stop asks for notification permission', async () => {
  const { notifier } = await renderFirstLaunch();
  await completeShortPath();
  expect(notifier.promptCount).toBe(0);
  await timeContraction(30);
  expect(notifier.promptCount).toBe(1);
});

test('after the short path, Home offers to finish setting up until that is done', async () => {
  await renderFirstLaunch();
  await completeShortPath();
  await press(/^Finish setting up/);
  await press('Continue');
  await press('Not now');
  await press('Do this later');
  expect(screen).toHavePathname('/');
  expect(screen.queryByText('Finish setting up')).toBeNull();
});

test('the full path stores every answer and ends on Home', async () => {
  const fakes = await renderFirstLaunch();
  await openProfileStep();
  await press('No', 'radio');
  await press('Increase Previous births');
  await typeText('Last labour, in hours', ' 7,5 ');
  await press(/^Add the due date/, 'switch');
  await pickDateTime(/^Due date/, Date.parse('2027-01-20T12:00:00+01:00'));
  await press('Continue');
  await press('Allow notifications');
  await press('Do this later');

  await relaunchApp(fakes);
  expect(screen.getByTestId('start-contraction')).toBeOnTheScreen();
  expect(fakes.notifier.permissionStatus).toBe('granted');
  expect(await readStoredData(fakes.storage)).toMatchObject({
    profile: {
      firstBaby: false,
      previousBirths: 2,
      dueDate: '2027-01-20',
      disclaimerAcceptedAt: NOW,
      isSetupComplete: true,
    },
    pastBirths: [{ hours: 7.5, startAt: null, birthAt: null }],
  });
});

test.each([
  ['long', 'Enter the hours as a number, such as 7.5.'],
  ['700', 'Enter between 0.1 and 120 hours.'],
])('a previous length of "%s" is refused with the cause', async (text, expectedMessage) => {
  await renderFirstLaunch();
  await openProfileStep();
  await press('No', 'radio');
  await typeText('Last labour, in hours', text);
  await press('Continue');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});
