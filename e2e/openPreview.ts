import type { Page } from '@playwright/test';
import type { Language } from '@/domain/model';
import { getTranslator } from '@/i18n/translator';
import type { ScreenState } from './states/screenState';

/** Saturday, 03:12 in the preview's time zone. */
export const PREVIEW_NOW = Date.parse('2027-01-16T03:12:00Z');

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  language: Language;
  /** The device's locale, which selects the 12 or 24 hour clock. */
  locale: string;
  textScale: number;
}

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const DEFAULT_VARIANT: Variant = {
  name: 'en',
  ...LARGE_PHONE,
  language: 'en',
  locale: 'en-GB',
  textScale: 1,
};

export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { name: 'de', ...LARGE_PHONE, language: 'de', locale: 'de-DE', textScale: 1 },
  { name: 'en-200', ...LARGE_PHONE, language: 'en', locale: 'en-US', textScale: 2 },
  { name: 'en-small', ...SMALL_PHONE, language: 'en', locale: 'en-US', textScale: 1 },
  { name: 'de-small-200', ...SMALL_PHONE, language: 'de', locale: 'de-DE', textScale: 2 },
];

/** Photographed on request, and left out of the layout checks for their run time. */
export const EXTRA_VARIANTS: Variant[] = [
  { name: 'en-12h', ...LARGE_PHONE, language: 'en', locale: 'en-US', textScale: 1 },
  ...(['es', 'fr', 'pt'] as const).map((language) => ({
    ...DEFAULT_VARIANT,
    name: language,
    language,
  })),
];

/** Opens the preview with a phone's safe areas and a clock that starts at `PREVIEW_NOW`. */
export async function openPreview(
  page: Page,
  { scenario, path = '/', prepare }: Omit<ScreenState, 'name'>,
  { viewport, insets, language, textScale }: Variant = DEFAULT_VARIANT,
): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.clock.install({ time: PREVIEW_NOW });
  const query = new URLSearchParams({ scenario, language, textScale: String(textScale) });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await page.addStyleTag({ content: '[data-testid="dev-panel-handle"] { display: none }' });
  await page.getByRole('button').first().waitFor();
  await prepare?.(page, getTranslator(language));
}
