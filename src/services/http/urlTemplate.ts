import { logError } from '../logError';

type UrlBuilder<Name extends string> = (values: Record<Name, string | number>) => string;

/** Null when `template` is unset, is not HTTPS or lacks one of the `{name}` placeholders. */
export function compileUrlTemplate<Name extends string>(
  template: string | undefined,
  names: readonly Name[],
): UrlBuilder<Name> | null {
  if (!template) return null;
  const placeholders = names.map((name) => `{${name}}`);
  const hasFixedHttpsHost = /^https:\/\/[^\s/?#{}]+[/?]/.test(template);
  if (!hasFixedHttpsHost || !placeholders.every((placeholder) => template.includes(placeholder))) {
    // The template can hold an API key, so it is not logged.
    const expected = `https://<host>/ followed by ${placeholders.join(' and ')}`;
    logError('URL template validation', new Error(`Expected ${expected}`));
    return null;
  }
  return (values) =>
    names.reduce(
      (url, name) => url.replaceAll(`{${name}}`, encodeURIComponent(values[name])),
      template,
    );
}
