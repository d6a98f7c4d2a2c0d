/** From a two-digit emergency number to 15 digits (E.164) behind an international prefix. */
const DIGIT_COUNT_RANGE = { min: 2, max: 18 } as const;

/** Contacts and chat apps wrap a copied number in direction marks. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const TEL_PREFIX = /^t[eé]l\.?\s*:?\s*(\/\/)?/i;
/** The `(0)` of `+44 (0)20…` is dialled only without the country code. */
const OPTIONAL_TRUNK_PREFIX = /^((?:\+|00)\d{1,3})\s*\(0\)/;
const EXTENSION_MARKER = /(?:;ext=|extension|extensi[oó]n|ext|x|poste|ramal|durchwahl)[.:]?/i;
const SEPARATORS = /[\s()./\u2010-\u2015\u2212-]+/g;
const NORMALIZED_NUMBER = /^(\+?) ?(\d[\d ]*?)(?: ?,[ ,]*(\d{1,8}))?$/;

/**
 * Reads one typed or pasted phone number, or returns null. The result keeps the digit groups, and
 * an extension follows a comma, which a dialler treats as a pause: `+44 20 7946 0000, 123`.
 */
export function parsePhoneNumber(text: string): string | null {
  const match = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(TEL_PREFIX, '')
    .replace(OPTIONAL_TRUNK_PREFIX, '$1 ')
    .replace(EXTENSION_MARKER, ',')
    .replace(SEPARATORS, ' ')
    .trim()
    .match(NORMALIZED_NUMBER);
  if (!match) return null;
  const [, plusSign = '', digitGroups = '', extension] = match;
  const digitCount = digitGroups.replaceAll(' ', '').length;
  if (digitCount < DIGIT_COUNT_RANGE.min || digitCount > DIGIT_COUNT_RANGE.max) return null;
  return `${plusSign}${digitGroups}${extension ? `, ${extension}` : ''}`;
}

/** Keeps only digits, `+` and pauses, so that stored text cannot add a service code or parameter. */
export function createCallUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+,]/g, '')}`;
}
