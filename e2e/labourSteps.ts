import { test, type Page, type Request } from '@playwright/test';
import { SECOND_MS } from '@/domain/time';
import { pressButton } from './states/screenState';

/** From the welcome screen to the hospital step, for a first baby. */
export async function openHospitalStep(page: Page): Promise<void> {
  await pressButton(page, 'Get ready');
  await pressButton(page, 'I understand');
  await pressButton(page, 'Continue');
  await page.getByText('Step 3 of 4').waitFor();
  await pressButton(page, 'Continue');
  await page.getByLabel('Hospital name or town').waitFor();
}

/** Times and rates `count` contractions of 65 s, about 4 min apart. */
export async function timeContractions(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await page.getByTestId('start-contraction').click();
    await page.clock.fastForward(65 * SECOND_MS);
    await page.getByTestId('stop-contraction').click();
    await page.getByRole('button', { name: /^Save \d/ }).click();
    await page.clock.fastForward(175 * SECOND_MS);
  }
}

/** From the departure detail to the screen that follows the birth. */
export async function recordArrivalAndBirth(page: Page): Promise<void> {
  await pressButton(page, 'We’ve arrived');
  await pressButton(page, 'Back');
  await pressButton(page, 'Baby is born');
  await pressButton(page, 'Save the birth');
  await page.getByText('Welcome, little one').waitFor();
}

/** Collects every request, except for the files that a phone has in its bundle. */
export function recordRequests(page: Page) {
  const requests: Request[] = [];
  page.context().on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    const isBundledFile =
      origin === test.info().project.use.baseURL &&
      (request.isNavigationRequest() || /^\/(_expo|assets)\/|^\/favicon/.test(pathname));
    if (!isBundledFile) requests.push(request);
  });
  return requests;
}
