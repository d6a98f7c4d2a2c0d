import { HOUR_MS } from '@/domain/time';
import { createLocalizer } from '@/i18n/localizer';
import { NOW } from '../../test/constants';
import { getEtaText } from './etaText';
import { formatSpokenDuration, formatStopwatch } from './formatDuration';
import { formatClockRange, formatClockTime } from './formatTime';

const english = createLocalizer('en', true);

test.each([
  [true, '2027-01-16T03:09:00+01:00', '03:09'],
  [false, '2027-01-16T00:05:00+01:00', '12:05\u00a0am'],
  [false, '2027-01-16T12:05:00+01:00', '12:05\u00a0pm'],
])('with uses24HourClock %s, %s reads %s', (uses24HourClock, instant, expectedText) => {
  expect(formatClockTime(createLocalizer('en', uses24HourClock), Date.parse(instant))).toBe(
    expectedText,
  );
});

test.each([
  [50, '0:50'],
  [239.6, '4:00'],
  [3725, '1:02:05'],
])('%d s on the stopwatch reads %s', (seconds, expectedText) => {
  expect(formatStopwatch(seconds)).toBe(expectedText);
});

test.each([
  ['en', 245, '4 minutes 5 seconds'],
  ['en', 60, '1 minute'],
  ['fr', 0, '0 seconde'],
  ['de', 3720, '1 Stunde und 2 Minuten'],
] as const)('in %s, %i s is spoken as %s', (language, seconds, expectedText) => {
  expect(formatSpokenDuration(createLocalizer(language, true).t, seconds)).toBe(expectedText);
});

test('an estimate is rounded to 5 min and names the days when it leaves today', () => {
  const etaEarliest = Date.parse('2027-01-16T21:02:00+01:00');
  const etaLatest = Date.parse('2027-01-17T03:28:00+01:00');
  const prediction = {
    labourId: 'labour',
    computedAt: NOW,
    etaEarliest,
    etaLatest,
    confidence: 50,
  };
  expect(getEtaText(english, prediction, NOW)).toMatchObject({
    range: '21:00–03:30',
    days: 'Today – Tomorrow',
  });
});

test.each([
  [4, '3:00–7:00\u00a0am'],
  [10, '3:00\u00a0am–1:00\u00a0pm'],
  [22, '3:00\u00a0am–1:00\u00a0am'],
])('a 12-hour range of %i h reads %s', (hours, expectedText) => {
  expect(formatClockRange(createLocalizer('en', false), NOW, NOW + hours * HOUR_MS)).toBe(
    expectedText,
  );
});
