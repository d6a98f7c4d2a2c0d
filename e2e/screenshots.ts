/** Writes every screen state to `dist/screenshots`, and each further variant to a subdirectory. */
import { test } from '@playwright/test';
import { DEFAULT_VARIANT, openPreview, VARIANTS } from './openPreview';
import { SCREEN_STATES } from './states';

const ANIMATION_END_MS = 700;
const requestedNames = (process.env.VARIANTS ?? DEFAULT_VARIANT.name).split(',');

for (const variant of VARIANTS.filter(({ name }) => requestedNames.includes(name))) {
  const outputDirectory =
    variant === DEFAULT_VARIANT ? 'dist/screenshots' : `dist/screenshots/${variant.name}`;
  for (const state of SCREEN_STATES) {
    test(`${state.name} (${variant.name})`, async ({ page }) => {
      await openPreview(page, state, variant);
      await page.waitForTimeout(ANIMATION_END_MS);
      await page.screenshot({ path: `${outputDirectory}/${state.name}.png` });
    });
  }
}
