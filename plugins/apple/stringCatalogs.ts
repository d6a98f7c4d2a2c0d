import type { Language } from '@/domain/model';
import { getTranslator, type Translate } from '@/i18n/translator';

/** Each Apple localisation with its translation. Siri matches phrases by the regional code. */
export const APPLE_LOCALES: Record<string, Language> = {
  en: 'en',
  es: 'es',
  fr: 'fr',
  de: 'de',
  'pt-BR': 'pt',
  'pt-PT': 'pt',
};

/** The translation keys that Swift looks up. Any other text arrives in a `DisplayState`. */
const SWIFT_KEYS = [
  'alerts.fiveOneOne.title',
  'apple.intents.query',
  'apple.intents.start',
  'apple.intents.stop',
  'apple.intents.toggle',
  'apple.renewal.body',
  'apple.renewal.title',
  'voice.query.unavailable',
  'voice.recorded',
  'voice.notRecorded',
  'apple.replies.savedOnWatch',
  'apple.watch.complicationDescription',
  'apple.watch.disconnected',
  'apple.watch.notSetUp',
  'surfaces.interval',
  'surfaces.lastStart',
  'surfaces.noInterval',
  'surfaces.running',
  'surfaces.spokenInterval',
  'surfaces.staleIdle',
  'surfaces.staleRunning',
  'timer.noneYet',
  'timer.phase.active',
  'timer.start',
  'timer.stop',
] as const;

export const USAGE_DESCRIPTION_KEYS = {
  NSLocationWhenInUseUsageDescription: 'apple.permissions.location',
  NSMicrophoneUsageDescription: 'apple.permissions.microphone',
  NSSpeechRecognitionUsageDescription: 'apple.permissions.speechRecognition',
} as const;

type CatalogEntry = [key: string, translate: (t: Translate) => string | string[]];

/** The text of an `.xcstrings` file. An entry that translates to an array is a set of phrases. */
export function buildCatalog(entries: CatalogEntry[]): string {
  const strings = entries.map(([key, translate]) => {
    const localizations = Object.entries(APPLE_LOCALES).map(([locale, language]) => [
      locale,
      getLocalization(translate(getTranslator(language))),
    ]);
    return [key, { extractionState: 'manual', localizations: Object.fromEntries(localizations) }];
  });
  const catalog = { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' };
  return JSON.stringify(catalog, null, 2);
}

export function buildLocalizableCatalog(): string {
  const formatArguments = { duration: '%@', time: '%@' };
  return buildCatalog(
    SWIFT_KEYS.map((key) => [getCatalogKey(key), (t) => t(key, formatArguments)]),
  );
}

/** A title's key is in the App Intents metadata, where App Store Connect rejects "apple" (ITMS-90626). */
function getCatalogKey(key: string): string {
  return key.replace(/^apple\.(?=intents\.)/, '');
}

export function buildInfoPlistCatalog(): string {
  return buildCatalog(
    Object.entries(USAGE_DESCRIPTION_KEYS).map(([plistKey, key]) => [plistKey, (t) => t(key)]),
  );
}

function getLocalization(translation: string | string[]) {
  return Array.isArray(translation)
    ? { stringSet: { state: 'translated', values: translation } }
    : { stringUnit: { state: 'translated', value: translation } };
}
