import { createOnboardedData } from '../../dev/scenarios/builders';
import { repeatTiming, timeSeries, type Timing } from '../../test/timeSeries';
import { setIntensity } from './editing';
import { summarizeLabour } from './summary';

function getSummary(timings: Timing[]) {
  return timeSeries(createOnboardedData(), timings).summary;
}

function getPhaseWithRatings(ratings: number[]) {
  const { data, now } = timeSeries(createOnboardedData(), repeatTiming(6, [600, 40]));
  const ratedData = ratings.reduce(
    (next, rating, index) => setIntensity(next, data.contractions[index]!.id, rating),
    data,
  );
  return summarizeLabour(ratedData, now).phase;
}

test.each([
  [301, 60, 'early'],
  [300, 60, 'active'],
  [240, 44, 'early'],
  [240, 45, 'active'],
  [240, 80, 'active'],
  [180, 60, 'active'],
  [179, 60, 'transition'],
  [150, 59, 'active'],
])('%i s apart and %i s long is %s', (intervalSec, durationSec, expectedPhase) => {
  expect(getSummary(repeatTiming(6, [intervalSec, durationSec])).phase).toBe(expectedPhase);
});

test('fewer than 3 contractions are Early', () => {
  expect(getSummary(repeatTiming(2, [120, 70])).phase).toBe('early');
});

test('three ratings that average 8 give Transition', () => {
  expect(getPhaseWithRatings([7, 8, 9])).toBe('transition');
});

test('two high ratings do not give Transition', () => {
  expect(getPhaseWithRatings([10, 10])).toBe('early');
});

test('averages cover only the last 6 contractions', () => {
  const { averages } = getSummary([...repeatTiming(4, [900, 30]), ...repeatTiming(6, [240, 60])]);
  expect(averages).toMatchObject({ intervalSec: 240, durationSec: 60 });
});

test('an interval over 30 min is left out when 3 others remain', () => {
  const { averages } = getSummary([...repeatTiming(4, [240, 60]), [1801, 60]]);
  expect(averages.intervalSec).toBe(240);
});

test('an interval over 30 min counts when fewer than 3 others remain', () => {
  const { averages } = getSummary([...repeatTiming(3, [240, 60]), [1920, 60]]);
  expect(averages.intervalSec).toBe(800);
});
