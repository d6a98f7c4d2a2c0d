/** The words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replaceAll('ß', 'ss');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}
