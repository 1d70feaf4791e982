import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { tour } from './tour/tour';

test.describe('an accessibility scan finds nothing serious', () => {
  tour('en', async (page, stop) => {
    // The app has no frames, so the scan needs no second page to gather its results in.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect.soft(serious, stop).toEqual([]);
  });
});
