import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, type Language } from '@/domain/model';
import { getMessageMap } from '../../test/getMessageMap';

const SOURCE_DIRECTORIES = ['app', 'src', 'plugins'];
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

/** Words that are rightly the same as in English. */
const SHARED_WORDS: Record<Exclude<Language, 'en'>, string[]> = {
  es: ['hospital'],
  fr: [
    'contraction',
    'contractions',
    'minute',
    'minutes',
    'position',
    'transition',
    'version',
    'vibration',
  ],
  de: ['baby', 'position', 'timer', 'version', 'vibration'],
  pt: [],
};
const UNIVERSAL_WORDS = ['albora', 'siri', 'min', 'apple', 'watch'];

function getPlaceholders(text = ''): string[] {
  return (text.match(/\{\{.+?\}\}|\$\{.+?\}/g) ?? []).sort();
}

function getWords(text: string): string[] {
  return (
    text
      .replace(/\{\{.+?\}\}|\$\{.+?\}/g, '')
      .toLowerCase()
      .match(/\p{L}{3,}/gu) ?? []
  );
}

function readSourceText(): string {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFileSync(join(directory, name), 'utf8')),
  ).join('\n');
}

const english = getMessageMap('en');

describe.each(TRANSLATED_LANGUAGES)('%s', (language) => {
  const messages = getMessageMap(language);

  test('has the same keys as English', () => {
    expect([...messages.keys()].sort()).toEqual([...english.keys()].sort());
  });

  test('has the same placeholders as English', () => {
    const mismatches = [...english].filter(
      ([key, text]) => String(getPlaceholders(text)) !== String(getPlaceholders(messages.get(key))),
    );
    expect(mismatches).toEqual([]);
  });

  test('has no empty or untranslated text', () => {
    const allowedWords = [...UNIVERSAL_WORDS, ...SHARED_WORDS[language]];
    const untranslated = [...messages].filter(
      ([key, text]) =>
        text === '' ||
        (text === english.get(key) && getWords(text).some((word) => !allowedWords.includes(word))),
    );
    expect(untranslated).toEqual([]);
  });
});

test('every key is used', () => {
  const sourceText = readSourceText();
  // A key appears as a literal, or matches a template such as `timer.phase.${phase}`.
  const keyPatterns = [...sourceText.matchAll(/['`]([a-zA-Z]+\.[\w.${}]+)['`]/g)].map(
    ([, key = '']) =>
      new RegExp(
        `^${key
          .replace(/\$\{.+?\}/g, '\0')
          .replaceAll('.', '\\.')
          .replaceAll('\0', '\\w+')}(_one|_other)?$`,
      ),
  );
  expect(
    [...english.keys()].filter((key) => !keyPatterns.some((pattern) => pattern.test(key))),
  ).toEqual([]);
});
