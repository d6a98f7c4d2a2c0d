import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/translator';
import { swipeLeft } from '../swipeLeft';
import { pressButton, type ScreenState } from './screenState';

const path = '/history';

function getNewestRow(page: Page) {
  return page.getByTestId('contraction-row').first();
}

function showWholeChart(page: Page, t: Translate) {
  return page.getByRole('radio', { name: t('history.chart.all') }).click();
}

export const HISTORY_STATES: ScreenState[] = [
  { name: 'history-empty', scenario: 'empty', path },
  { name: 'history-one', scenario: 'one-contraction', path },
  { name: 'history-active', scenario: 'active', path },
  { name: 'history-running', scenario: 'running', path },
  { name: 'history-flagged', scenario: 'auto-stopped', path },
  {
    name: 'history-500',
    scenario: '500-contractions',
    path,
    prepare: showWholeChart,
  },
  { name: 'history-5000', scenario: 'contraction-limit', path, prepare: showWholeChart },
  {
    name: 'history-long-gap',
    scenario: 'after-false-alarm',
    path,
    prepare: showWholeChart,
  },
  {
    name: 'history-earlier-day',
    scenario: 'after-false-alarm',
    path,
    async prepare(page) {
      await page.getByTestId('contraction-row').nth(7).hover();
      await page.mouse.wheel(0, 700);
    },
  },
  {
    name: 'history-swiped',
    intendedFault: /overflows/,
    scenario: 'active',
    path,
    prepare: (page) => swipeLeft(page, getNewestRow(page)),
  },
  {
    name: 'history-deleted',
    scenario: 'active',
    path,
    async prepare(page, t) {
      await getNewestRow(page).click();
      await pressButton(page, t('history.editor.delete'));
    },
  },
  { name: 'editor', scenario: 'active', path, prepare: (page) => getNewestRow(page).click() },
  {
    name: 'editor-flagged',
    scenario: 'auto-stopped',
    path,
    prepare: (page) => getNewestRow(page).click(),
  },
  {
    name: 'editor-running',
    scenario: 'running',
    path,
    prepare: (page) => getNewestRow(page).click(),
  },
  { name: 'editor-missed', scenario: 'active', path: '/contraction/new' },
  {
    name: 'editor-refused',
    scenario: 'active',
    path: '/contraction/new',
    async prepare(page, t) {
      await page.getByLabel(t('history.editor.duration')).fill('200');
      await pressButton(page, t('common.save'));
    },
  },
  { name: 'editor-unknown', scenario: 'active', path: '/contraction/unknown' },
];
