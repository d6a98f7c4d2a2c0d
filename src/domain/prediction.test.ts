import { createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import { repeatTiming, timeSeries } from '../../test/timeSeries';
import { getPastBirthFactor } from './prediction';
import { summarizeLabour } from './summary';
import { MINUTE_MS } from './time';

const { data, now, summary } = timeSeries(createOnboardedData(), repeatTiming(6, [240, 60]));

test('there is no prediction before the first completed contraction', () => {
  expect(summarizeLabour(createOnboardedData(), NOW).forecast).toBeNull();
});

test('the times hold still between contractions', () => {
  expect(summarizeLabour(data, now + 29 * MINUTE_MS).forecast).toEqual(summary.forecast);
});

test('a stale log counts from now and loses 20 points', () => {
  const staleAt = now + 29 * MINUTE_MS + 1;
  expect(summarizeLabour(data, staleAt).forecast).toMatchObject({
    computedAt: staleAt,
    confidence: 45,
  });
});

test('intervals that vary by 20% earn no steadiness points', () => {
  const { forecast } = timeSeries(createOnboardedData(), [
    [0, 60],
    [240, 60],
    [360, 60],
  ]).summary;
  expect(forecast?.confidenceTerms.steadyIntervals).toBe(0);
});

test.each([
  [[2], 0.5],
  [[6, 8], 0.8],
  [[30], 1.5],
])('past births of %j h give a later baby the factor %d', (pastHours, expectedFactor) => {
  const pastBirths = pastHours.map((hours) => ({
    id: `${hours}`,
    startAt: null,
    birthAt: null,
    hours,
  }));
  expect(getPastBirthFactor({ ...createOnboardedData({ firstBaby: false }), pastBirths })).toBe(
    expectedFactor,
  );
});

test('a Stop stores the latest prediction and phase', () => {
  expect(data.predictions).toEqual([expect.objectContaining({ computedAt: now, confidence: 65 })]);
  expect(data.labours[0]?.phase).toBe('active');
});
