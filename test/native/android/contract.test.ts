import { readFileSync } from 'node:fs';
import type { LabourBridgeFunctions, SurfaceStatus } from '@/background/contract';
import { processCommandQueue } from '@/background/processCommandQueue';
import { PHASES, SOURCES } from '@/domain/model';
import { createProcessorInput } from '../../commands/processorInputs';
import { getCaptures, readKotlinSource } from './moduleSources';

const input = createProcessorInput();
const output = processCommandQueue(input);
const surfaceStatus: SurfaceStatus = {
  isLiveDisplayAllowed: true,
  watch: null,
  canScheduleExactAlarms: true,
};
const FUNCTIONS: Record<keyof LabourBridgeFunctions, null> = {
  readQueue: null,
  commitSnapshot: null,
  clearAll: null,
  getSurfaceStatus: null,
  openExactAlarmSettings: null,
  completeHeadlessTask: null,
};

/** The JSON types that each Kotlin accessor accepts. */
const ACCEPTED_TYPES: Record<string, string[]> = {
  getString: ['string'],
  getLong: ['number'],
  getJSONObject: ['object'],
  getNullableString: ['string', 'null'],
  getNullableLong: ['number', 'null'],
  optJSONObject: ['object', 'null'],
};

function getFunctionSource(name: string): string {
  const functions = readKotlinSource('ContractJson.kt').split(' fun ');
  return functions.find((source) => source.startsWith(`${name}(`)) ?? '';
}

function readTypeScriptSource(file: string): string {
  return readFileSync(require.resolve(`@/services/${file}`), 'utf8');
}

test.each([
  ['encodeCommands', input.commands[0]],
  ['encodeProcessorInput', input],
  ['encodeSurfaceStatus', surfaceStatus],
])('%s writes exactly the keys of the contract', (name, sample) => {
  const keys = getCaptures(getFunctionSource(name), /\.put\("(\w+)"/g);
  expect(keys.sort()).toEqual(Object.keys(sample ?? {}).sort());
});

describe.each([
  ['a stop', output],
  [
    'a running contraction',
    processCommandQueue({ ...input, commands: input.commands.slice(0, 1) }),
  ],
  ['no reply', processCommandQueue({ ...input, commands: [], replyCommandId: null })],
])('on the output for %s', (_, sampleOutput) => {
  test.each([
    ['decodeProcessorOutput', sampleOutput],
    ['decodeDisplayState', sampleOutput.display],
    ['decodeDisplayLabels', sampleOutput.display?.labels],
  ])('%s reads only existing keys, each with its type', (name, sample) => {
    const json = JSON.parse(JSON.stringify(sample));
    const reads = [...getFunctionSource(name).matchAll(/\.((?:get|opt)\w+)\("(\w+)"\)/g)];
    const invalidReads = reads.filter(([, accessor = '', key = '']) => {
      const type = json[key] === null ? 'null' : typeof json[key];
      return !ACCEPTED_TYPES[accessor]?.includes(type);
    });
    expect(reads).not.toHaveLength(0);
    expect(invalidReads.map(([read]) => read)).toEqual([]);
  });
});

test('the command types and sources have the values of the model', () => {
  const values = getCaptures(readKotlinSource('core/Contract.kt'), /[A-Z]+\("(\w+)"\)/g);
  expect(values).toEqual(['start', 'stop', ...SOURCES]);
});

test('the notification colours compare against phases of the model', () => {
  const phases = getCaptures(readKotlinSource('LiveNotificationBuilder.kt'), /phase == "(\w+)"/g);
  expect(phases.sort()).toEqual(PHASES.filter((phase) => phase !== 'early'));
});

test('the module defines exactly the functions of the contract', () => {
  const names = getCaptures(readKotlinSource('LabourBridgeModule.kt'), /Function\("(\w+)"\)/g);
  expect(names).toEqual(Object.keys(FUNCTIONS));
});

test('the adapter uses the module’s name and event', () => {
  const names = getCaptures(
    readKotlinSource('LabourBridgeModule.kt'),
    /(?:Name\(|EVENT = )"(\w+)"/g,
  );
  const adapterSource = readTypeScriptSource('nativeBridge.ts');
  expect(names.filter((name) => adapterSource.includes(`'${name}'`))).toHaveLength(2);
});

test('the service starts the registered task with the data that it reads', () => {
  const serviceSource = readKotlinSource('CommandTaskService.kt');
  const taskSource = readTypeScriptSource('registerCommandTask.ts');
  const [taskName] = getCaptures(serviceSource, /TASK_NAME = "(\w+)"/g);
  const keys = getCaptures(serviceSource, /putString\("(\w+)"/g);
  expect(taskSource).toContain(`TASK_NAME = '${taskName}'`);
  expect(taskSource).toContain(`{ ${keys.join(', ')} }: TaskData`);
});
