import { parseLog } from './parseLog';
import { replayLog } from './replayLog';

function replay(log: object) {
  return replayLog(parseLog(JSON.stringify(log)));
}

function createContractions(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    startOffsetSec: index * 240,
    durationSec: 60,
    intensity: null,
  }));
}

test('a row gives its times in seconds from the first start', () => {
  expect(replay({ firstBaby: null, contractions: createContractions(6) }).at(-1)).toEqual({
    stopOffsetSec: 1260,
    phase: 'active',
    etaEarliestSec: 1260 + 180 * 60,
    etaLatestSec: 1260 + 420 * 60,
    confidence: 65,
    leaveBySec: 1260 - 55 * 60,
    alertTypes: ['departureDue'],
  });
});

test('a null duration means 45 s', () => {
  expect(replay({ contractions: [{ startOffsetSec: 0, durationSec: null }] })).toMatchObject([
    { stopOffsetSec: 45 },
  ]);
});

test('past births scale the estimate', () => {
  const rows = replay({
    firstBaby: false,
    pastBirthHours: [7],
    contractions: createContractions(6),
  });
  expect(rows.at(-1)?.etaEarliestSec).toBe(1260 + 5184);
});

test.each([
  [{}, '"contractions" is required'],
  [
    { contractions: [{ startOffsetSec: 'soon' }] },
    '"contractions[0].startOffsetSec" must be a number',
  ],
  [{ contractions: [{ startOffsetSec: 0, intensity: 11 }] }, '"contractions[0].intensity"'],
  [{ contractions: [], pastBirthHours: [-1] }, '"pastBirthHours[0]"'],
])('%j is refused with the field name', (log, expectedMessage) => {
  expect(() => replay(log)).toThrow(expectedMessage);
});
