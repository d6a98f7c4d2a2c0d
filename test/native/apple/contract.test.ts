import { runInNewContext } from 'node:vm';
import { processCommandQueueJson } from '@/background/bundleEntry';
import type { ProcessorInput, ProcessorOutput, SurfaceStatus } from '@/background/contract';
import { encodeSnapshot } from '@/background/snapshot';
import type { AppData } from '@/domain/appData';
import { LANGUAGES, PHASES, SOURCES } from '@/domain/model';
import { MINUTE_MS } from '@/domain/time';
import { SCHEDULE_ID_PREFIX } from '@/presenters/notificationTypes';
import { addSeries, createCommand, createOnboardedData } from '../../../dev/scenarios/builders';
import { buildCommandProcessor } from '../../../scripts/buildCommandProcessor';
import { readSourceFile } from '../findSourceFiles';
import { getSwiftEnumCases, getSwiftProperties, getSwiftSchema } from './swiftSchema';

const NOW = Date.UTC(2026, 9, 1, 2);
const POD_DIRECTORY = 'modules/labour-bridge/ios';

/** A start, and a stop that raises the long contraction alert, then a running contraction. */
function createInput(data: AppData | null): ProcessorInput {
  const commands = [
    createCommand('start', NOW - 4 * MINUTE_MS, 'watch'),
    createCommand('stop', NOW - MINUTE_MS, 'watch'),
    createCommand('start', NOW, 'voice'),
  ];
  return {
    snapshot: data && encodeSnapshot({ data, uses24HourClock: true }),
    commands: commands.map((command) => ({ ...command, isProcessed: false })),
    now: NOW,
    replyCommandId: null,
    isQuery: true,
    deviceLanguageTag: 'en-GB',
  };
}

function getOutput(input: ProcessorInput): ProcessorOutput {
  return JSON.parse(processCommandQueueJson(JSON.stringify(input)));
}

function getSchemaError(swiftType: string, value: unknown): string | undefined {
  return getSwiftSchema(swiftType).validate(value, { convert: false }).error?.message;
}

describe('JSON that Swift decodes', () => {
  const fullOutput = getOutput(createInput(createOnboardedData()));
  const firstStartInput = createInput(createOnboardedData());
  firstStartInput.commands.length = 1;

  test('the sample output leaves no array empty and no display value null', () => {
    expect(fullOutput.alerts).not.toEqual([]);
    expect(fullOutput.schedule).not.toEqual([]);
    expect(Object.values(fullOutput.display ?? { display: null })).not.toContain(null);
  });

  test.each([
    ['an alert, a schedule and a running timer', fullOutput],
    ['the first contraction', getOutput({ ...firstStartInput, isQuery: false })],
    ['no labour', getOutput({ ...firstStartInput, commands: [] })],
    ['no snapshot', getOutput(createInput(null))],
  ])('ProcessorOutput decodes with %s', (_name, output) => {
    // Only Android reads languageTag: Siri chooses its own voice.
    const { languageTag, ...decodedOutput } = output;
    expect(getSchemaError('ProcessorOutput', decodedOutput)).toBeUndefined();
  });

  test('a renamed key fails the check', () => {
    const { staleAt, ...display } = { ...fullOutput.display };
    expect(getSchemaError('DisplayState', { ...display, stale: staleAt })).toMatch('staleAt');
  });

  test.each(LANGUAGES)('the %s display stays under half of the 4 KB activity limit', (language) => {
    const series = { count: 30, intervalSec: 240, durationSec: 65 };
    const data = addSeries(createOnboardedData({ language }), {
      ...series,
      lastStartAt: NOW - 8 * MINUTE_MS,
    });
    const { display } = getOutput(createInput(data));
    expect(Buffer.byteLength(JSON.stringify(display))).toBeLessThan(2048);
  });
});

describe('JSON that Swift encodes', () => {
  test('ProcessorInput and QueuedCommand have the keys that TypeScript reads', () => {
    expect(getSchemaError('ProcessorInput', createInput(null))).toBeUndefined();
  });

  test('SurfaceStatus has the keys that TypeScript reads', () => {
    const status: SurfaceStatus = {
      isLiveDisplayAllowed: true,
      watch: 'appNotInstalled',
      canScheduleExactAlarms: true,
    };
    expect(getSchemaError('SurfaceStatus', status)).toBeUndefined();
  });

  test.each(['ProcessorInput', 'QueuedCommand', 'SurfaceStatus'])('%s omits no key', (type) => {
    const omittable = getSwiftProperties(type).filter(
      (property) => property.type.endsWith('?') && !property.isNullEncoded,
    );
    expect(omittable).toEqual([]);
  });
});

describe('names that both languages declare', () => {
  test.each([
    ['Phase', PHASES],
    ['CommandSource', SOURCES],
  ])('%s has the cases of the domain model', (name, expectedCases) => {
    expect(getSwiftEnumCases(name)).toEqual(expectedCases);
  });

  test('the schedule prefix is the same', () => {
    expect(readSourceFile(`${POD_DIRECTORY}/Core/Phone/NotificationScheduler.swift`)).toContain(
      `scheduleIdPrefix = "${SCHEDULE_ID_PREFIX}"`,
    );
  });

  test('the bundle defines the function that Swift calls', () => {
    const source = readSourceFile(`${POD_DIRECTORY}/Platform/JavaScriptCoreProcessor.swift`);
    const globalName = /objectForKeyedSubscript\("(\w+)"/.exec(source)?.[1];
    const functionName = /invokeMethod\("(\w+)"/.exec(source)?.[1];
    const script = `${buildCommandProcessor()};typeof ${globalName}.${functionName}`;
    expect(runInNewContext(script)).toBe('function');
  });

  test('the module defines each function of the contract that is not Android only', () => {
    const contract = readSourceFile('src/background/contract.ts');
    const expectedNames = contract.matchAll(/(?<!Android only.*\n)^ {2}(\w+)\(/gm);
    const source = readSourceFile(`${POD_DIRECTORY}/Platform/LabourBridgeModule.swift`);
    const names = [...source.matchAll(/AsyncFunction\("(\w+)"/g)].map(([, name]) => name);
    expect(names).toEqual([...expectedNames].map(([, name]) => name));
  });
});
