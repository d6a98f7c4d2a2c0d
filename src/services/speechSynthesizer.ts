import { speak, stop } from 'expo-speech';

export interface SpeechSynthesizer {
  /** Resolves when the utterance has finished, was stopped or has failed. */
  speak(text: string, languageTag: string): Promise<void>;
  stop(): Promise<void>;
}

export const systemSpeechSynthesizer: SpeechSynthesizer = {
  speak: (text, language) =>
    new Promise((resolve) => {
      const finish = () => resolve();
      speak(text, { language, onDone: finish, onStopped: finish, onError: finish });
    }),
  stop,
};
