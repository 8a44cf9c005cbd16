import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { testEachState } from './catalogue';
import { COLOR_SCHEMES, setColorScheme } from './support/display';

// These rules concern the preview's HTML page, which the phone app does not have.
const HTML_PAGE_RULES = [
  'landmark-one-main', // The page has no <main>; iOS and Android have no landmarks.
  'page-has-heading-one', // Requires aria-level; headings on iOS and Android have no level.
  'region', // Requires all content to be inside a landmark.
];

async function listViolations(page) {
  // Legacy mode skips the second page that axe-core opens to merge the results of iframes.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(HTML_PAGE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

test.describe('axe-core finds no violation', () => {
  testEachState(async (page) => {
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await listViolations(page), colorScheme).toEqual([]);
    }
  });
});
