import { screen } from 'expo-router/testing-library';
import { cancelLabour } from '@/domain/labourEnd';
import type { Language } from '@/domain/model';
import { putPastBirth } from '@/domain/pastBirths';
import { PROFILE_PAST_BIRTH_ID } from '@/domain/profile';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { getTranslator } from '@/i18n/translator';
import { createTimedBirth } from '../../dev/scenarios/birthScenarios';
import { addSeries, createOnboardedData } from '../../dev/scenarios/builders';
import { createEarlyLabour } from '../../dev/scenarios/labourScenarios';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { renderApp } from '../renderApp';
import { pickDateTime, press, typeText } from '../userActions';

const url = '/past-births';
const BIRTH_AT = Date.parse('2024-08-04T09:30:00+02:00');
const DATED_BIRTH = { id: 'dated', startAt: BIRTH_AT - 6 * HOUR_MS, birthAt: BIRTH_AT, hours: 6 };
const UNDATED_BIRTH = { id: PROFILE_PAST_BIRTH_ID, startAt: null, birthAt: null, hours: 7 };
const ACTIVE_SERIES = { count: 6, intervalSec: 240, durationSec: 60, lastStartAt: NOW - MINUTE_MS };

function createLaterBaby(language: Language = 'en') {
  return createOnboardedData({ firstBaby: false, previousBirths: 2, language });
}

test.each([
  ['en', '4 August 2024', '7.5 h'],
  ['es', '4 de agosto de 2024', '7,5 h'],
  ['fr', '4 août 2024', '7,5 h'],
  ['de', '4. August 2024', '7,5 Std.'],
  ['pt', '4 de agosto de 2024', '7,5 h'],
] as const)('fault 8: in %s an edit keeps %s, and 7,5 is %s', async (language, date, hours) => {
  const t = getTranslator(language);
  const data = [DATED_BIRTH, UNDATED_BIRTH].reduce(putPastBirth, createLaterBaby(language));
  const { storage } = await renderApp({ data, url });
  const birthAt = BIRTH_AT + 1.5 * HOUR_MS;

  await press(new RegExp(`^${date}`));
  await pickDateTime(
    new RegExp(t('common.time', { label: t('pastBirths.fact.born') }).replace(/\s/g, '\\s')),
    birthAt,
  );
  await press(t('common.save'));
  await press(new RegExp(`^${t('pastBirths.undated')},`));
  await typeText(t('pastBirths.form.hours'), '7,5');
  await press(t('common.save'));

  expect(
    screen.getByRole('button', { name: `${date}, ${hours}, ${t('pastBirths.byHand')}` }),
  ).toBeOnTheScreen();
  expect((await readStoredData(storage)).pastBirths).toEqual([
    { ...DATED_BIRTH, birthAt, hours: 7.5 },
    { ...UNDATED_BIRTH, hours: 7.5 },
  ]);
});

test('a birth added by hand follows the picked start, and is listed with its hours', async () => {
  await renderApp({ url });
  expect(screen.getByText('No past births yet')).toBeOnTheScreen();
  await press('Add a past birth');
  await pickDateTime(/^Labour began: date/, BIRTH_AT - 24 * HOUR_MS);
  await press('Save');
  expect(
    screen.getByRole('button', { name: '4 August 2024, 8 h, Added by hand' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/profile says this is a first baby/)).toBeOnTheScreen();
});

test('each refusal of a birth time names its cause', async () => {
  await renderApp({ data: putPastBirth(createLaterBaby(), DATED_BIRTH), url });
  await press(/^4 August 2024/);
  const refusals = [
    [BIRTH_AT - 24 * HOUR_MS, /must be after labour began/],
    [NOW + 24 * HOUR_MS, /in the future/],
    [BIRTH_AT + 30 * 24 * HOUR_MS, /more than 120 hours/],
  ] as const;
  for (const [birthAt, expectedMessage] of refusals) {
    await pickDateTime(/^Baby born: date/, birthAt);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  }
});

test.each(['', 'long', '0'])(
  'a length of %j hours is refused in the app’s own words',
  async (text) => {
    await renderApp({ url: '/past-births/edit/new' });
    await press('Hours only', 'radio');
    await typeText('Length in hours', text);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/^[^"]*hours[^"]*$/);
  },
);

test('a birth added by hand is deleted after confirmation, even with unsaved changes', async () => {
  await renderApp({ data: putPastBirth(createLaterBaby(), UNDATED_BIRTH), url });
  await press('Earlier birth, 7 h, From your profile');
  await typeText('Length in hours', '9');
  await press('Delete');
  await press('Yes, delete');
  expect(screen.getByText('No past births yet')).toBeOnTheScreen();
});

test('the current labour is compared with past births and their effect on the ETA', async () => {
  const data = addSeries(putPastBirth(createLaterBaby(), UNDATED_BIRTH), ACTIVE_SERIES);
  await renderApp({ data, url });
  expect(screen.getByText('21 min')).toBeOnTheScreen();
  expect(screen.getByText('Estimated total: 1.8 h to 3.7 h')).toBeOnTheScreen();
  expect(screen.getByText(/the time left is 20% shorter/)).toBeOnTheScreen();
});

test('a timed birth shows its chart and its last prediction', async () => {
  await renderApp({ data: createTimedBirth(BIRTH_AT), url });
  await press(/^4 August 2024, .*60 contractions/);
  expect(screen.getByRole('img', { name: /^Chart of 60 contractions/ })).toBeOnTheScreen();
  expect(screen.getByText('10:00 to 11:10')).toBeOnTheScreen();
});

test('deleting a timed birth removes its contractions', async () => {
  const { storage } = await renderApp({ data: createTimedBirth(BIRTH_AT), url });
  await press(/^4 August 2024/);
  await press('Delete');
  expect(screen.getByText(/its 60 contractions will be removed/)).toBeOnTheScreen();
  await press('Yes, delete');
  expect(screen.getByText('No past births yet')).toBeOnTheScreen();
  expect(await readStoredData(storage)).toMatchObject({
    labours: [],
    contractions: [],
    predictions: [],
    pastBirths: [],
  });
});

test('a stopped labour is resumed on Home', async () => {
  const { storage } = await renderApp({
    data: cancelLabour(createEarlyLabour(NOW), NOW),
    url: '/history',
  });
  await press('Past births');
  await press(/9 contractions/);
  await press('Carry on timing');
  expect(screen.getByTestId('start-contraction')).toBeOnTheScreen();
  expect((await readStoredData(storage)).labours).toMatchObject([{ status: 'active' }]);
});

test('a stopped labour says why it cannot be resumed during another', async () => {
  const stoppedAt = NOW - 24 * HOUR_MS;
  const data = addSeries(cancelLabour(createEarlyLabour(stoppedAt), stoppedAt), ACTIVE_SERIES);
  await renderApp({ data, url });
  await press(/9 contractions/);
  expect(screen.getByText(/Another labour is being timed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Carry on timing' })).toBeNull();
});

test.each(['/past-births/unknown', '/past-births/edit/unknown', '/dawn/unknown'])(
  '%s has a state that leads to the list',
  async (unknownUrl) => {
    await renderApp({ url: unknownUrl });
    await press('See past births');
    expect(screen.getByText('No past births yet')).toBeOnTheScreen();
  },
);
