import { speak, stop } from 'expo-speech';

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
      speak(text, { language, onDone: finish, onStopped: finish, onError: finish });
    }),
  stop,
};
