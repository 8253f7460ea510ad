import { expect as playwrightExpect } from '@playwright/test';

/** Playwright's `expect`. Its locator matchers and `expect.poll` retry until the timeout. */
export const expect = playwrightExpect.configure({ timeout: 20_000 });
