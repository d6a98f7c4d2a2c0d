/** The `locales` in the language of `preferredTags[0]`: preferred ones first, in that order. */
export function rankLocales(
  locales: readonly string[],
  preferredTags: readonly string[],
): string[] {
  const [firstTag = ''] = preferredTags;
  const candidates = locales.filter((locale) => hasSameLanguage(locale, firstTag));
  return [...new Set([...preferredTags.filter((tag) => candidates.includes(tag)), ...candidates])];
}

export function hasSameLanguage(firstTag: string, secondTag: string): boolean {
  return firstTag.split('-')[0] === secondTag.split('-')[0];
}
