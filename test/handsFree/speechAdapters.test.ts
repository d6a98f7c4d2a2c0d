import { getAvailableVoicesAsync, speak, type Voice } from 'expo-speech';
import { createSpeechRecognizer } from '@/services/speechRecognizer';
import { systemSpeechSynthesizer } from '@/services/speechSynthesizer';

type Listener = (event: unknown) => void;
const mockListeners = new Set<{ name: string; listener: Listener }>();
const mockPlatform = { OS: 'ios', Version: 0 };
const mockModelLocales = new Set<string>();
const mockNative = {
  start: jest.fn(),
  abort: jest.fn(),
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: jest.fn(),
  getMicrophonePermissionsAsync: jest.fn(),
  addListener(name: string, listener: Listener) {
    const entry = { name, listener };
    mockListeners.add(entry);
    return { remove: () => mockListeners.delete(entry) };
  },
};

jest.mock('react-native', () => ({
  get Platform() {
    return mockPlatform;
  },
}));
jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockNative;
  },
}));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ hasModel: (locale: string) => mockModelLocales.has(locale) }),
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(async () => []),
}));

const LOCALES = ['de-DE', 'en-GB', 'en-US'];

async function emitEvent(name: string, event: unknown = null) {
  [...mockListeners]
    .filter((entry) => entry.name === name)
    .forEach(({ listener }) => listener(event));
  await jest.advanceTimersByTimeAsync(0);
}

async function openSession(recognizer = createSpeechRecognizer(), locale = 'en-US') {
  const handlers = { onStart: jest.fn(), onTranscript: jest.fn(), onEnd: jest.fn() };
  const stop = recognizer.listen({ locale, hints: [], ...handlers });
  await jest.advanceTimersByTimeAsync(0);
  return { ...handlers, stop, recognizer };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockListeners.clear();
  Object.assign(mockPlatform, { OS: 'ios', Version: 18 });
  mockModelLocales.add('en-US');
  mockNative.getSupportedLocales.mockResolvedValue({ locales: LOCALES, installedLocales: LOCALES });
  mockNative.getMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
});

describe('on-device recognition', () => {
  it('is required in every session', async () => {
    await openSession();
    expect(mockNative.start.mock.calls).toMatchObject([
      [{ lang: 'en-US', requiresOnDeviceRecognition: true }],
    ]);
  });

  it('uses the variant of the language that has an iOS model', async () => {
    expect(await createSpeechRecognizer().getAvailability(['en-GB'])).toEqual({
      status: 'ready',
      locale: 'en-US',
    });
  });

  it('refuses an iOS locale that only Apple’s servers recognise', async () => {
    const { recognizer, onEnd } = await openSession(undefined, 'de-DE');
    expect(await recognizer.getAvailability(['de-DE'])).toMatchObject({ status: 'modelMissing' });
    expect(onEnd).toHaveBeenCalledWith('failed');
    expect(mockNative.start).not.toHaveBeenCalled();
  });

  it('refuses Android 12, where the library would use the network recogniser', async () => {
    Object.assign(mockPlatform, { OS: 'android', Version: 32 });
    const { recognizer } = await openSession();
    expect(await recognizer.getAvailability(['en-US'])).toEqual({ status: 'unsupported' });
    expect(mockNative.start).not.toHaveBeenCalled();
  });

  it('names the locale to download on Android', async () => {
    Object.assign(mockPlatform, { OS: 'android', Version: 33 });
    mockNative.getSupportedLocales.mockResolvedValue({
      locales: LOCALES,
      installedLocales: ['de-DE'],
    });
    expect(await createSpeechRecognizer().getAvailability(['en-IE', 'en-US'])).toEqual({
      status: 'modelMissing',
      locale: 'en-US',
    });
  });
});

it.each([
  [true, 'permissionNeeded'],
  [false, 'denied'],
])('maps canAskAgain %s to %s', async (canAskAgain, status) => {
  mockNative.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  expect(await createSpeechRecognizer().getAvailability(['en-US'])).toEqual({ status });
});

describe('a session', () => {
  it.each([
    ['no-speech', 'finished'],
    ['interrupted', 'interrupted'],
    ['busy', 'failed'],
  ])('ends once after the error %s, as %s', async (error, reason) => {
    const { onEnd } = await openSession();
    await emitEvent('error', { error });
    await emitEvent('end');
    expect(onEnd.mock.calls).toEqual([[reason]]);
  });

  it('receives no event of the session before it', async () => {
    const first = await openSession();
    first.stop();
    const second = await openSession(first.recognizer);
    await emitEvent('result', { results: [{ transcript: 'start contraction' }], isFinal: true });
    await emitEvent('error', { error: 'aborted' });
    await emitEvent('end');
    expect(mockNative.start).toHaveBeenCalledTimes(2);
    for (const handler of [first.onTranscript, first.onEnd, second.onTranscript, second.onEnd]) {
      expect(handler).not.toHaveBeenCalled();
    }
  });

  it('starts although the one before emitted no end event', async () => {
    const { recognizer } = await openSession();
    await emitEvent('error', { error: 'not-allowed' });
    await openSession(recognizer);
    await jest.runAllTimersAsync();
    expect(mockNative.start).toHaveBeenCalledTimes(2);
  });

  it('is aborted when native code starts it after it was stopped', async () => {
    const { stop } = await openSession();
    stop();
    await emitEvent('end');
    mockNative.abort.mockClear();
    await emitEvent('start');
    expect(mockNative.abort).toHaveBeenCalledTimes(1);
  });
});

it('ends an utterance by timeout when the speech engine never answers', async () => {
  const onResolved = jest.fn();
  void systemSpeechSynthesizer.speak('Timing.', 'en-GB').then(onResolved);
  await jest.runAllTimersAsync();
  expect(onResolved).toHaveBeenCalled();
});

test.each([
  [['en-gb-x-gba-network', 'en-gb-x-gba-local'], ['en-gb-x-gba-local']],
  [['en-gb-x-gba-network'], []],
])('on Android, the voices %j make a reply use %j', async (identifiers, expectedVoices) => {
  mockPlatform.OS = 'android';
  const voices = identifiers.map((identifier) => ({ identifier, language: 'en-GB' }) as Voice);
  jest.mocked(getAvailableVoicesAsync).mockResolvedValueOnce(voices);
  jest.mocked(speak).mockClear();
  void systemSpeechSynthesizer.speak('Timing.', 'en-GB');
  await jest.runAllTimersAsync();
  expect(jest.mocked(speak).mock.calls.map(([, options]) => options?.voice)).toEqual(
    expectedVoices,
  );
});
