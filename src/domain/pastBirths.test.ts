import { createTimedBirth } from '../../dev/scenarios/birthScenarios';
import { addSeries, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import type { AppData } from './appData';
import {
  compareWithPastBirths,
  getSortedPastBirths,
  getStoppedLabours,
  putPastBirth,
  removePastRecord,
} from './pastBirths';
import { updateProfile } from './profile';
import { summarizeLabour } from './summary';
import { HOUR_MS, MINUTE_MS } from './time';

const TIMED_DATA = createTimedBirth(NOW - 1000 * HOUR_MS);
const TIMED_ID = TIMED_DATA.labours[0]?.id ?? '';

function addActiveLabour(data: AppData): AppData {
  return addSeries(data, {
    count: 6,
    intervalSec: 240,
    durationSec: 60,
    lastStartAt: NOW - MINUTE_MS,
  });
}

function createLaterBaby(hours: number): AppData {
  const data = createOnboardedData({ firstBaby: false, previousBirths: 1 });
  return putPastBirth(data, { id: 'undated', startAt: null, birthAt: null, hours });
}

function getComparison(data: AppData) {
  return compareWithPastBirths(data, summarizeLabour(data, NOW), NOW);
}

test('past births are sorted newest first, with undated ones last', () => {
  const data = [
    { id: 'older', startAt: 0, birthAt: HOUR_MS, hours: 1 },
    { id: 'newer', startAt: NOW - HOUR_MS, birthAt: NOW, hours: 1 },
  ].reduce(putPastBirth, createLaterBaby(7));
  expect(getSortedPastBirths(data).map(({ id }) => id)).toEqual(['newer', 'older', 'undated']);
});

test('a completed labour that lost its past birth is still listed, so that it can be deleted', () => {
  expect(getStoppedLabours(TIMED_DATA)).toEqual([]);
  expect(getStoppedLabours({ ...TIMED_DATA, pastBirths: [] })).toEqual(TIMED_DATA.labours);
});

test('editing a timed birth updates its labour', () => {
  const pastBirth = { id: TIMED_ID, startAt: NOW - HOUR_MS, birthAt: NOW, hours: 1 };
  expect(putPastBirth(TIMED_DATA, pastBirth)).toMatchObject({
    pastBirths: [pastBirth],
    labours: [{ birthAt: NOW }],
  });
});

test('removing a timed birth removes its records and keeps the active labour', () => {
  const data = removePastRecord(addActiveLabour(TIMED_DATA), TIMED_ID);
  expect(data).toMatchObject({ pastBirths: [], labours: [{ status: 'active' }] });
  expect(data.contractions).toHaveLength(6);
  expect(data.predictions).toHaveLength(1);
});

describe('compareWithPastBirths', () => {
  test('counts the elapsed time and the ETA from the start of the episode', () => {
    const { elapsedHours, totalHoursRange } = getComparison(addActiveLabour(createLaterBaby(7)));
    expect(elapsedHours).toBeCloseTo(21 / 60);
    expect(totalHoursRange?.from).toBeCloseTo((21 + 86.4) / 60);
    expect(totalHoursRange?.to).toBeCloseTo((21 + 201.6) / 60);
  });

  test.each([
    [1, -50],
    [7, -20],
    [8.75, 0],
    [40, 50],
  ])('a past birth of %d h changes the ETA by %i percent', (hours, expectedPercent) => {
    expect(getComparison(createLaterBaby(hours)).etaChangePercent).toBe(expectedPercent);
  });

  test('gives no range for a preterm labour', () => {
    const data = updateProfile(addActiveLabour(createLaterBaby(7)), { dueDate: '2027-03-01' });
    expect(getComparison(data).totalHoursRange).toBeNull();
  });
});
