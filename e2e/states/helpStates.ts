import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/translator';
import { pressButton, scrollToText, type ScreenState } from './screenState';

async function saveNumber(page: Page, t: Translate, text: string): Promise<void> {
  await page.getByRole('textbox', { name: t('help.number.label') }).fill(text);
  await pressButton(page, t('common.save'));
}

function openNumberForm(page: Page, t: Translate): Promise<void> {
  return page.getByRole('button', { name: t('help.number.title') }).click();
}

export const HELP_STATES: ScreenState[] = [
  { name: 'help-empty', scenario: 'empty', path: '/help' },
  { name: 'help-active', scenario: 'active', path: '/help' },
  { name: 'help-waters', scenario: 'urgent-waters', path: '/help' },
  {
    name: 'help-ambulance',
    scenario: 'active',
    path: '/help',
    prepare: (page, t) => scrollToText(page, t('help.ambulance.title')),
  },
  {
    name: 'help-call-failed',
    scenario: 'ready',
    path: '/help',
    async prepare(page, t) {
      await page.evaluate('alboraFakes.links.isFailing = true');
      await pressButton(page, t('help.call.hospital', { name: 'St Mary’s' }));
    },
  },
  { name: 'help-midwife', scenario: 'active', path: '/help/midwife' },
  { name: 'help-birth', scenario: 'transition', path: '/help/birth' },
  {
    name: 'help-number-custom',
    scenario: 'ready',
    path: '/help',
    async prepare(page, t) {
      await openNumberForm(page, t);
      await saveNumber(page, t, '10177');
      await openNumberForm(page, t);
    },
  },
  {
    name: 'help-number-error',
    scenario: 'ready',
    path: '/help/emergency-number',
    prepare: (page, t) => saveNumber(page, t, '999 or 112'),
  },
  { name: 'privacy', scenario: 'ready', path: '/settings/privacy' },
  {
    name: 'privacy-end',
    scenario: 'ready',
    path: '/settings/privacy',
    prepare: (page, t) => scrollToText(page, t('privacy.sections.handedOver')),
  },
  { name: 'about', scenario: 'ready', path: '/settings/about' },
  {
    name: 'about-sources',
    scenario: 'ready',
    path: '/settings/about',
    prepare: (page, t) => scrollToText(page, t('about.sourcesTitle')),
  },
];
