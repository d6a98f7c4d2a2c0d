import type { Language } from '@/domain/model';
import { getMessages } from '@/i18n/translator';

function flattenMessages(node: unknown, path: string[] = []): [string, string][] {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenMessages(child, [...path, key]),
  );
}

/** Every message of `language` by its dotted key. */
export function getMessageMap(language: Language): Map<string, string> {
  return new Map(flattenMessages(getMessages(language)));
}
