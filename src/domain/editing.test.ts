import * as fc from 'fast-check';
import {
  addContraction,
  addSeries,
  createCommand,
  createOnboardedData,
} from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import type { AppData } from './appData';
import { applyCommand } from './applyCommand';
import {
  backdateRunningContraction,
  deleteContraction,
  restoreContraction,
  saveEntry,
  validateEntry,
} from './editing';
import { cancelLabour } from './labourEnd';
import type { Contraction } from './model';
import { MINUTE_MS, SECOND_MS } from './time';

const FIRST_START_AT = NOW - 20 * MINUTE_MS;
/** Three contractions of 60 s that start 20, 16 and 12 min before `NOW`. */
const DATA = addSeries(createOnboardedData(), {
  count: 3,
  intervalSec: 240,
  durationSec: 60,
  lastStartAt: NOW - 12 * MINUTE_MS,
});

function createEntry(startAt: number, durationMs: number, id = 'missed') {
  return { id, startAt, endAt: startAt + durationMs, intensity: null };
}

function getContraction(data: AppData, index: number): Contraction {
  const contraction = data.contractions.at(index);
  if (!contraction) throw new Error(`data.contractions has no index ${index}`);
  return contraction;
}

function getIntervals(data: AppData) {
  return data.contractions.map(({ intervalSec }) => intervalSec);
}

function startContraction(data: AppData, startAt: number): AppData {
  return applyCommand(data, createCommand('start', startAt)).data;
}

describe('validateEntry', () => {
  test.each([
    [5 * SECOND_MS - 1, { type: 'tooShort' }],
    [5 * SECOND_MS, null],
    [10 * MINUTE_MS, null],
    [10 * MINUTE_MS + 1, { type: 'tooLong' }],
  ])('a duration of %i ms gives %j', (durationMs, expectedError) => {
    const entry = createEntry(NOW - 11 * MINUTE_MS, durationMs);
    expect(validateEntry(DATA, entry, NOW)).toEqual(expectedError);
  });

  test('refuses an end after now', () => {
    const entry = createEntry(NOW - MINUTE_MS, MINUTE_MS + 1);
    expect(validateEntry(DATA, entry, NOW)).toEqual({ type: 'future' });
  });

  test('names the contraction that an entry overlaps', () => {
    const entry = createEntry(FIRST_START_AT + 59 * SECOND_MS, MINUTE_MS);
    expect(validateEntry(DATA, entry, NOW)).toEqual({
      type: 'overlap',
      otherStartAt: FIRST_START_AT,
    });
  });

  test('counts a running contraction as lasting until now', () => {
    const data = startContraction(DATA, NOW - MINUTE_MS);
    const entry = createEntry(NOW - 20 * SECOND_MS, 10 * SECOND_MS);
    expect(validateEntry(data, entry, NOW)).toMatchObject({ type: 'overlap' });
  });
});

describe('saveEntry', () => {
  test('inserts a missed contraction in order and recomputes the intervals', () => {
    const entry = createEntry(FIRST_START_AT + 90 * SECOND_MS, MINUTE_MS);
    expect(getIntervals(saveEntry(DATA, entry, NOW))).toEqual([null, 90, 150, 240]);
  });

  test('creates a labour when none is active', () => {
    const data = saveEntry(createOnboardedData(), createEntry(FIRST_START_AT, MINUTE_MS), NOW);
    expect(data.labours).toMatchObject([{ status: 'active', startedAt: FIRST_START_AT }]);
  });

  test.each([
    [10 * MINUTE_MS, true],
    [MINUTE_MS, false],
  ])('a flagged contraction saved with %i ms has the flag %s', (durationMs, expectedFlag) => {
    const data = addContraction(createOnboardedData(), {
      startAt: FIRST_START_AT,
      durationSec: 700,
    });
    const entry = createEntry(FIRST_START_AT - SECOND_MS, durationMs, getContraction(data, 0).id);
    expect(getContraction(saveEntry(data, entry, NOW), 0).isDurationUnreliable).toBe(expectedFlag);
  });

  test('no sequence of entries makes two contractions overlap', () => {
    const entryArbitrary = fc.tuple(
      fc.integer({ min: NOW - 30 * MINUTE_MS, max: NOW }),
      fc.integer({ min: 0, max: 3 * MINUTE_MS }),
      fc.constantFrom('a', 'b', 'c', getContraction(DATA, 1).id),
    );
    fc.assert(
      fc.property(fc.array(entryArbitrary), (entries) => {
        const { contractions } = entries.reduce(
          (data, entry) => saveEntry(data, createEntry(...entry), NOW),
          DATA,
        );
        const instants = contractions.flatMap(({ startAt, endAt }) => [startAt, endAt ?? NOW]);
        expect(instants).toEqual([...instants].sort((a, b) => a - b));
      }),
    );
  });
});

describe('deleteContraction and restoreContraction', () => {
  const middle = getContraction(DATA, 1);
  const deletedData = deleteContraction(DATA, middle.id);

  test('a deletion recomputes the next interval', () => {
    expect(getIntervals(deletedData)).toEqual([null, 480]);
  });

  test('restoring twice gives one contraction', () => {
    const restoredData = restoreContraction(deletedData, middle, NOW);
    expect(restoreContraction(restoredData, middle, NOW).contractions).toEqual(DATA.contractions);
  });

  test('the only contraction removes its labour and recreates it', () => {
    const data = addContraction(createOnboardedData(), {
      startAt: FIRST_START_AT,
      durationSec: 60,
    });
    const contraction = getContraction(data, 0);
    const emptyData = deleteContraction(data, contraction.id);
    expect(emptyData.labours).toEqual([]);
    expect(restoreContraction(emptyData, contraction, NOW).labours).toMatchObject([
      { id: contraction.labourId, status: 'active' },
    ]);
  });

  test('nothing is restored after the labour has ended', () => {
    const endedData = cancelLabour(deletedData, NOW);
    expect(restoreContraction(endedData, middle, NOW)).toBe(endedData);
  });

  test('a running contraction is not restored after another has started', () => {
    const runningData = startContraction(DATA, NOW - MINUTE_MS);
    const running = getContraction(runningData, -1);
    const data = startContraction(deleteContraction(runningData, running.id), NOW + SECOND_MS);
    expect(restoreContraction(data, running, NOW)).toBe(data);
  });
});

describe('backdateRunningContraction', () => {
  const previousEndAt = NOW - 11 * MINUTE_MS;

  test.each([
    ['moves the start 10 s earlier', NOW, NOW - 10 * SECOND_MS],
    ['stops at the previous end', previousEndAt + 4 * SECOND_MS, previousEndAt],
  ])('%s', (_name, startAt, expectedStartAt) => {
    const data = backdateRunningContraction(startContraction(DATA, startAt));
    expect(getContraction(data, -1).startAt).toBe(expectedStartAt);
  });
});
