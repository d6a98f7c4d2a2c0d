import * as fc from 'fast-check';
import { createHandsFreeMatcher } from '@/presenters/voicePhrases';
import {
  COMMAND_PAUSE_MS,
  createCommandDetector,
  UTTERANCE_PAUSE_MS,
} from '@/store/handsFree/createCommandDetector';
import { NOW } from '../constants';
import { UTTERANCES } from './utterances';

const WORD_MS = 300;
const matchPhrase = createHandsFreeMatcher('en');

function setUpDetector() {
  const onCommand = jest.fn();
  const onOverflow = jest.fn();
  const detector = createCommandDetector({ matchPhrase, getNow: Date.now, onCommand, onOverflow });
  /** Emits `text` word by word as interim results, each preceded by `earlierText`. */
  function emitWords(text: string, earlierText = '') {
    text.split(' ').forEach((_, index, words) => {
      if (index > 0) jest.advanceTimersByTime(WORD_MS);
      detector.addTranscript({
        text: `${earlierText} ${words.slice(0, index + 1).join(' ')}`,
        isFinal: false,
      });
    });
  }
  return { detector, emitWords, onCommand, onOverflow };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('reports an interim command after a short pause, stamped at its first word', () => {
  const { emitWords, onCommand } = setUpDetector();
  emitWords('start contraction');
  expect(onCommand).not.toHaveBeenCalled();
  jest.advanceTimersByTime(COMMAND_PAUSE_MS);
  expect(onCommand.mock.calls).toEqual([[{ type: 'start' }, NOW]]);
});

it('does not extend the pause for an unchanged interim result', () => {
  const { detector, emitWords, onCommand } = setUpDetector();
  emitWords('start contraction');
  jest.advanceTimersByTime(COMMAND_PAUSE_MS - 1);
  detector.addTranscript({ text: 'Start contraction.', isFinal: false });
  jest.advanceTimersByTime(1);
  expect(onCommand).toHaveBeenCalledTimes(1);
});

it('ignores a sentence that only begins like a command', () => {
  const { emitWords, onCommand } = setUpDetector();
  emitWords('stop contractions from hurting');
  jest.runAllTimers();
  expect(onCommand).not.toHaveBeenCalled();
});

it('keeps a sentence together across a hesitation', () => {
  const { emitWords, onCommand } = setUpDetector();
  emitWords('don’t');
  jest.advanceTimersByTime(UTTERANCE_PAUSE_MS - 1);
  emitWords('stop contraction', 'don’t');
  jest.runAllTimers();
  expect(onCommand).not.toHaveBeenCalled();
});

it('finds a command in a cumulative transcript whose earlier words were revised', () => {
  const { emitWords, onCommand } = setUpDetector();
  emitWords('I think that was about sixty two seconds long');
  jest.runAllTimers();
  emitWords('start contraction', 'I think that was about 62 seconds long');
  jest.runAllTimers();
  expect(onCommand.mock.calls).toEqual([[{ type: 'start' }, expect.any(Number)]]);
});

it('accepts a command that only the final result spells correctly', () => {
  const { detector, emitWords, onCommand } = setUpDetector();
  emitWords('stop construction');
  jest.runAllTimers();
  detector.addTranscript({ text: 'stop contraction', isFinal: true });
  expect(onCommand).toHaveBeenCalledTimes(1);
});

it('does not discount a word that a new segment shares with the previous one', () => {
  const { detector, emitWords, onCommand } = setUpDetector();
  detector.addTranscript({ text: 'don’t', isFinal: true });
  emitWords('don’t stop contraction');
  jest.runAllTimers();
  expect(onCommand).not.toHaveBeenCalled();
});

it('asks for a new session once a long transcript pauses', () => {
  const { emitWords, onOverflow } = setUpDetector();
  emitWords('keep breathing '.repeat(40).trim());
  expect(onOverflow).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(onOverflow).toHaveBeenCalledTimes(1);
});

it('reports only the command that follows any talk, in cumulative and segmented transcripts', () => {
  // Single words are left out: in a cumulative transcript, "stop" then "contraction" is a command.
  const sentences = UTTERANCES.en.talk.filter((text) => text.includes(' '));
  const talk = fc.array(fc.constantFrom(...sentences), { maxLength: 5 });
  fc.assert(
    fc.property(talk, fc.boolean(), fc.boolean(), (texts, isCumulative, hasFinalResults) => {
      const { detector, emitWords, onCommand } = setUpDetector();
      let earlierText = '';
      let lastStartAt = 0;
      for (const text of [...texts, 'stop contraction']) {
        lastStartAt = Date.now();
        emitWords(text, earlierText);
        if (hasFinalResults)
          detector.addTranscript({ text: `${earlierText} ${text}`, isFinal: true });
        if (isCumulative) earlierText += ` ${text}`;
        jest.runAllTimers();
      }
      expect(onCommand.mock.calls).toEqual([[{ type: 'stop' }, lastStartAt]]);
    }),
  );
});
