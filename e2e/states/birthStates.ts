import type { Page } from '@playwright/test';
import { pressButton, type ScreenState } from './screenState';

const path = '/past-births';

/** Every dated row of the list starts with a date. */
function openDatedRow(page: Page) {
  return page
    .getByRole('button', { name: /20\d\d, / })
    .first()
    .click();
}

export const BIRTH_STATES: ScreenState[] = [
  { name: 'past-births-empty', scenario: 'empty', path },
  { name: 'past-births-comparison', scenario: 'later-baby', path },
  { name: 'past-births-stopped', scenario: 'stopped-labour', path },
  { name: 'past-births-detail', scenario: 'baby-born', path, prepare: openDatedRow },
  { name: 'past-births-stopped-detail', scenario: 'stopped-labour', path, prepare: openDatedRow },
  {
    name: 'past-births-delete',
    scenario: 'baby-born',
    path,
    async prepare(page, t) {
      await openDatedRow(page);
      await pressButton(page, t('common.delete'));
    },
  },
  { name: 'past-births-add', scenario: 'empty', path: '/past-births/edit/new' },
  { name: 'past-births-hours', scenario: 'later-baby', path: '/past-births/edit/profile' },
  { name: 'past-births-unknown', scenario: 'empty', path: '/past-births/unknown' },
  { name: 'labour-end', scenario: 'transition', path: '/labour-end' },
  {
    name: 'labour-end-refused',
    scenario: 'transition',
    path: '/labour-end',
    async prepare(page, t) {
      const label = t('common.time', { label: t('pastBirths.fact.born') });
      await page.getByRole('button', { name: label }).click();
      await page.getByLabel(label, { exact: true }).fill('09:30');
      await pressButton(page, t('labourEnd.save'));
    },
  },
  { name: 'labour-end-no-labour', scenario: 'empty', path: '/labour-end' },
  {
    name: 'labour-end-dawn',
    scenario: 'transition',
    path: '/labour-end',
    prepare: (page, t) => pressButton(page, t('labourEnd.save')),
  },
];
