import * as fc from 'fast-check';
import { LANGUAGES, type Language } from '@/domain/model';
import { VOICE_COMMAND_TYPES } from '@/domain/speech/phraseMatcher';
import { splitWords } from '@/domain/speech/splitWords';
import { getMessages } from '@/i18n/translator';
import { createHandsFreeMatcher } from '@/presenters/voicePhrases';
import { UTTERANCES } from './utterances';

const NEGATIONS: Record<Language, string> = {
  en: 'don’t',
  es: 'no',
  fr: 'pas',
  de: 'nicht',
  pt: 'não',
};

function listStrings(node: unknown): string[] {
  return typeof node === 'string' ? [node] : Object.values(node as object).flatMap(listStrings);
}

describe.each(LANGUAGES)('the phrase matcher in %s', (language) => {
  const matchWords = createHandsFreeMatcher(language);
  const matchText = (text: string) => matchWords(splitWords(text));
  const messages = getMessages(language);
  const utterances = UTTERANCES[language];
  const commandTexts = VOICE_COMMAND_TYPES.flatMap((type) => utterances[type]);

  describe.each(VOICE_COMMAND_TYPES)('%s', (type) => {
    const expected = type === 'intensity' ? { type, intensity: 6 } : { type };
    it.each([messages.handsFree.phrases[type], ...utterances[type]])('accepts "%s"', (text) => {
      expect(matchText(text)).toEqual(expected);
    });
  });

  it.each(['start', 'stop', 'query'] as const)('accepts the title of the %s intent', (type) => {
    expect(matchText(messages.apple.intents[type])).toEqual({ type });
  });

  it.each(utterances.talk)('ignores "%s"', (text) => {
    expect(matchText(text)).toBeNull();
  });

  it('reads every intensity from 1 to 10', () => {
    const [prefix] = messages.handsFree.phrases.intensity.split(' ');
    for (let intensity = 1; intensity <= 10; intensity += 1) {
      expect(matchText(`${prefix} ${intensity}`)).toEqual({ type: 'intensity', intensity });
    }
  });

  it('ignores every run of words in what the app itself says', () => {
    const { voice, alerts, handsFree, breathing } = messages;
    const alertTitles = Object.values(alerts).flatMap((alert) =>
      typeof alert === 'string' ? [] : [alert.title],
    );
    const spokenTexts = listStrings([voice, alertTitles, handsFree.reply, breathing.cue]);
    const matchedRuns = spokenTexts.flatMap((text) => {
      const words = splitWords(text.replace(/{{\w+}}/g, '6'));
      return words
        .flatMap((_, start) => words.map((__, length) => words.slice(start, start + length + 1)))
        .filter(matchWords);
    });
    expect(matchedRuns).toEqual([]);
  });

  it('accepts a command between two breathing cues', () => {
    const { inhale, exhale } = messages.breathing.cue;
    const text = `${inhale} ${messages.handsFree.phrases.stop} ${exhale}`;
    expect(matchText(text)).toEqual({ type: 'stop' });
  });

  it('gives the same command whatever the case, Unicode form and punctuation', () => {
    const separator = fc.constantFrom(' ', '  ', ', ', '. ', '! ', ' - ', '… ', '\u00a0', '\n');
    const form = fc.constantFrom('NFC', 'NFD');
    fc.assert(
      fc.property(fc.constantFrom(...commandTexts), separator, form, (text, gap, unicodeForm) => {
        const variant = `${gap}${text.toUpperCase().replaceAll(' ', gap)}${gap}`;
        expect(matchText(variant.normalize(unicodeForm))).toEqual(matchText(text));
      }),
    );
  });

  it('ignores any sequence of command words that contains a negation', () => {
    const words = fc.array(fc.constantFrom(...commandTexts), { maxLength: 3 });
    fc.assert(
      fc.property(words, words, (before, after) => {
        expect(matchText([...before, NEGATIONS[language], ...after].join(' '))).toBeNull();
      }),
    );
  });

  it('ignores arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
        expect(matchText(text)).toBeNull();
      }),
    );
  });
});
