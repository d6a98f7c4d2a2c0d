import { LANGUAGE_TAGS } from '@/i18n/languages';
import type { Localizer } from '@/i18n/localizer';

/** `7.5` or `7,5`, without grouping, so that `parseDecimal` reads it back. */
export function formatDecimal({ language }: Localizer, value: number, maximumFractionDigits = 1) {
  return value.toLocaleString(LANGUAGE_TAGS[language], {
    maximumFractionDigits,
    useGrouping: false,
  });
}
