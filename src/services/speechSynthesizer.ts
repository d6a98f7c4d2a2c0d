import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { hasSameLanguage } from '@/domain/speech/rankLocales';

export interface SpeechSynthesizer {
  /** Resolves when the utterance has finished, was stopped, has failed or has timed out. */
  speak(text: string, languageTag: string): Promise<void>;
  stop(): Promise<void>;
}

/** A missing speech engine calls no callback, and hands-free mode waits for the reply to end. */
const BASE_TIMEOUT_MS = 3000;
const TIMEOUT_PER_CHARACTER_MS = 120;

export const systemSpeechSynthesizer: SpeechSynthesizer = {
  speak: (text, language) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS);
      function finish() {
        clearTimeout(timer);
        resolve();
      }
      findOfflineVoice(language)
        .then((voice) =>
          speak(text, { language, voice, onDone: finish, onStopped: finish, onError: finish }),
        )
        .catch(finish);
    }),
  stop,
};

/**
 * Google's Android engine may synthesise its default voice online, which would send the reply off
 * the phone. Its on-device voices end in `-local`. Undefined selects the default voice, for iOS and
 * for engines without online voices. Rejects when the language has only online voices.
 */
async function findOfflineVoice(languageTag: string): Promise<string | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const voices = (await getAvailableVoicesAsync()).filter(({ language }) =>
    hasSameLanguage(language, languageTag),
  );
  const localVoices = voices.filter(({ identifier }) => identifier.endsWith('-local'));
  const voice = localVoices.find(({ language }) => language === languageTag) ?? localVoices[0];
  if (!voice && voices.some(({ identifier }) => identifier.endsWith('-network'))) {
    throw new Error(`No on-device voice for ${languageTag}`);
  }
  return voice?.identifier;
}
