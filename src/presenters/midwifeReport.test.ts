import type { AppData } from '@/domain/appData';
import { applyCommand } from '@/domain/applyCommand';
import { LANGUAGES, type Language } from '@/domain/model';
import { summarizeLabour } from '@/domain/summary';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { recordWaters } from '@/domain/waters';
import { createLocalizer } from '@/i18n/localizer';
import { createFakes } from '../../dev/createFakes';
import {
  addContraction,
  addSeries,
  createCommand,
  createOnboardedData,
  type SeriesSpec,
} from '../../dev/scenarios/builders';
import { LABOUR_SCENARIOS } from '../../dev/scenarios/labourScenarios';
import { NOW } from '../../test/constants';
import { formatMidwifeReport } from './midwifeReport';

function formatReport(data: AppData, language: Language = 'en'): string {
  const summary = summarizeLabour(data, NOW);
  return formatMidwifeReport(createLocalizer(language, true), data.profile, summary, NOW);
}

function addRegularSeries(spec: Partial<SeriesSpec> = {}, data = createOnboardedData()): AppData {
  const lastStartAt = NOW - 3 * MINUTE_MS;
  return addSeries(data, { count: 6, intervalSec: 245, durationSec: 62, lastStartAt, ...spec });
}

function startContraction(data: AppData, elapsedMs: number): AppData {
  return applyCommand(data, createCommand('start', NOW - elapsedMs)).data;
}

test('reports the pregnancy, the pattern, the strength and the waters', () => {
  const data = addRegularSeries({ intensity: 6 }, createOnboardedData({ dueDate: '2027-01-20' }));
  const waters = { brokeAt: NOW - 10 * MINUTE_MS, colour: 'clear' } as const;
  expect(formatReport(recordWaters(data, waters, 'labour'))).toBe(
    'First baby. 39 weeks pregnant. Contractions began at 02:36. ' +
      'They are 4 minutes 5 seconds apart and last 62 seconds. Strength 6 out of 10. ' +
      'Waters broke at 02:50, clear.',
  );
});

test('counts earlier births', () => {
  const data = createOnboardedData({ firstBaby: false, previousBirths: 2 });
  expect(formatReport(data)).toBe('2 previous births. We haven’t timed any contractions yet.');
});

test('does not claim a first baby before the question is answered', () => {
  const data = createOnboardedData({ isSetupComplete: false });
  expect(formatReport(data)).toBe('We haven’t timed any contractions yet.');
});

test('reports waters that broke before any contraction, with the day', () => {
  const waters = { brokeAt: NOW - 4 * HOUR_MS, colour: 'green' } as const;
  expect(formatReport(recordWaters(createOnboardedData(), waters, 'labour'))).toBe(
    'First baby. We haven’t timed any contractions yet. Waters broke yesterday at 23:00, green.',
  );
});

test('names the date of a start before yesterday', () => {
  const data = addRegularSeries({ count: 30, intervalSec: 3600 });
  expect(formatReport(data)).toMatch(/began on Thu,? 14 Jan at 21:57\./);
});

test('says that the first contraction is still running', () => {
  expect(formatReport(startContraction(createOnboardedData(), MINUTE_MS))).toBe(
    'First baby. Contractions began at 02:59. We are timing the first one now.',
  );
});

test('holds still while a later contraction runs', () => {
  const data = addRegularSeries();
  expect(formatReport(startContraction(data, 10_000))).toBe(formatReport(data));
});

test('gives no interval for a single contraction', () => {
  expect(formatReport(addRegularSeries({ count: 1 }))).toMatch(
    /We have timed one, and it lasted 62 seconds\.$/,
  );
});

test('leaves out a duration that the app chose', () => {
  const forgotten = startContraction(createOnboardedData(), 28 * MINUTE_MS);
  const closed = startContraction(forgotten, 14 * MINUTE_MS);
  expect(formatReport(closed)).toMatch(/We have timed one so far\.$/);
  expect(formatReport(startContraction(closed, 0))).toMatch(/They are 14 minutes apart\.$/);
});

test('states the interval to the second, as Home does', () => {
  expect(formatReport(addRegularSeries({ intervalSec: 155 }))).toContain(
    '2 minutes 35 seconds apart',
  );
});

test('uses the past tense once timing has paused', () => {
  expect(formatReport(addRegularSeries({ lastStartAt: NOW - 45 * MINUTE_MS }))).toMatch(
    /They were 4 minutes 5 seconds apart and lasted 62 seconds\. We last timed one at 02:15\.$/,
  );
});

test('leaves an earlier false alarm out of the start and the averages', () => {
  const falseAlarm = addRegularSeries({ durationSec: 20, lastStartAt: NOW - 9 * HOUR_MS });
  expect(formatReport(addRegularSeries({ count: 2, intervalSec: 420 }, falseAlarm))).toBe(
    'First baby. Contractions began at 02:50. They are 7 minutes apart and last 62 seconds.',
  );
});

test('mentions six contractions in ten minutes', () => {
  expect(formatReport(addRegularSeries({ intervalSec: 110 }))).toContain('six in ten minutes');
});

test('mentions a contraction over two minutes, which the average hides', () => {
  const data = addRegularSeries({ lastStartAt: NOW - 8 * MINUTE_MS });
  expect(
    formatReport(addContraction(data, { startAt: NOW - 4 * MINUTE_MS, durationSec: 140 })),
  ).toContain('The last one lasted 2 minutes 20 seconds.');
});

test('writes whole sentences for every scenario in every language', () => {
  for (const scenario of Object.values(LABOUR_SCENARIOS)) {
    const data = scenario(NOW, createFakes());
    for (const language of LANGUAGES) {
      const report = formatReport(data, language);
      expect(report).toMatch(/\.$/);
      expect(report).not.toMatch(/help\.|{{|NaN|null|undefined|false/);
    }
  }
});
