// Hermes has no Intl.PluralRules, without which i18next applies English plural rules.
import 'intl-pluralrules';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import type { Language } from '@/domain/model';
import { de } from '@/locales/de';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { fr } from '@/locales/fr';
import { pt } from '@/locales/pt';

export type Messages = typeof en;
export type Translate = TFunction;
export type TranslationKey = ParseKeys;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Functions, so that only the selected language is evaluated. */
const MESSAGE_LOADERS: Record<Language, () => Messages> = {
  en: () => en,
  es: () => es,
  fr: () => fr,
  de: () => de,
  pt: () => pt,
};

const translators = new Map<Language, Translate>();

export function getMessages(language: Language): Messages {
  return MESSAGE_LOADERS[language]();
}

export function getTranslator(language: Language): Translate {
  const translator = translators.get(language) ?? createTranslator(language);
  translators.set(language, translator);
  return translator;
}

function createTranslator(language: Language): Translate {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: getMessages(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
