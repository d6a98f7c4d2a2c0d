import type { Language } from '@/domain/model';
import { createPhraseMatcher, type PhraseMatcher } from '@/domain/speech/phraseMatcher';
import { getMessages } from '@/i18n/translator';

/** The breathing guide speaks while the microphone is open, so its cues can adjoin a command. */
export function createHandsFreeMatcher(language: Language): PhraseMatcher {
  return createPhraseMatcher(language, Object.values(getMessages(language).breathing.cue));
}
