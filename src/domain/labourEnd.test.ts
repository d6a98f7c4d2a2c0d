import { addSeries, createCommand, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import { applyCommand } from './applyCommand';
import {
  cancelLabour,
  completeLabour,
  getDefaultBirthTimes,
  resumeLabour,
  validateBirthTimes,
} from './labourEnd';
import { updateProfile } from './profile';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

const DATA = addSeries(createOnboardedData({ dueDate: '2027-01-20' }), {
  count: 3,
  intervalSec: 240,
  durationSec: 60,
  lastStartAt: NOW - 5 * MINUTE_MS,
});
const LABOUR_ID = DATA.labours[0]?.id ?? '';
const TIMES = { startAt: NOW - 7.5 * HOUR_MS, birthAt: NOW };

test.each([
  [TIMES, null],
  [{ startAt: NOW - HOUR_MS, birthAt: NOW + 1 }, 'birthInFuture'],
  [{ startAt: NOW, birthAt: NOW }, 'birthBeforeStart'],
  [{ startAt: NOW - 120 * HOUR_MS, birthAt: NOW }, null],
  [{ startAt: NOW - 120 * HOUR_MS - 1, birthAt: NOW }, 'tooLong'],
])('validateBirthTimes(%j) returns %s', (times, expectedError) => {
  expect(validateBirthTimes(times, NOW)).toBe(expectedError);
});

test('the default times are whole minutes', () => {
  const times = getDefaultBirthTimes(NOW - HOUR_MS + 40 * SECOND_MS, NOW + 20 * SECOND_MS);
  expect(times).toEqual({ startAt: NOW - HOUR_MS, birthAt: NOW });
});

test('the default times are valid for a labour that began in the current minute', () => {
  const now = NOW + 30 * SECOND_MS;
  expect(validateBirthTimes(getDefaultBirthTimes(NOW + SECOND_MS, now), now)).toBeNull();
});

describe('completeLabour', () => {
  test('archives the labour as a past birth and keeps its contractions', () => {
    expect(completeLabour(DATA, TIMES, NOW)).toMatchObject({
      labours: [{ status: 'completed', birthAt: NOW, endedAt: NOW }],
      pastBirths: [{ id: LABOUR_ID, ...TIMES, hours: 7.5 }],
      contractions: DATA.contractions,
      appliedCommandIds: [],
    });
  });

  test.each([
    [0, 1],
    [10, 10],
  ])('turns %i previous births into %i', (previousBirths, expectedCount) => {
    const { profile } = completeLabour(updateProfile(DATA, { previousBirths }), TIMES, NOW);
    expect(profile).toMatchObject({
      firstBaby: false,
      previousBirths: expectedCount,
      dueDate: null,
    });
  });

  test('closes and flags a running contraction', () => {
    const { data } = applyCommand(DATA, createCommand('start', NOW - 30 * SECOND_MS));
    expect(completeLabour(data, TIMES, NOW).contractions.at(-1)).toMatchObject({
      endAt: NOW,
      isDurationUnreliable: true,
    });
  });

  test('changes nothing when it is repeated', () => {
    const data = completeLabour(DATA, TIMES, NOW);
    expect(completeLabour(data, TIMES, NOW)).toBe(data);
  });
});

describe('cancelLabour and resumeLabour', () => {
  const cancelledData = cancelLabour(DATA, NOW);

  test('cancelling adds no past birth and leaves the profile', () => {
    expect(cancelledData).toMatchObject({
      labours: [{ status: 'cancelled', endedAt: NOW }],
      pastBirths: [],
      profile: DATA.profile,
    });
  });

  test('resuming restores the labour', () => {
    expect(resumeLabour(cancelledData, LABOUR_ID).labours).toEqual(DATA.labours);
  });

  test('resuming is refused while another labour is active', () => {
    const { data } = applyCommand(cancelledData, createCommand('start', NOW + MINUTE_MS));
    expect(resumeLabour(data, LABOUR_ID)).toBe(data);
  });

  test('a completed labour cannot be resumed', () => {
    const data = completeLabour(DATA, TIMES, NOW);
    expect(resumeLabour(data, LABOUR_ID)).toBe(data);
  });
});
