/** Readers for untrusted JSON. Each returns an empty value when the type is not the expected one. */

export function readObject(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** One line of at most `maxLength` UTF-16 code units, with no unpaired surrogate. */
export function readText(value: unknown, maxLength = 200): string {
  if (typeof value !== 'string') return '';
  const line = value.replace(/\s+/g, ' ').trim().slice(0, maxLength);
  return line.replace(/[\ud800-\udfff]/gu, '').trim();
}
