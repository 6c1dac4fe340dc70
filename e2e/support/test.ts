import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL, locale }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => {
      // React logs the error that this scenario throws on purpose.
      const isIntended = message.text().includes('scenario "render-error"');
      if (message.type() === 'error' && !isIntended) problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(error.message));
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(new AppDriver(page, locale?.startsWith('sr') ? 'sr' : 'en'));

    expect(problems).toEqual([]);
  },
});
