import { AppDriver } from '@/e2e/support/app-driver';
import { openScreenState, SCREEN_STATES } from '@/e2e/support/screen-states';
import { test } from '@playwright/test';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const CONFIGURATIONS = [
  { name: 'light', colorScheme: 'light', language: 'en', locale: 'en-GB', ...REGULAR_PHONE },
  { name: 'dark', colorScheme: 'dark', language: 'en', locale: 'en-GB', ...REGULAR_PHONE },
  { name: 'serbian', colorScheme: 'light', language: 'sr', locale: 'sr-Latn-RS', ...SMALL_PHONE },
] as const;

for (const { name, colorScheme, language, locale, viewport, insets } of CONFIGURATIONS) {
  test.describe(name, () => {
    test.use({ colorScheme, locale, viewport, deviceScaleFactor: 2 });

    for (const state of SCREEN_STATES) {
      test(state[0], async ({ page }) => {
        const devtools = await page.context().newCDPSession(page);
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScreenState(new AppDriver(page, language), state);
        await page.screenshot({
          path: `screenshots/${name}/${state[0]}.png`,
          // A phone draws no focus ring after a touch.
          style: '* { outline: none !important }',
        });
      });
    }
  });
}
