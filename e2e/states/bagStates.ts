import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/translator';
import { pressButton, type ScreenState } from './screenState';

function openItemActions(page: Page, t: Translate): Promise<void> {
  return pressButton(page, t('bag.editItem', { label: 'Parking permit' }));
}

export const BAG_STATES: ScreenState[] = [
  { name: 'bag-new', scenario: 'empty', path: '/bag' },
  { name: 'bag-packing', scenario: 'bag-packing', path: '/bag' },
  { name: 'bag-editing', scenario: 'bag-packing', path: '/bag', prepare: openItemActions },
  {
    name: 'bag-deleted',
    scenario: 'bag-packing',
    path: '/bag',
    async prepare(page, t) {
      await openItemActions(page, t);
      await pressButton(page, t('common.delete'));
    },
  },
  { name: 'bag-packed', scenario: 'bag-packed', path: '/bag' },
  { name: 'bag-limit', scenario: 'bag-limit', path: '/bag' },
  { name: 'bag-item-add', scenario: 'empty', path: '/bag-item' },
  { name: 'bag-item-edit', scenario: 'bag-packing', path: '/bag-item?id=custom-1' },
  {
    name: 'bag-item-error',
    scenario: 'empty',
    path: '/bag-item',
    prepare: (page, t) => pressButton(page, t('common.save')),
  },
];
