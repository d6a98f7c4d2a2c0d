/** Writes every screen state to `dist/screenshots`, and each further variant to a subdirectory. */
import { test } from '@playwright/test';
import { DEFAULT_VARIANT, EXTRA_VARIANTS, openPreview, VARIANTS } from './openPreview';
import { SCREEN_STATES } from './states';

const ANIMATION_END_MS = 700;
const requestedNames = (process.env.VARIANTS ?? DEFAULT_VARIANT.name).split(',');

for (const variant of [...VARIANTS, ...EXTRA_VARIANTS].filter(({ name }) =>
  requestedNames.includes(name),
)) {
  const outputDirectory =
    variant === DEFAULT_VARIANT ? 'dist/screenshots' : `dist/screenshots/${variant.name}`;
  test.describe(variant.name, () => {
    test.use({ locale: variant.locale });
    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openPreview(page, state, variant);
        await page.waitForTimeout(ANIMATION_END_MS);
        await page.screenshot({ path: `${outputDirectory}/${state.name}.png` });
      });
    }
  });
}
