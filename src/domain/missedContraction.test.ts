import * as fc from 'fast-check';
import { addContraction, createCommand, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import type { AppData } from './appData';
import { applyCommand } from './applyCommand';
import { validateEntry } from './editing';
import { suggestMissedContraction } from './missedContraction';
import { getContractionPattern } from './pattern';
import { MINUTE_MS, SECOND_MS } from './time';

function createLog(minutesAgo: number[]): AppData {
  return minutesAgo
    .map((minutes) => ({ startAt: NOW - minutes * MINUTE_MS, durationSec: 60 }))
    .reduce(addContraction, createOnboardedData());
}

function getSuggestion(data: AppData) {
  return suggestMissedContraction(getContractionPattern(data, NOW), NOW);
}

test.each([
  ['an empty log', [], 1],
  ['a doubled interval', [18, 14, 6, 2], 10],
  ['a long pause until now', [16, 12, 8], 1],
  ['a break in timing', [300, 6, 2], 4],
  ['no pause that is long enough', [3, 1.5], 8],
])('%s, with starts %j min ago, suggests a start %i min ago', (_name, minutesAgo, expectedMin) => {
  const expected = { startAt: NOW - expectedMin * MINUTE_MS, durationSec: 60 };
  expect(getSuggestion(createLog(minutesAgo))).toEqual(expected);
});

test('the suggestion is always a valid entry', () => {
  const logArbitrary = fc.uniqueArray(fc.integer({ min: 2, max: 90 }), { maxLength: 12 });
  fc.assert(
    fc.property(logArbitrary, fc.boolean(), (minutesAgo, isRunning) => {
      const log = createLog(minutesAgo.sort((a, b) => b - a));
      const data = isRunning
        ? applyCommand(log, createCommand('start', NOW - MINUTE_MS)).data
        : log;
      const { startAt, durationSec } = getSuggestion(data);
      const entry = {
        id: 'missed',
        startAt,
        endAt: startAt + durationSec * SECOND_MS,
        intensity: null,
      };
      expect(validateEntry(data, entry, NOW)).toBeNull();
    }),
  );
});
