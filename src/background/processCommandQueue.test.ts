import { cancelLabour } from '@/domain/labourEnd';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { addContraction, createOnboardedData } from '../../dev/scenarios/builders';
import { createProcessorInput } from '../../test/commands/processorInputs';
import { NOW } from '../../test/constants';
import { processCommandQueue } from './processCommandQueue';
import { decodeSnapshot, encodeSnapshot } from './snapshot';

const input = createProcessorInput();
const startAt = NOW - 65 * SECOND_MS;

test('between contractions the display has the interval, the phase and the alert', () => {
  expect(processCommandQueue(input).display).toMatchObject({
    phase: 'active',
    runningStartAt: null,
    lastStartAt: startAt,
    lastIntervalText: '4:00',
    lastIntervalSpokenText: '4 minutes apart',
    lastStartText: 'Last began 02:58',
    alertText: 'Pattern reached — contact your care provider',
    staleAt: startAt + 30 * MINUTE_MS,
  });
});

test('a running display turns stale at the 10 min limit', () => {
  const { display } = processCommandQueue({ ...input, commands: input.commands.slice(0, 1) });
  expect(display).toMatchObject({ runningStartAt: startAt, staleAt: startAt + 10 * MINUTE_MS });
});

test('a contraction past the 10 min limit is not displayed as running', () => {
  const commands = input.commands.slice(0, 1);
  const { display } = processCommandQueue({ ...input, commands, now: NOW + 10 * MINUTE_MS });
  expect(display?.runningStartAt).toBeNull();
});

test('the display follows the snapshot’s clock format', () => {
  const { display } = processCommandQueue(createProcessorInput({}, false));
  expect(display?.lastStartText).toMatch(/^Last began 2:58\sam$/);
});

test('there is no reply without a reply command or a query', () => {
  expect(processCommandQueue({ ...input, replyCommandId: null }).spokenReply).toBeNull();
});

test('without a snapshot the reply is in the device’s language', () => {
  const output = processCommandQueue({ ...input, snapshot: null, deviceLanguageTag: 'pt_PT' });
  expect(output).toMatchObject({ languageTag: 'pt-BR', display: null, alerts: [], schedule: [] });
});

test('a snapshot of another version is refused', () => {
  expect(() => processCommandQueue({ ...input, snapshot: '{"version":2}' })).toThrow(
    'Unsupported snapshot version 2; expected 1',
  );
});

test('the snapshot omits the bag and the contractions of ended labours', () => {
  const spec = { startAt: NOW - 10 * MINUTE_MS, durationSec: 50 };
  const data = cancelLabour(addContraction(createOnboardedData(), spec), NOW);
  const snapshot = encodeSnapshot({ data, uses24HourClock: true });
  expect(snapshot).not.toContain('bagItems');
  expect(decodeSnapshot(snapshot).data).toMatchObject({ labours: data.labours, contractions: [] });
});
