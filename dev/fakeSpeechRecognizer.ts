// SEAM
export function createFakeSpeechRecognizer() {
  return {};
}
