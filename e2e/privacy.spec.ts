import { expect, test, type Page } from '@playwright/test';
import { createFeatureCollection, createForecast } from '../test/travel/serviceReplies';
import {
  openHospitalStep,
  recordArrivalAndBirth,
  recordRequests,
  timeContractions,
} from './labourSteps';
import { openPreview, PREVIEW_NOW } from './openPreview';
import { pressButton } from './states/screenState';

/** Playwright answers every request to this origin, so none reaches a socket. */
const SERVICE_ORIGIN = 'https://127.0.0.1';
const BROWSER_HEADER_PATTERN = /^(accept(-language)?|origin|referer|user-agent|sec-.*)$/;

/** Runs the real adapters in the preview, with the location permission granted. */
async function openOnlinePreview(page: Page) {
  const requests = recordRequests(page);
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const alerts = [{ title: 'Flood warning', severity: 'Severe' }];
  await page.route(`${SERVICE_ORIGIN}/**`, (route) => {
    const json = route.request().url().includes('/forecast/')
      ? createForecast(PREVIEW_NOW, alerts)
      : createFeatureCollection({ street: 'Praed Street' });
    return route.fulfill({ headers, json });
  });
  await openPreview(page, { scenario: 'first-launch' });
  await page.evaluate((origin) => {
    alboraFakes.weatherSource.urlTemplate = `${origin}/forecast/{lat},{lon}?units=si`;
    alboraFakes.hospitalSearch.urlTemplate = `${origin}/search?q={query}`;
    alboraFakes.locationSource.permissionStatus = 'granted';
  }, SERVICE_ORIGIN);
  await openHospitalStep(page);
  return requests;
}

test('only the search text and rounded coordinates leave during a labour', async ({ page }) => {
  const requests = await openOnlinePreview(page);
  await page.getByLabel('Hospital name or town').pressSequentially('St Mary');
  await pressButton(page, 'Search');
  await page.getByRole('button', { name: 'Praed Street' }).click();
  await page.getByLabel('Usual drive in minutes').fill('30');
  await page.getByLabel('Phone number').fill('020 7946 0000');
  await pressButton(page, 'Save');

  await timeContractions(page, 10);
  const card = page.getByRole('button', { name: 'Leave now' });
  await expect(card).toContainText('Flood warning (+20 min)');
  await card.click();
  await recordArrivalAndBirth(page);

  // Weather is requested on saving the hospital, after 30 min and on opening the detail.
  const weatherUrl = `${SERVICE_ORIGIN}/forecast/51.52,-0.17?units=si`;
  expect(requests.map((request) => request.url())).toEqual([
    `${SERVICE_ORIGIN}/search?q=St%20Mary`,
    ...Array(3).fill(weatherUrl),
  ]);
  for (const request of requests) {
    const headerNames = Object.keys(await request.allHeaders());
    expect(headerNames.filter((name) => !BROWSER_HEADER_PATTERN.test(name))).toEqual([]);
    expect([request.method(), request.postData()]).toEqual(['GET', null]);
  }
});

test('the phone’s own position leaves only rounded', async ({ page }) => {
  const requests = await openOnlinePreview(page);
  await pressButton(page, 'Enter the details by hand');
  await page.getByLabel('Hospital name', { exact: true }).fill('Riverside');
  await page.getByLabel('Usual drive in minutes').fill('30');
  await pressButton(page, 'Save');

  await expect(page.getByText('Flood warning')).toBeVisible();
  expect(requests.map((request) => request.url())).toEqual([
    `${SERVICE_ORIGIN}/forecast/53.48,-2.24?units=si`,
  ]);
});
