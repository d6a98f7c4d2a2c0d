import type { Language } from '../model';
import { GRAMMARS } from './grammars';
import { splitWords } from './splitWords';

export const VOICE_COMMAND_TYPES = ['start', 'stop', 'query', 'intensity'] as const;
export type VoiceCommandType = (typeof VOICE_COMMAND_TYPES)[number];

export type VoiceCommand =
  { type: Exclude<VoiceCommandType, 'intensity'> } | { type: 'intensity'; intensity: number };

/** Takes the output of `splitWords`. */
export type PhraseMatcher = (words: readonly string[]) => VoiceCommand | null;

const APP_NAME = 'albora|alborea|al bora';

/** Longer utterances are conversation. The limit also bounds regular expression backtracking. */
const MAX_WORD_COUNT = 24;

/**
 * Matches only a whole utterance that consists of one command, possibly repeated, and fillers.
 * `ignoredPhrases` count as fillers: they are what the app says while the microphone is open.
 */
export function createPhraseMatcher(
  language: Language,
  ignoredPhrases: readonly string[] = [],
): PhraseMatcher {
  const { fillers, numbers, intensityPrefix, intensitySuffix, ...phrases } = GRAMMARS[language];
  const ignoredSources = ignoredPhrases.map((phrase) => splitWords(phrase).join(' '));
  const filler = [fillers, APP_NAME, ...ignoredSources].join('|');

  function createRule(command: VoiceCommand, sources: string[]) {
    const phrase = sources.join('|');
    const pattern = new RegExp(`^((${filler}) )*(${phrase})( (${filler}|${phrase}))*$`);
    return { command, pattern };
  }

  const rules = [
    ...(['start', 'stop', 'query'] as const).map((type) => createRule({ type }, phrases[type])),
    ...numbers.map((numberWords, index) =>
      createRule({ type: 'intensity', intensity: index + 1 }, [
        `${intensityPrefix} (${numberWords}|${index + 1})( ${intensitySuffix})?`,
      ]),
    ),
  ];
  return (words) => {
    if (words.length > MAX_WORD_COUNT) return null;
    const text = words.join(' ');
    return rules.find(({ pattern }) => pattern.test(text))?.command ?? null;
  };
}
