import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/lib/i18n/instance';
import type { Language } from '@/types/settings';

/** A Saturday evening in the configured time zone. */
const START_TIME = '2027-03-20T19:20:00+01:00';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview by role and label, in either language. */
export class AppDriver {
  readonly page: Page;
  readonly t: TFunction;

  constructor(page: Page, language: Language = 'en') {
    this.page = page;
    this.t = i18n.getFixedT(language);
  }

  /** The page's clock starts at START_TIME and runs; advanceClock moves it ahead. */
  async openUrl(url: string): Promise<void> {
    await this.page.clock.install({ time: START_TIME });
    await this.page.goto(url);
    await this.waitForHeading();
  }

  async waitForHeading(): Promise<void> {
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** A string name matches from the start of the accessible name. */
  findControl(name: string | RegExp, role: Role = 'button'): Locator {
    const pattern =
      typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?()[\]\\]/g, '\\$&')}`) : name;
    return this.page.getByRole(role, { name: pattern }).last();
  }

  async pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.findControl(name, role).click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.findControl(name, 'textbox').fill(text);
  }

  async waitForTimer(): Promise<void> {
    await expect(this.page.getByRole('timer')).toBeVisible();
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.page.clock.fastForward(durationMs);
  }
}
