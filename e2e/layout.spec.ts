import { expect, test } from '@playwright/test';
import { findLayoutFaults } from './findLayoutFaults';
import { openPreview, VARIANTS } from './openPreview';
import { SCREEN_STATES } from './states';

for (const variant of VARIANTS) {
  for (const state of SCREEN_STATES) {
    test(`${state.name} (${variant.name}) has no overflow, small target or unlabelled control`, async ({
      page,
    }) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      await openPreview(page, state, variant);
      await page.clock.runFor(400);
      expect(await page.evaluate(findLayoutFaults)).toEqual([]);
      expect(pageErrors).toEqual([]);
    });
  }
}
