import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/translator';
import { pressButton, type ScreenState } from './screenState';

async function startGuide(page: Page, t: Translate) {
  await pressButton(page, t('breathing.start'));
  await page.clock.fastForward(7000);
}

export const COACH_STATES: ScreenState[] = [
  { name: 'coach-empty', scenario: 'ready', path: '/coach' },
  { name: 'coach-active', scenario: 'reminder-off', path: '/coach' },
  { name: 'coach-running', scenario: 'running', path: '/coach' },
  { name: 'coach-urgent', scenario: 'urgent-waters', path: '/coach' },
  {
    name: 'coach-next-tip',
    scenario: 'early',
    path: '/coach',
    prepare: (page, t) => pressButton(page, t('coach.nextTip')),
  },
  {
    name: 'coach-log',
    scenario: 'transition',
    path: '/coach',
    prepare: (page) => page.getByTestId('reminder-log-toggle').scrollIntoViewIfNeeded(),
  },
  { name: 'reminder-banner', scenario: 'notifications-denied' },
  { name: 'reminder-settings', scenario: 'reminder-off', path: '/settings/reminders' },
  {
    name: 'reminder-settings-denied',
    scenario: 'notifications-denied',
    path: '/settings/reminders',
  },
  {
    name: 'reminder-settings-undetermined',
    scenario: 'notifications-undetermined',
    path: '/settings/reminders',
  },
  { name: 'reminder-settings-inexact', scenario: 'inexact-alarms', path: '/settings/reminders' },
  { name: 'breathe-stopped', scenario: 'ready', path: '/breathe' },
  { name: 'breathe-running', scenario: 'active', path: '/breathe', prepare: startGuide },
  {
    name: 'breathe-reduced-motion',
    scenario: 'active',
    path: '/breathe',
    async prepare(page, t) {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await pressButton(page, t('breathing.start'));
    },
  },
  {
    name: 'breathe-between-contractions',
    scenario: 'early',
    path: '/breathe',
    async prepare(page, t) {
      await startGuide(page, t);
      await page.getByRole('tab', { name: t('common.tabs.index') }).click();
    },
  },
  {
    name: 'breathe-along',
    scenario: 'running',
    prepare: (page, t) => pressButton(page, t('breathing.along')),
  },
];
