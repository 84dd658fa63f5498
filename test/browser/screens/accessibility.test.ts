import AxeBuilder from '@axe-core/playwright';

import { declareScreenTests, setColorScheme } from './screen-tests';
import { PHONE_OPTIONS } from '../harness/device';
import { expect } from '../support/fixtures';

const SEVERE_IMPACTS = ['serious', 'critical'];
/** The only rules whose result depends on the theme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function findSevereViolations(page, options) {
  // Legacy mode runs in `page` alone, instead of opening a second page to merge frame results.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...options });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => SEVERE_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

// The checks are polled, because contrast is too low during a fade or a theme change.
declareScreenTests(PHONE_OPTIONS.viewport, async (phone) => {
  await expect.poll(() => findSevereViolations(phone.page), 'Violations in light mode').toEqual([]);

  await setColorScheme(phone, 'dark');
  await expect
    .poll(
      () => findSevereViolations(phone.page, { runOnly: COLOR_RULES }),
      'Violations in dark mode',
    )
    .toEqual([]);
});
