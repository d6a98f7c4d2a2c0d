import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/translator';
import { pressButton, type ScreenState } from './screenState';

const HOME_SCENARIOS = [
  'empty',
  'ready',
  'setup-incomplete',
  'early',
  'active',
  'transition',
  'running',
  'still-going',
  'auto-stopped',
  'stale',
  'dormant',
  'five-one-one',
  'regular-pattern',
  'frequent',
  'long-contraction',
  'preterm',
  'clear-waters',
  'urgent-waters',
];

async function timeContraction(page: Page, durationMs: number): Promise<void> {
  await page.getByTestId('start-contraction').click();
  await page.clock.fastForward(durationMs);
  await page.getByTestId('stop-contraction').click();
}

async function openProfileStep(page: Page, t: Translate): Promise<void> {
  await page.evaluate(() => (alboraFakes.notifier.permissionStatus = 'undetermined'));
  await page.evaluate(() => [false, true].forEach(alboraFakes.device.setForeground));
  await pressButton(page, t('onboarding.welcome.getReady'));
  await pressButton(page, t('onboarding.notice.accept'));
}

export const CORE_STATES: ScreenState[] = [
  { name: 'onboarding-welcome', scenario: 'first-launch' },
  {
    name: 'onboarding-language',
    scenario: 'first-launch',
    prepare: (page, t) => page.getByRole('button', { name: t('settings.language') }).click(),
  },
  {
    name: 'onboarding-notice',
    scenario: 'first-launch',
    prepare: (page, t) => pressButton(page, t('onboarding.welcome.getReady')),
  },
  {
    name: 'onboarding-first-baby',
    scenario: 'first-launch',
    async prepare(page, t) {
      await pressButton(page, t('onboarding.welcome.alreadyStarted'));
      await pressButton(page, t('onboarding.notice.accept'));
    },
  },
  {
    name: 'onboarding-profile',
    scenario: 'first-launch',
    async prepare(page, t) {
      await openProfileStep(page, t);
      await page.getByRole('radio', { name: t('profile.no'), exact: true }).click();
      await page.getByRole('switch').click();
    },
  },
  {
    name: 'onboarding-notifications',
    scenario: 'first-launch',
    async prepare(page, t) {
      await openProfileStep(page, t);
      await pressButton(page, t('common.continue'));
    },
  },
  ...HOME_SCENARIOS.map((scenario) => ({ name: `home-${scenario}`, scenario })),
  { name: 'home-intensity', scenario: 'active', prepare: (page) => timeContraction(page, 64_000) },
  {
    name: 'home-intensity-with-alert',
    scenario: 'five-one-one',
    prepare: (page) => timeContraction(page, 64_000),
  },
  {
    name: 'home-running-with-alert',
    scenario: 'five-one-one',
    prepare: (page) => page.getByTestId('start-contraction').click(),
  },
  { name: 'home-discarded', scenario: 'early', prepare: (page) => timeContraction(page, 1000) },
  {
    name: 'home-write-failed',
    scenario: 'early',
    async prepare(page) {
      await page.evaluate(() => (alboraFakes.storage.faults.remainingWriteCount = 0));
      await page.getByTestId('start-contraction').click();
    },
  },
  { name: 'home-storage-limit', scenario: 'contraction-limit' },
  {
    name: 'error-screen',
    scenario: 'early',
    path: '/settings',
    async prepare(page, t) {
      await page.evaluate(() =>
        Object.defineProperty(alboraFakes.hospitalSearch, 'isConfigured', {
          get() {
            throw new Error('Simulated render failure');
          },
        }),
      );
      await pressButton(page, t('privacy.title'));
      await page.getByText(t('common.error.title')).waitFor();
    },
  },
  { name: 'estimate', scenario: 'active', path: '/estimate' },
  { name: 'estimate-none', scenario: 'empty', path: '/estimate' },
  { name: 'estimate-preterm', scenario: 'preterm', path: '/estimate' },
  { name: 'waters', scenario: 'clear-waters', path: '/waters' },
  {
    name: 'waters-error',
    scenario: 'early',
    path: '/waters',
    prepare: (page, t) => pressButton(page, t('common.save')),
  },
  { name: 'settings', scenario: 'early', path: '/settings' },
  {
    name: 'settings-delete-all',
    scenario: 'early',
    path: '/settings',
    prepare: (page, t) => pressButton(page, t('settings.deleteAll.title')),
  },
  { name: 'settings-text-size', scenario: 'empty', path: '/settings/text-size' },
  {
    name: 'settings-profile-error',
    scenario: 'empty',
    path: '/settings/profile',
    async prepare(page, t) {
      await page.getByRole('radio', { name: t('profile.no'), exact: true }).click();
      await page.getByLabel(t('profile.previousHours')).fill('700');
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'settings-profile-unsaved',
    scenario: 'empty',
    path: '/settings/profile',
    async prepare(page, t) {
      await page.getByRole('switch').click();
      await pressButton(page, t('common.back'));
    },
  },
];
