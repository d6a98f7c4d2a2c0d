import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';
import { pressButton } from './states/screenState';
import { swipeLeft } from './swipeLeft';

const path = '/history';

test('a touch swipe reveals Delete, and Undo restores the contraction', async ({ page }) => {
  await openPreview(page, { scenario: 'five-one-one', path });
  const rows = page.getByTestId('contraction-row');
  const deleteButton = page.getByRole('button', { name: 'Delete', exact: true });
  await expect(deleteButton).toHaveCount(0);

  await swipeLeft(page, rows.nth(1));
  await deleteButton.tap();
  await expect(rows.first()).toContainText('8:00');

  await pressButton(page, 'Undo');
  await expect(rows.first()).toContainText('4:00');
});

test('a touch swipe reveals Edit, and the row closes and shows the saved length', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'five-one-one', path });
  const row = page.getByTestId('contraction-row').first();
  const editButton = page.getByRole('button', { name: 'Edit', exact: true });
  await swipeLeft(page, row);
  await editButton.tap();
  await page.getByLabel('Length in seconds').fill('47');
  await pressButton(page, 'Save');
  await expect(row).toContainText('0:47');
  await expect(editButton).toHaveCount(0);
});

test('a log of 5,000 contractions mounts only the rows near the viewport', async ({ page }) => {
  await openPreview(page, { scenario: 'contraction-limit', path });
  const rows = page.getByTestId('contraction-row');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeAttached({ timeout: 300 });
  }).toPass();
  expect(await rows.count()).toBeLessThan(60);
});
