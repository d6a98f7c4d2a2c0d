import * as fc from 'fast-check';
import { WEATHER_SEVERITIES } from '@/domain/model';
import { NOW } from '../../../test/constants';
import { parseForecast } from './parseForecast';

const NOW_SEC = NOW / 1000;
const DRY_FORECAST = {
  currently: { precipIntensity: 0, precipType: 'none' },
  flags: { units: 'si' },
};

function getSeverity(changes: object) {
  return parseForecast({ ...DRY_FORECAST, ...changes }, NOW).severity;
}

test.each([
  ['rain', 2.49, 'none'],
  ['rain', 2.5, 'moderate'],
  ['rain', 60, 'moderate'],
  ['snow', 0.99, 'none'],
  ['snow', 1, 'moderate'],
  ['snow', 2.5, 'severe'],
  ['sleet', 0.1, 'moderate'],
  ['sleet', 1, 'severe'],
  ['ice', 0.1, 'severe'],
  [-999, 3, 'moderate'],
])('%s at %d mm/h is %s', (precipType, precipIntensity, severity) => {
  expect(getSeverity({ currently: { precipType, precipIntensity } })).toBe(severity);
});

test.each([
  ['minutely', 59, 'severe'],
  ['hourly', -30, 'severe'],
  ['hourly', -60, 'none'],
  ['hourly', 90, 'none'],
])('heavy snow in the %s block at %d min gives %s', (block, offsetMin, severity) => {
  const point = { time: NOW_SEC + offsetMin * 60, precipType: 'snow', precipIntensity: 4 };
  expect(getSeverity({ [block]: { data: [point] } })).toBe(severity);
});

test.each([
  [{ severity: 'Extreme' }, 'severe'],
  [{ severity: 'warning' }, 'severe'],
  [{ severity: 'SEVERE', time: -999, expires: -999 }, 'severe'],
  [{ severity: 'Severe', time: NOW_SEC + 1800 }, 'severe'],
  [{ severity: 'Severe', time: NOW_SEC + 7200 }, 'none'],
  [{ severity: 'Severe', expires: NOW_SEC }, 'none'],
  [{ severity: 'Moderate' }, 'none'],
  [{ severity: 'watch' }, 'none'],
])('the alert %j gives %s', (alert, severity) => {
  expect(getSeverity({ alerts: [alert] })).toBe(severity);
});

test('intensities in inches are refused', () => {
  expect(() => getSeverity({ flags: { units: 'us' } })).toThrow('flags.units');
});

test('any reply gives a storable report or one of the two documented errors', () => {
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom(-999, 3, NOW_SEC, 'snow', 'Severe'));
  const point = fc.record({ time: value, precipIntensity: value, precipType: value });
  const block = fc.oneof(value, fc.record({ data: fc.array(fc.oneof(value, point)) }));
  const alert = fc.record({ title: value, severity: value, time: value, expires: value });
  const forecast = fc.record({
    currently: fc.oneof(value, point),
    minutely: block,
    hourly: block,
    alerts: fc.oneof(value, fc.array(alert)),
    flags: fc.constant({ units: 'si' }),
  });
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), forecast), (body) => {
      let report;
      try {
        report = parseForecast(body, NOW);
      } catch (error) {
        expect(String(error)).toMatch(/flags\.units|no usable precipIntensity/);
        return;
      }
      expect(WEATHER_SEVERITIES).toContain(report.severity);
      expect(report.summary.length).toBeLessThanOrEqual(200);
    }),
    { numRuns: 1000 },
  );
});
