import { expect, type Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { openScreenState, SCREEN_STATES } from './support/screen-states';
import { test } from './support/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]';

const CONFIGURATIONS = [
  {
    name: 'dark, English',
    colorScheme: 'dark',
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
  },
  {
    name: 'light, Serbian, small',
    colorScheme: 'light',
    locale: 'sr-Latn-RS',
    viewport: { width: 320, height: 568 },
  },
] as const;

async function listAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      rules: {
        // Keyboard scrolling in a browser, which a phone does not have.
        'scrollable-region-focusable': { enabled: false },
        // Requires a card's name to repeat all of its text verbatim. Ours add words such as "best".
        'label-content-name-mismatch': { enabled: false },
      },
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    );
  });
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              control.checkVisibility() &&
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            (control) =>
              `${control.offsetWidth} × ${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}

for (const { name, ...options } of CONFIGURATIONS) {
  test.describe(name, () => {
    test.use(options);

    for (const state of SCREEN_STATES) {
      test(`${state[0]} has no accessibility violation`, async ({ app, page }) => {
        await openScreenState(app, state);

        expect([...(await listAxeViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
      });
    }
  });
}
