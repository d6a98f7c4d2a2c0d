import { expect, test, type Page } from '@playwright/test';
import { DEFAULT_VARIANT, openPreview, VARIANTS } from './openPreview';
import { SCREEN_STATES } from './states';

const homeStates = SCREEN_STATES.filter(({ name }) => name.startsWith('home-'));

/** The centre and layout size, which the press animation does not change. */
function getMainButtonBox(page: Page) {
  return page.getByTestId(/^(start|stop)-contraction$/).evaluate((button: HTMLElement) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    return [x + width / 2, y + height / 2, button.offsetWidth, button.offsetHeight].map(Math.round);
  });
}

for (const variant of [DEFAULT_VARIANT, ...VARIANTS.slice(-1)]) {
  test(`the main button never moves (${variant.name})`, async ({ context }) => {
    test.slow();
    const boxes = new Map<string, string>();
    for (const state of homeStates) {
      const page = await context.newPage();
      await openPreview(page, state, variant);
      boxes.set(String(await getMainButtonBox(page)), state.name);
      await page.close();
    }
    expect([...boxes]).toHaveLength(1);
  });
}

for (const scenario of ['empty', 'early', 'active']) {
  test(`Home fits 390×844 without scrolling (${scenario})`, async ({ page }) => {
    await openPreview(page, { scenario });
    const getHiddenHeight = () =>
      page
        .getByTestId('home-content')
        .evaluate((element) => element.scrollHeight - element.clientHeight);
    await expect.poll(getHiddenHeight).toBe(0);
  });
}

test('a running contraction survives a reload', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await page.getByTestId('start-contraction').click();
  await page.clock.fastForward(60_000);
  await page.reload();
  await expect(page.getByTestId('running-timer')).toHaveText(/^1:\d\d$/);
});

test('the dev panel loads a scenario', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await page.getByTestId('dev-panel-handle').click();
  await page.getByRole('button', { name: 'transition', exact: true }).click();
  await expect(page.getByLabel('Phase: Transition')).toBeVisible();
});
