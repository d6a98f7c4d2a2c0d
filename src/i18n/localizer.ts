import type { Language } from '@/domain/model';
import { getTranslator, type Translate } from './translator';

/** What a presenter needs to write text for the user. */
export interface Localizer {
  t: Translate;
  language: Language;
  uses24HourClock: boolean;
}

export function createLocalizer(language: Language, uses24HourClock: boolean): Localizer {
  return { t: getTranslator(language), language, uses24HourClock };
}
