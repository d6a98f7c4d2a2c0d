// SEAM
export type SpeechRecognizer = object;

export function createSpeechRecognizer(): SpeechRecognizer {
  return {};
}
