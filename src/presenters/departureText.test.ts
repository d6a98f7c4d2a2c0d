import type { AppData } from '@/domain/appData';
import { setArrival } from '@/domain/arrival';
import { getDepartureAdvice } from '@/domain/departureAdvice';
import { summarizeLabour } from '@/domain/summary';
import { MINUTE_MS } from '@/domain/time';
import { createLocalizer } from '@/i18n/localizer';
import { createFakes } from '../../dev/createFakes';
import { addContraction, addSeries, SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { createReadyData, LABOUR_SCENARIOS } from '../../dev/scenarios/labourScenarios';
import { TRAVEL_SCENARIOS } from '../../dev/scenarios/travelScenarios';
import { NOW } from '../../test/constants';
import { getDepartureText } from './departureText';

function getText(data: AppData, now = NOW) {
  const summary = summarizeLabour(data, now);
  const plan = summary.departure!;
  const advice = getDepartureAdvice(summary, plan, now);
  return getDepartureText(createLocalizer('en', true), {
    advice,
    plan,
    summary,
    staleDuration: null,
    now,
  });
}

function createScenario(name: string): AppData {
  return { ...LABOUR_SCENARIOS, ...TRAVEL_SCENARIOS }[name]!(NOW, createFakes());
}

/** Six contractions, the last of which ends at `endAt`. */
function createLog(intervalSec: number, durationSec: number, endAt = NOW): AppData {
  const lastStartAt = endAt - durationSec * 1000;
  return addSeries(createReadyData(), { count: 6, intervalSec, durationSec, lastStartAt });
}

test.each([
  ['ready', { headline: '30\u00a0min', timing: '+25\u00a0min of buffers' }],
  ['too-early', { overline: 'Leave by', remark: 'Too early to tell' }],
  ['active', { headline: 'Leave now', remark: 'Call first', timing: 'Allow 55\u00a0min' }],
  ['preterm', { headline: 'Call now' }],
  ['urgent-waters', { headline: 'Call now' }],
  ['clear-waters', { overline: 'Leave by' }],
  ['birth-on-the-way', { remark: 'The baby may come on the way' }],
  ['arrived', { headline: 'You’re there', timing: 'Arrived at 02:50' }],
  ['arrival-unconfirmed', { headline: expect.not.stringMatching('You’re there') }],
])('describes the %s scenario', (name, expected) => {
  expect(getText(createScenario(name))).toMatchObject(expected);
});

test('names the time to leave', () => {
  expect(getText(createLog(450, 50))).toMatchObject({ overline: 'Leave by', headline: '03:35' });
});

test('names the day when that is not today', () => {
  const now = Date.parse('2027-01-16T23:00:00+01:00');
  expect(getText(createLog(720, 40, now), now)).toMatchObject({
    overline: 'Leave by · Tomorrow',
    headline: '01:05',
  });
});

test('does not round the time to leave into the past', () => {
  const data = createLog(400, 50, NOW + 2 * MINUTE_MS);
  expect(getText(data, NOW + 6 * MINUTE_MS).headline).toBe('03:07');
});

test('keeps "Leave now" after one missed tap lengthens the average', () => {
  const startAt = NOW + 19 * MINUTE_MS;
  const data = addContraction(createLog(290, 60), { startAt, durationSec: 60 });
  const now = startAt + MINUTE_MS;
  expect(summarizeLabour(data, now).departure?.leaveBy).toBeGreaterThan(now);
  expect(getText(data, now).headline).toBe('Leave now');
});

test('adds that it is too early to tell when a long drive means leaving at once', () => {
  const hospital = { ...SAMPLE_HOSPITAL, driveMinutes: 200 };
  expect(getText({ ...createScenario('too-early'), hospital })).toMatchObject({
    headline: 'Leave now',
    remark: 'Call first\nToo early to tell',
  });
});

test('says to leave in Transition when the journey ends before the earliest ETA', () => {
  const hospital = { ...SAMPLE_HOSPITAL, driveMinutes: 10 };
  expect(getText({ ...createScenario('transition'), hospital }).headline).toBe('Leave now');
});

test('arrival ends even urgent advice', () => {
  expect(getText(setArrival(createScenario('preterm'), NOW)).headline).toBe('You’re there');
});
