import AxeBuilder from '@axe-core/playwright';

import { COLOR_SCHEMES, declareScreenTests, setColorScheme } from './screen-tests';
import { PHONE_OPTIONS } from '../harness/device';
import { expect } from '../support/fixtures';

const SEVERE_IMPACTS = ['serious', 'critical'];

async function findSevereViolations(page) {
  // Legacy mode runs in `page` alone, instead of opening a second page to merge frame results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => SEVERE_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

declareScreenTests(PHONE_OPTIONS.viewport, async (phone) => {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(phone, colorScheme);
    // Polled, because contrast is wrong during a fade or a theme change.
    await expect
      .poll(() => findSevereViolations(phone.page), `Violations in ${colorScheme} mode`)
      .toEqual([]);
  }
});
