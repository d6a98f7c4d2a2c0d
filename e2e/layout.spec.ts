import { expect, test } from '@playwright/test';
import { findLayoutFaults } from './findLayoutFaults';
import { openPreview, VARIANTS } from './openPreview';
import { SCREEN_STATES } from './states';

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({ locale: variant.locale });
    for (const state of SCREEN_STATES) {
      test(`${state.name} has no overflow, small target or unlabelled control`, async ({
        page,
      }) => {
        const pageErrors: Error[] = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        await openPreview(page, state, variant);
        await page.clock.runFor(400);
        const faults = await page.evaluate(findLayoutFaults);
        expect(faults.filter((fault) => !state.intendedFault?.test(fault))).toEqual([]);
        expect(pageErrors).toEqual([]);
      });
    }
  });
}
