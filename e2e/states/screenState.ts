import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/translator';

/** One screen in one state. Each is photographed and checked for layout faults. */
export interface ScreenState {
  /** The screenshot's file name. */
  name: string;
  scenario: string;
  path?: string;
  /** Matches the layout faults that this state shows on purpose. */
  intendedFault?: RegExp;
  /** Steps from the opened route to the state, with labels in the language under test. */
  prepare?(page: Page, t: Translate): Promise<unknown>;
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}
