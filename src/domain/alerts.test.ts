import { addContraction, createOnboardedData, SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import { repeatTiming, timeSeries, type Timing } from '../../test/timeSeries';
import { dismissAlert } from './alerts';
import { saveEntry } from './editing';
import { updateActiveLabour } from './labours';
import type { AlertType, WatersColour } from './model';
import { summarizeLabour } from './summary';
import { HOUR_MS, MINUTE_MS } from './time';
import { recordWaters } from './waters';

const FIVE_ONE_ONE = repeatTiming(10, [240, 65]);
const EPISODE_GAP: Timing = [2 * 3600 + 1, 65];
const withHospital = { ...createOnboardedData(), hospital: SAMPLE_HOSPITAL };

function getAlertPositions(type: AlertType, timings: Timing[], data = createOnboardedData()) {
  return timeSeries(data, timings)
    .alerts.filter(([alertType]) => alertType === type)
    .map(([, position]) => position);
}

describe('fiveOneOne', () => {
  test('is sent once while the pattern holds', () => {
    expect(getAlertPositions('fiveOneOne', repeatTiming(40, [240, 65]))).toEqual([10]);
  });

  test('accepts exactly 5 min and 60 s', () => {
    expect(getAlertPositions('fiveOneOne', repeatTiming(10, [300, 60]))).toEqual([10]);
  });

  test('repeats once a 59 s contraction has left the last hour', () => {
    const timings: Timing[] = [...FIVE_ONE_ONE, [240, 59], ...repeatTiming(16, [240, 65])];
    expect(getAlertPositions('fiveOneOne', timings)).toEqual([10, 26]);
  });

  test('is not followed by regularPattern when it breaks', () => {
    expect(getAlertPositions('regularPattern', [...FIVE_ONE_ONE, [240, 59]])).toEqual([]);
  });
});

describe('longContraction', () => {
  test('is sent at every Stop over 120 s', () => {
    expect(
      getAlertPositions('longContraction', [
        [0, 120],
        [400, 121],
        [400, 130],
      ]),
    ).toEqual([2, 3]);
  });

  test('ignores a flagged duration', () => {
    const { summary } = timeSeries(createOnboardedData(), [[0, 700]]);
    expect(summary.alertConditions).toEqual([]);
  });

  test('is shown again at the next long Stop after a dismissal', () => {
    const dismissedData = dismissAlert(
      timeSeries(createOnboardedData(), [[0, 130]]).data,
      'longContraction',
    );
    expect(timeSeries(dismissedData, [[400, 130]]).summary.visibleAlert).toBe('longContraction');
  });
});

test.each([
  ['2027-02-06', []],
  ['2027-02-07', [1]],
])('a due date of %s sends preterm at %j', (dueDate, expectedPositions) => {
  expect(
    getAlertPositions('preterm', repeatTiming(2, [600, 40]), createOnboardedData({ dueDate })),
  ).toEqual(expectedPositions);
});

describe('departureDue', () => {
  test('repeats after three intervals over 10 min', () => {
    const timings = [
      ...repeatTiming(6, [240, 60]),
      ...repeatTiming(3, [601, 60]),
      ...repeatTiming(6, [240, 60]),
    ];
    expect(getAlertPositions('departureDue', timings, withHospital)).toHaveLength(2);
  });

  test('is not sent after arrival', () => {
    const { data, now } = timeSeries(withHospital, [[0, 60]]);
    const arrivedData = updateActiveLabour(data, { arrivedAt: now });
    expect(getAlertPositions('departureDue', repeatTiming(8, [240, 60]), arrivedData)).toEqual([]);
  });
});

describe('a new episode', () => {
  const regular = repeatTiming(10, [240, 50]);

  test('sends an alert again', () => {
    expect(getAlertPositions('regularPattern', [...regular, EPISODE_GAP, ...regular])).toEqual([
      10, 20,
    ]);
  });

  test('resets alerts when its first contraction was added by hand', () => {
    const { data, now } = timeSeries(createOnboardedData(), regular);
    const startAt = now + 3 * HOUR_MS;
    const entry = { id: 'missed', startAt, endAt: startAt + MINUTE_MS, intensity: null };
    expect(
      getAlertPositions('regularPattern', regular, saveEntry(data, entry, entry.endAt)),
    ).toEqual([9]);
  });
});

describe('the alert on Home', () => {
  function getAlertWithWaters(colour: WatersColour) {
    const data = addContraction(createOnboardedData(), { startAt: NOW, durationSec: 130 });
    return summarizeLabour(recordWaters(data, { brokeAt: NOW, colour }, 'new'), NOW + HOUR_MS)
      .visibleAlert;
  }

  test('ranks green waters above a long contraction', () => {
    expect(getAlertWithWaters('green')).toBe('membranesRuptured');
  });

  test('ranks clear waters below a long contraction', () => {
    expect(getAlertWithWaters('clear')).toBe('longContraction');
  });

  test('stays dismissed while its condition holds', () => {
    const dismissedData = dismissAlert(
      timeSeries(createOnboardedData(), FIVE_ONE_ONE).data,
      'fiveOneOne',
    );
    expect(timeSeries(dismissedData, [[240, 65]]).summary.visibleAlert).toBeNull();
  });

  test('returns when its condition has turned false and holds again', () => {
    const dismissedData = dismissAlert(
      timeSeries(createOnboardedData(), FIVE_ONE_ONE).data,
      'fiveOneOne',
    );
    const { summary } = timeSeries(dismissedData, [[240, 59], ...repeatTiming(15, [240, 65])]);
    expect(summary.visibleAlert).toBe('fiveOneOne');
  });

  test('returns when the colour of dismissed waters changes', () => {
    const clearData = recordWaters(createOnboardedData(), { brokeAt: NOW, colour: 'clear' }, 'new');
    const greenData = recordWaters(
      dismissAlert(clearData, 'membranesRuptured'),
      { brokeAt: NOW, colour: 'green' },
      'other',
    );
    expect(summarizeLabour(greenData, NOW).visibleAlert).toBe('membranesRuptured');
  });
});
