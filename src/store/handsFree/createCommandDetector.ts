import type { PhraseMatcher, VoiceCommand } from '@/domain/speech/phraseMatcher';
import { splitWords } from '@/domain/speech/splitWords';
import { countRepeatedWords } from '@/domain/speech/transcript';
import type { Transcript } from '@/services/speechSession';

/** An interim match must stand this long: "stop contractions" may go on "from hurting". */
export const COMMAND_PAUSE_MS = 600;
/** Other speech ends after a longer pause, so that a hesitation does not split a sentence. */
export const UTTERANCE_PAUSE_MS = 1200;
/** A cumulative transcript grows without limit until its session is replaced. */
const MAX_TRANSCRIPT_WORD_COUNT = 60;

interface DetectorOptions {
  matchPhrase: PhraseMatcher;
  getNow(): number;
  /** Must end the session, whose later transcripts would repeat the command. */
  onCommand(command: VoiceCommand, issuedAt: number): void;
  onOverflow(): void;
}

/** Splits one session's transcripts into utterances, and reports the first that is a command. */
export function createCommandDetector({
  matchPhrase,
  getNow,
  onCommand,
  onOverflow,
}: DetectorOptions) {
  let words: string[] = [];
  /** The transcript at the end of the previous utterance. */
  let previousWords: string[] = [];
  let wasFinal = false;
  let utterance: { startAt: number; command: VoiceCommand | null } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(timer);
    utterance = null;
  }

  function endUtterance() {
    const endedUtterance = utterance;
    cancel();
    previousWords = words;
    if (endedUtterance?.command) onCommand(endedUtterance.command, endedUtterance.startAt);
    else if (words.length > MAX_TRANSCRIPT_WORD_COUNT) onOverflow();
  }

  function addTranscript({ text, isFinal }: Transcript) {
    const nextWords = splitWords(text);
    const isUnchanged = !wasFinal && nextWords.join(' ') === words.join(' ');
    // After a final result only a longer transcript can be a cumulative one.
    if (wasFinal && nextWords.length <= words.length) previousWords = [];
    words = nextWords;
    wasFinal = isFinal;

    if (!isUnchanged) {
      const repeatedCount = countRepeatedWords(previousWords, words);
      if (repeatedCount === 0) previousWords = [];
      const command = matchPhrase(words.slice(repeatedCount)) ?? matchPhrase(words);
      const hasSpeech = command !== null || words.length > repeatedCount;
      const startAt = utterance?.startAt ?? getNow();
      cancel();
      if (hasSpeech) {
        utterance = { startAt, command };
        timer = setTimeout(endUtterance, command ? COMMAND_PAUSE_MS : UTTERANCE_PAUSE_MS);
      }
    }
    if (isFinal) endUtterance();
  }

  return { addTranscript, endUtterance, cancel };
}
