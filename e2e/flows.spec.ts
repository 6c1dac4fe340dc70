import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { test } from './support/test';

const ONE_DAY_MS = 86_400_000;

/** Starts on Home and ends on the summary, with a hold of at least 45 s. */
async function runQuickHold(app: AppDriver): Promise<void> {
  await app.pressControl('Quick hold');
  await app.pressControl('Classic plank');
  await app.waitForTimer();
  await app.advanceClock(50_000);
  await app.pressControl('Stop');
}

async function saveSummary(app: AppDriver): Promise<void> {
  await app.pressControl('Save');
  await expect(app.findControl('Home', 'tab')).toBeVisible();
}

/** The bytes of every file in which the browser keeps the database, its WAL included. */
async function readDatabaseFiles(page: Page): Promise<string> {
  // Leaving the app releases its file locks.
  await page.goto('/metadata.json');
  return page.evaluate(async () => {
    async function readDirectory(directory): Promise<string> {
      let text = '';
      for await (const entry of directory.values()) {
        text +=
          entry.kind === 'file' ? await (await entry.getFile()).text() : await readDirectory(entry);
      }
      return text;
    }
    return readDirectory(await navigator.storage.getDirectory());
  });
}

test('a saved hold is the record after a reload', async ({ app, page }) => {
  await app.openUrl('/');
  await runQuickHold(app);
  await expect(page.getByText('New record!')).toBeVisible();
  await app.pressControl('Set 1');
  await app.fillField('Seconds held', '45');
  await app.pressControl('Set time');
  await saveSummary(app);

  await page.reload();

  await expect(app.findControl('Classic plank, best 0:45.0')).toBeVisible();
});

test('the colours follow a change to the dark scheme', async ({ app, page }) => {
  await app.openUrl('/');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(app.findControl('Plankline', 'heading')).toHaveCSS('color', 'rgb(250, 250, 250)');
});

test('a running session returns paused after a reload', async ({ app, page }) => {
  await app.openUrl('/');
  await app.pressControl('Classic plank');
  await app.waitForTimer();
  await app.advanceClock(20_000);
  await expect(page.getByRole('timer')).toHaveText(/00:1[6-9]/);

  await page.reload();

  await expect(page.getByText('Session restored')).toBeVisible();
});

test('Beginner day 2 is locked until the day after day 1', async ({ app, page }) => {
  await app.openUrl('/programs');
  await app.pressControl('Start: Beginner 30-day');
  await app.pressControl('Start day 1');
  await app.waitForTimer();
  await app.advanceClock(125_000);
  await saveSummary(app);

  await app.pressControl('Programs', 'tab');
  await app.pressControl('Resume: Beginner 30-day');
  await expect(page.getByText('Day 2 is locked until tomorrow')).toBeVisible();
  await expect(app.findControl('Start day 2')).toBeDisabled();

  await app.advanceClock(ONE_DAY_MS);
  await expect(app.findControl('Start day 2')).toBeEnabled();
});

test('a session reaches Progress while offline', async ({ app, page }) => {
  await app.openUrl('/');
  await expect(page.getByText('Start your first hold')).toBeVisible();
  // On a phone the clips are bundled; in the preview they are files on the server.
  await app.pressControl('Settings');
  await app.pressControl('Sound', 'switch');
  await app.pressControl('Back');
  await page.context().setOffline(true);

  await runQuickHold(app);
  await saveSummary(app);
  await app.pressControl('Progress', 'tab');

  await expect(app.findControl('Line chart with 1 training day', 'img')).toBeVisible();
});

test('Erase all data leaves no note text in the database files', async ({ app, page }) => {
  await app.openUrl('/');
  await runQuickHold(app);
  await app.fillField('Note', 'PRIVATE-TEXT');
  await saveSummary(app);
  expect((await readDatabaseFiles(page)).includes('PRIVATE-TEXT')).toBe(true);

  await page.goto('/settings');
  await app.pressControl('Erase all data');
  await app.pressControl('Continue');
  await app.pressControl('Erase everything');
  await expect(page.getByText('All your data was erased.')).toBeVisible();

  expect((await readDatabaseFiles(page)).includes('PRIVATE-TEXT')).toBe(false);
});
