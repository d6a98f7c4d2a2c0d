import * as fc from 'fast-check';
import { addContraction, createCommand, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import { expectConsistentLog } from '../../test/expectConsistentLog';
import type { AppData } from './appData';
import { applyCommand } from './applyCommand';
import { deleteContraction, restoreContraction } from './editing';
import { SOURCES, type Command } from './model';
import { summarizeLabour } from './summary';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

function applyCommands(commands: Command[], data: AppData = createOnboardedData()): AppData {
  return commands.reduce((next, command) => applyCommand(next, command).data, data);
}

const start = createCommand('start', NOW);
const runningData = applyCommands([start]);

test('a Start creates a labour whose id is the command id', () => {
  expect(runningData.labours).toMatchObject([{ id: start.id, status: 'active', startedAt: NOW }]);
});

test('a second Start is ignored', () => {
  const { data, outcome } = applyCommand(runningData, createCommand('start', NOW + 20 * SECOND_MS));
  expect(outcome.type).toBe('alreadyRunning');
  expect(data.contractions).toEqual(runningData.contractions);
});

test('a Stop under 5 s discards the contraction and its empty labour', () => {
  const { data, outcome } = applyCommand(runningData, createCommand('stop', NOW + 4999));
  expect(outcome.type).toBe('discarded');
  expect(data).toMatchObject({ contractions: [], labours: [] });
});

test('a Stop at 5 s is kept', () => {
  expect(
    applyCommands([createCommand('stop', NOW + 5000)], runningData).contractions,
  ).toMatchObject([{ durationSec: 5 }]);
});

test('a Start after 10 min closes and flags the forgotten contraction', () => {
  const data = applyCommands([createCommand('start', NOW + HOUR_MS)], runningData);
  expect(data.contractions).toMatchObject([
    { endAt: NOW + 10 * MINUTE_MS, isDurationUnreliable: true },
    { endAt: null, intervalSec: 3600 },
  ]);
});

test('a phone Stop after the clock was set back keeps a flagged zero duration', () => {
  const data = applyCommands([createCommand('stop', NOW - HOUR_MS)], runningData);
  expect(data.contractions).toMatchObject([
    { endAt: NOW, durationSec: 0, isDurationUnreliable: true },
  ]);
});

test('a phone Start runs after the clock was set back', () => {
  const loggedData = addContraction(createOnboardedData(), { startAt: NOW, durationSec: 60 });
  const data = applyCommands([createCommand('start', NOW - HOUR_MS)], loggedData);
  expect(summarizeLabour(data, NOW - HOUR_MS).running?.startAt).toBe(NOW - HOUR_MS);
});

test('fault 5: simultaneous starts, a repeated stop, a deletion and two undos leave one entry', () => {
  const stopAt = NOW + MINUTE_MS;
  const data = applyCommands([
    start,
    createCommand('start', NOW, 'voice'),
    createCommand('stop', stopAt),
    createCommand('stop', stopAt, 'voice'),
  ]);
  const undo = (next: AppData) => restoreContraction(next, data.contractions[0]!, stopAt);
  expect(undo(undo(deleteContraction(data, start.id))).contractions).toMatchObject([
    { id: start.id, durationSec: 60 },
  ]);
});

const commandsArbitrary = fc
  .array(
    fc.record({
      type: fc.constantFrom('start', 'stop'),
      source: fc.constantFrom(...SOURCES),
      offsetSec: fc.nat(1500),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((specs) =>
    specs.map(({ type, source, offsetSec }) =>
      createCommand(type, NOW + offsetSec * SECOND_MS, source),
    ),
  );

test('any commands in any order leave a sorted log without overlaps', () => {
  fc.assert(
    fc.property(commandsArbitrary, (commands) => expectConsistentLog(applyCommands(commands))),
    { numRuns: 1000 },
  );
});

test('replaying any commands changes nothing', () => {
  fc.assert(
    fc.property(commandsArbitrary, (commands) => {
      const data = applyCommands(commands);
      expect(applyCommands(commands, data)).toBe(data);
    }),
  );
});
