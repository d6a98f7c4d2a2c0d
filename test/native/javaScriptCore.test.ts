import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';
import type { ProcessorInput } from '@/background/contract';
import { processCommandQueue } from '@/background/processCommandQueue';
import { LANGUAGES } from '@/domain/model';
import { buildCommandProcessor } from '../../scripts/buildCommandProcessor';
import { createProcessorInput } from '../commands/processorInputs';

// CI must have `jsc` (Debian: libjavascriptcoregtk-4.0-bin); elsewhere these tests need it on PATH.
const canRun = Boolean(process.env.CI) || which.sync('jsc', { nothrow: true }) !== null;

const input = createProcessorInput();
const INPUTS: [string, ProcessorInput][] = [
  ...LANGUAGES.flatMap((language): [string, ProcessorInput][] => {
    const stopInput = createProcessorInput({ language });
    return [
      [`a stop with an alert in ${language}`, stopInput],
      [`a query in ${language}`, { ...stopInput, replyCommandId: null, isQuery: true }],
    ];
  }),
  ['a running contraction', { ...input, commands: input.commands.slice(0, 1) }],
  ['a due date and a 12-hour clock', createProcessorInput({ dueDate: '2027-03-01' }, false)],
  ['no snapshot', { ...input, snapshot: null, deviceLanguageTag: 'fr-CA' }],
];

(canRun ? describe : describe.skip)('the bundle under JavaScriptCore', () => {
  let directory: string;

  beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'albora-jsc-'));
    writeFileSync(path.join(directory, 'processor.js'), buildCommandProcessor());
    writeFileSync(
      path.join(directory, 'main.js'),
      'print(AlboraProcessor.processCommandQueueJson(readFile("input.json")));',
    );
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  test.each(INPUTS)('gives the same output as Node for %s', (_, processorInput) => {
    writeFileSync(path.join(directory, 'input.json'), JSON.stringify(processorInput));
    const outputJson = execFileSync('jsc', ['processor.js', 'main.js'], {
      cwd: directory,
      env: process.env,
      encoding: 'utf8',
    });
    expect(JSON.parse(outputJson)).toStrictEqual(processCommandQueue(processorInput));
  });
});
