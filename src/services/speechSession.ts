import {
  ExpoSpeechRecognitionModule as nativeRecognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { logError } from './logError';
import type { Unsubscribe } from './types';

export interface Transcript {
  /** The current segment. On iOS it can include everything heard since the session began. */
  text: string;
  isFinal: boolean;
}

/** `finished` covers silence and the recogniser's own time limit. */
export type SessionEndReason = 'finished' | 'interrupted' | 'failed';

export interface SessionOptions {
  locale: string;
  /** Phrases to bias recognition towards. */
  hints: string[];
  onStart(): void;
  onTranscript(transcript: Transcript): void;
  onEnd(reason: SessionEndReason): void;
}

/** Some native failures emit `error` and no `end`. */
const END_EVENT_TIMEOUT_MS = 1000;

const NATIVE_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  // The library's default session lowers the volume of replies and stops the user's music.
  iosCategory: {
    category: 'playAndRecord',
    mode: 'default',
    categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
  },
};

/**
 * Native events name no session, so each session waits for the `end` event of the one before.
 * A session whose locale fails `isConfinedToDevice` ends without opening the microphone.
 */
export function createSessionQueue(isConfinedToDevice: (locale: string) => boolean) {
  let previousSession = Promise.resolve();
  let latestSignal: AbortSignal | undefined;
  // iOS starts asynchronously, so an abort can precede the start that it should cancel.
  nativeRecognizer.addListener('start', () => {
    if (latestSignal?.aborted) nativeRecognizer.abort();
  });
  return (options: SessionOptions): Unsubscribe => {
    const controller = new AbortController();
    latestSignal = controller.signal;
    previousSession = previousSession
      .then(() => {
        if (controller.signal.aborted) return;
        if (!isConfinedToDevice(options.locale)) return options.onEnd('failed');
        return runSession(options, controller.signal);
      })
      .catch((error) => {
        logError(`Speech recognition in ${options.locale}`, error);
        options.onEnd('failed');
      });
    return () => controller.abort();
  };
}

async function runSession(options: SessionOptions, signal: AbortSignal): Promise<void> {
  const subscriptions: { remove(): void }[] = [];
  let isOpen = true;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  await new Promise<void>((resolve) => {
    function close(reason?: SessionEndReason) {
      if (!isOpen) return;
      isOpen = false;
      endTimer = setTimeout(resolve, END_EVENT_TIMEOUT_MS);
      if (reason) options.onEnd(reason);
      else nativeRecognizer.abort();
    }

    signal.addEventListener('abort', () => close());
    subscriptions.push(
      nativeRecognizer.addListener('start', () => isOpen && options.onStart()),
      nativeRecognizer.addListener('result', ({ results: [result], isFinal }) => {
        if (isOpen && result) options.onTranscript({ text: result.transcript, isFinal });
      }),
      nativeRecognizer.addListener('error', ({ error }) => close(getEndReason(error))),
      nativeRecognizer.addListener('end', () => {
        close('finished');
        resolve();
      }),
    );
    const { locale, hints } = options;
    nativeRecognizer.start({ ...NATIVE_OPTIONS, lang: locale, contextualStrings: hints });
  }).finally(() => {
    isOpen = false;
    clearTimeout(endTimer);
    subscriptions.forEach((subscription) => subscription.remove());
  });
}

function getEndReason(code: ExpoSpeechRecognitionErrorCode): SessionEndReason {
  if (code === 'no-speech' || code === 'speech-timeout' || code === 'aborted') return 'finished';
  // Android has no interruption event: a call shows only as a microphone that cannot be opened.
  const interruptionCode = Platform.OS === 'android' ? 'audio-capture' : 'interrupted';
  return code === interruptionCode ? 'interrupted' : 'failed';
}
