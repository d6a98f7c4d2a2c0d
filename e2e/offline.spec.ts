import { expect, test } from '@playwright/test';
import {
  openHospitalStep,
  recordArrivalAndBirth,
  recordRequests,
  timeContractions,
} from './labourSteps';
import { openPreview } from './openPreview';
import { pressButton } from './states/screenState';

test('a labour runs from first launch to the birth with the network off', async ({ page }) => {
  const requests = recordRequests(page);
  await openPreview(page, { scenario: 'first-launch' });
  // Both services hang, so a screen that waited for one would fail the test.
  await page.evaluate(() => {
    alboraFakes.network.setOnline(false);
    alboraFakes.weatherSource.mode = 'slow';
    alboraFakes.hospitalSearch.fault = 'slow';
  });
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await openHospitalStep(page);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await pressButton(page, 'Enter the details by hand');
  await page.getByLabel('Hospital name', { exact: true }).fill('Riverside');
  await page.getByLabel('Usual drive in minutes').fill('30');
  await page.getByLabel('Phone number').fill('020 7946 0000');
  await page.getByLabel('Latitude, longitude').fill('51,5174; -0,1736');
  await pressButton(page, 'Save');

  await timeContractions(page, 10);
  await expect(page.getByText('Pattern reached — contact your care provider')).toBeVisible();

  for (const name of ['History', 'Coach', 'Breathe', 'Bag', 'Timer']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name })).toHaveAttribute('aria-selected', 'true');
  }
  await pressButton(page, 'Get help');
  await pressButton(page, 'Call Riverside');
  await pressButton(page, 'Back');

  const card = page.getByRole('button', { name: 'Leave now' });
  await expect(card).toContainText('Weather unavailable — using default buffer (+10 min)');
  await card.click();
  await recordArrivalAndBirth(page);

  const serviceCalls = await page.evaluate(() => ({
    weather: alboraFakes.weatherSource.requests,
    search: alboraFakes.hospitalSearch.queries,
    links: alboraFakes.links.openedUrls,
  }));
  expect(serviceCalls).toEqual({ weather: [], search: [], links: ['tel:02079460000'] });
  expect(requests).toEqual([]);
});
