import { AppRegistry } from 'react-native';
import { processCommandQueue } from '@/background/processCommandQueue';
import { createNativeBridge } from '@/services/nativeBridge';
import { registerCommandTask } from '@/services/registerCommandTask';
import { NOW } from '../constants';
import { createFakeNotifier } from '../fakeNotifier';
import { createProcessorInput } from './processorInputs';

const mockNativeModule = {
  readQueue: jest.fn(),
  commitSnapshot: jest.fn(),
  completeHeadlessTask: jest.fn(),
};
jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));
jest.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: jest.fn() } }));

const input = createProcessorInput();
const output = processCommandQueue(input);

afterEach(() => jest.restoreAllMocks());

describe('adapter', () => {
  test('parses the queue', async () => {
    mockNativeModule.readQueue.mockResolvedValue(JSON.stringify(input.commands));
    expect(await createNativeBridge().readQueue()).toEqual(input.commands);
  });

  test.each([
    ['a display as JSON', output.display, JSON.stringify(output.display)],
    ['no display as null', null, null],
  ])('commits %s', async (_, display, expectedJson) => {
    await createNativeBridge().commitSnapshot('snapshot', ['id'], display);
    expect(mockNativeModule.commitSnapshot).toHaveBeenLastCalledWith(
      'snapshot',
      ['id'],
      expectedJson,
    );
  });
});

describe('Headless JS task', () => {
  const createNotifier = () => createFakeNotifier({ getNow: () => NOW });

  async function runTask(notifier: ReturnType<typeof createNotifier>, inputJson: string) {
    registerCommandTask({ notifier });
    const [, getTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall ?? [];
    await getTask?.()({ requestId: 'request', inputJson });
    return mockNativeModule.completeHeadlessTask.mock.lastCall;
  }

  test('posts the alerts and returns the output through the module', async () => {
    const notifier = createNotifier();
    expect(await runTask(notifier, JSON.stringify(input))).toEqual([
      'request',
      JSON.stringify(output),
    ]);
    expect(notifier.getDelivered()).toMatchObject([{ id: 'alert.fiveOneOne' }]);
  });

  test('returns the output when posting fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const notifier = createNotifier();
    jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Scheduling failure'));
    expect(await runTask(notifier, JSON.stringify(input))).toEqual([
      'request',
      JSON.stringify(output),
    ]);
  });

  test('returns null at once when the snapshot is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const inputJson = JSON.stringify({ ...input, snapshot: '{' });
    expect(await runTask(createNotifier(), inputJson)).toEqual(['request', 'null']);
  });
});
