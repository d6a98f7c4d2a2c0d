import * as fc from 'fast-check';
import type { AppData } from '@/domain/appData';
import { applyCommand } from '@/domain/applyCommand';
import { SOURCES, type Command } from '@/domain/model';
import { applyQueuedCommands } from '@/domain/queuedCommands';
import { SECOND_MS } from '@/domain/time';
import { closeOverdueContraction } from '@/domain/timing';
import { createCommand, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { createPhone, getDeliveredAlertIds, launchApp } from './appProcess';

const RUN_OPTIONS = { numRuns: 500 };
const EMPTY_DATA = createOnboardedData();

const specArbitrary = fc.record({
  gapSec: fc.integer({ min: 1, max: 900 }),
  durationSec: fc.integer({ min: 1, max: 200 }),
  source: fc.constantFrom(...SOURCES),
});

/** The start and stop of consecutive contractions, some of them too short or over two minutes. */
const pairsArbitrary = fc
  .array(specArbitrary, { minLength: 1, maxLength: 12, size: 'max' })
  .map((specs) => {
    let endAt = NOW;
    return specs.map(({ gapSec, durationSec, source }) => {
      const startAt = endAt + gapSec * SECOND_MS;
      endAt = startAt + durationSec * SECOND_MS;
      return [createCommand('start', startAt, source), createCommand('stop', endAt, source)];
    });
  });

/** Any presses at all, on a 20 s grid so that ties and limits are hit. */
const arbitraryCommands = fc.uniqueArray(
  fc
    .tuple(fc.constantFrom('start', 'stop'), fc.nat(90), fc.constantFrom(...SOURCES))
    .map(([type, step, source]) => createCommand(type, NOW + step * 20 * SECOND_MS, source)),
  { selector: ({ id }) => id, maxLength: 25, size: 'max' },
);

function applyInOrder(commands: Command[]): AppData {
  return commands.reduce((data, command) => applyCommand(data, command, true).data, EMPTY_DATA);
}

function drainBatch(data: AppData, batch: Command[], now: number): AppData {
  const commands = batch.map((command) => ({ ...command, isProcessed: false }));
  return closeOverdueContraction(applyQueuedCommands(data, commands).data, now);
}

/** The labour's id comes from whichever start arrives first, so it is left out. */
function getEntries({ contractions }: AppData) {
  return contractions.map((contraction) => ({ ...contraction, labourId: undefined }));
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('any duplication and batching gives the same contractions', () => {
  const deliveryArbitrary = fc.record({ repeatedIndex: fc.nat(), endsBatch: fc.boolean() });
  const deliveriesArbitrary = fc.infiniteStream(deliveryArbitrary);
  fc.assert(
    fc.property(arbitraryCommands, deliveriesArbitrary, (unsortedCommands, deliveries) => {
      const commands = unsortedCommands.toSorted((a, b) => a.issuedAt - b.issuedAt);
      const now = NOW + 3600 * SECOND_MS;
      let data = EMPTY_DATA;
      let batch: Command[] = [];
      commands.forEach((command, index) => {
        const { repeatedIndex, endsBatch } = deliveries.next().value;
        batch.push(command, commands[repeatedIndex % (index + 1)] ?? command);
        if (!endsBatch) return;
        data = drainBatch(data, batch, now);
        batch = [];
      });
      const expected = closeOverdueContraction(applyInOrder(commands), now);
      expect(getEntries(drainBatch(data, batch, now))).toEqual(getEntries(expected));
    }),
    RUN_OPTIONS,
  );
});

test('late delivery of non-overlapping contractions gives the same contractions', () => {
  const shuffledPairsArbitrary = pairsArbitrary.chain((pairs) =>
    fc.tuple(fc.constant(pairs), fc.shuffledSubarray(pairs, { minLength: pairs.length })),
  );
  fc.assert(
    fc.property(shuffledPairsArbitrary, ([pairs, shuffledPairs]) => {
      const now = Math.max(...pairs.flat().map(({ issuedAt }) => issuedAt));
      const data = shuffledPairs
        .flat()
        .reduce((nextData, command) => drainBatch(nextData, [command], now), EMPTY_DATA);
      expect(getEntries(data)).toEqual(getEntries(applyInOrder(pairs.flat())));
    }),
    RUN_OPTIONS,
  );
});

test('entries never overlap and at most one runs, whatever arrives in whatever order', () => {
  fc.assert(
    fc.property(arbitraryCommands, (commands) => {
      let data = EMPTY_DATA;
      for (const command of commands) {
        data = drainBatch(data, [command], command.issuedAt);
        const { contractions } = data;
        const overlapping = contractions.filter(
          ({ endAt }, index) =>
            (endAt ?? Infinity) > (contractions[index + 1]?.startAt ?? Infinity),
        );
        expect(overlapping).toEqual([]);
        expect(contractions.filter(({ endAt }) => endAt === null).length).toBeLessThanOrEqual(1);
      }
    }),
    { numRuns: 3000 },
  );
});

describe('crashes', () => {
  const stepArbitrary = fc.record({
    isKilledBeforeProcessing: fc.boolean(),
    launch: fc.option(
      fc.record({
        writeCount: fc.constantFrom(0, 1, 2, Infinity),
        commit: fc.constantFrom('notStarted', 'snapshotOnly', 'complete'),
      }),
      { freq: 2 },
    ),
  });
  type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

  async function deliverWithCrashes(commands: Command[], getStep: () => Step) {
    jest.spyOn(console, 'warn').mockImplementation();
    const fakes = await createPhone();
    const { nativeBridge, storage } = fakes;
    const { commitSnapshot } = nativeBridge;
    for (const command of commands) {
      const { isKilledBeforeProcessing, launch } = getStep();
      jest.setSystemTime(command.issuedAt);
      await nativeBridge[isKilledBeforeProcessing ? 'queueCommand' : 'sendCommand'](command);
      if (!launch) continue;
      storage.faults.remainingWriteCount = launch.writeCount;
      nativeBridge.commitSnapshot = async (snapshot, commandIds, display) => {
        if (launch.commit === 'notStarted') return;
        await commitSnapshot(snapshot, launch.commit === 'complete' ? commandIds : [], display);
      };
      (await launchApp(fakes)).kill();
    }
    storage.faults.remainingWriteCount = Infinity;
    nativeBridge.commitSnapshot = commitSnapshot;
    (await launchApp(fakes)).kill();
    return fakes;
  }

  const commandsArbitrary = pairsArbitrary.map((pairs) => pairs.flat());
  const stepsArbitrary = fc.infiniteStream(stepArbitrary);

  test('a crash after any step gives the same contractions and an empty queue', async () => {
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, stepsArbitrary, async (commands, steps) => {
        const fakes = await deliverWithCrashes(commands, () => steps.next().value);
        const expected = getEntries(applyInOrder(commands));
        expect(getEntries(await readStoredData(fakes.storage))).toEqual(expected);
        expect(await fakes.nativeBridge.readQueue()).toEqual([]);
      }),
      { numRuns: 60 },
    );
  });

  test('no crash of the app repeats or loses the alert of a processed command', async () => {
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, stepsArbitrary, async (commands, steps) => {
        const uninterruptedStep = { isKilledBeforeProcessing: false, launch: null };
        const expected = getDeliveredAlertIds(
          await deliverWithCrashes(commands, () => uninterruptedStep),
        );
        const fakes = await deliverWithCrashes(commands, () => ({
          ...steps.next().value,
          isKilledBeforeProcessing: false,
        }));
        expect(getDeliveredAlertIds(fakes)).toEqual(expected);
      }),
      { numRuns: 30 },
    );
  });
});
