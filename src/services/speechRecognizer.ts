import { requireNativeModule } from 'expo';
import { ExpoSpeechRecognitionModule as nativeRecognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { rankLocales } from '@/domain/speech/rankLocales';
import { createSessionQueue, type SessionOptions } from './speechSession';
import type { Unsubscribe } from './types';

export type SpeechAvailability =
  | { status: 'ready' | 'modelMissing'; locale: string }
  | { status: 'permissionNeeded' | 'denied' | 'unsupported' };

/** On-device speech recognition. No implementation may send audio over a network. */
export interface SpeechRecognizer {
  /** `preferredTags` are BCP 47 tags of one language, most preferred first. Shows no prompt. */
  getAvailability(preferredTags: readonly string[]): Promise<SpeechAvailability>;
  requestPermission(): Promise<void>;
  /** Android only. May resolve before the model is installed. */
  downloadModel(locale: string): Promise<void>;
  /** Opens one session. No handler is called after `onEnd` or after the returned function. */
  listen(options: SessionOptions): Unsubscribe;
}

interface OnDeviceSpeechModule {
  hasModel(locale: string): boolean;
}

/** Android 13. Below it the library ignores `requiresOnDeviceRecognition`. */
const MIN_ANDROID_API_LEVEL = 33;

export function createSpeechRecognizer(): SpeechRecognizer {
  return {
    getAvailability,
    async requestPermission() {
      // Not `requestPermissionsAsync`, which on iOS also asks to send speech to Apple's servers.
      await nativeRecognizer.requestMicrophonePermissionsAsync();
    },
    async downloadModel(locale) {
      await nativeRecognizer.androidTriggerOfflineModelDownload({ locale });
    },
    listen: createSessionQueue(isConfinedToDevice),
  };
}

async function getAvailability(preferredTags: readonly string[]): Promise<SpeechAvailability> {
  if (Platform.OS === 'android' && !hasAndroidRecognizer()) return { status: 'unsupported' };
  const { locales, installedLocales } = await nativeRecognizer.getSupportedLocales({});
  const [supportedLocale] = rankLocales(locales, preferredTags);
  if (!supportedLocale) return { status: 'unsupported' };

  const { granted, canAskAgain } = await nativeRecognizer.getMicrophonePermissionsAsync();
  if (!granted) return { status: canAskAgain ? 'permissionNeeded' : 'denied' };

  // On iOS `installedLocales` also lists the locales that only Apple's servers recognise.
  const locale = rankLocales(installedLocales, preferredTags).find(isConfinedToDevice);
  return locale ? { status: 'ready', locale } : { status: 'modelMissing', locale: supportedLocale };
}

/** True when the library will honour `requiresOnDeviceRecognition` for `locale`. */
function isConfinedToDevice(locale: string): boolean {
  if (Platform.OS === 'android') return hasAndroidRecognizer();
  return requireNativeModule<OnDeviceSpeechModule>('OnDeviceSpeech').hasModel(locale);
}

function hasAndroidRecognizer(): boolean {
  return (
    Number(Platform.Version) >= MIN_ANDROID_API_LEVEL &&
    nativeRecognizer.supportsOnDeviceRecognition()
  );
}
