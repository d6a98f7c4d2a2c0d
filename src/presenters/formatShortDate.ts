import { LANGUAGE_TAGS } from '@/i18n/languages';
import type { Localizer } from '@/i18n/localizer';

/** `4 Aug`. */
export function formatShortDate({ language }: Localizer, at: number): string {
  const options = { day: 'numeric', month: 'short' } as const;
  return new Date(at).toLocaleDateString(LANGUAGE_TAGS[language], options);
}
