import type { SyncRow } from '@katori/core/schemas/sync.schemas';
import type { Browser, BrowserContext, Page } from '@playwright/test';
import type { PreviewServer } from 'vite';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createOnboardingRows } from '../../../dev/sample/rows';
import { pushRows } from '../../../dev/sample/sampleAccount';
import type { TestUser } from '../../support/apiClient';
import { startTestServer, type TestServer } from '../../support/testServer';
import { launchChromium } from './chromium';
import { DEFAULT_START_TIME, TODAY } from './clock';
import { expect } from './expect';
import { servePreview } from './preview';
import { TestPhone } from './TestPhone';

const ACTION_TIMEOUT_MS = 20_000;

interface SuiteOptions {
  server?: Parameters<typeof startTestServer>[0];
  /** A WAV file that the microphone plays. It must exist when a recording starts. */
  microphonePath?: string;
}

type PhoneOptions = Window['initialPreviewSettings'] & {
  /** The clock runs on from this time. Move it with `page.clock`. `null` keeps the real clock. */
  startTime?: Date | null;
  timeZone?: string;
};

interface AccountOptions {
  /** Stored on the server before sign-in. Defaults to `createOnboardingRows(TODAY)`. */
  rows?: SyncRow[];
  /** Signs in to an existing account, as on a second phone. */
  user?: TestUser;
}

function seedLocalApi(page: Page, email: string, rows: SyncRow[]) {
  return page.evaluate(
    async account => {
      const api = window.previewState.localApi!;
      const { token } = await api.signIn({ email: account.email });
      api.setAuthorisation({ token, onUnauthorised() {} });
      await api.syncRows({ cursor: 0, rows: account.rows });
      api.setAuthorisation(undefined);
    },
    { email, rows },
  );
}

/**
 * Starts the real server, the preview and Chromium for one test file. A test fails if a page
 * throws or logs an error, or requests another origin.
 */
export function setUpBrowserTests(suiteOptions: SuiteOptions = {}) {
  let server: TestServer;
  let previewServer: PreviewServer;
  let browser: Browser;
  const pageErrors: string[] = [];

  beforeAll(async () => {
    server = await startTestServer(suiteOptions.server);
    previewServer = await servePreview(inject('previewDirectory'), server.url);
    browser = await launchChromium(suiteOptions.microphonePath);
  });

  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
      for (const page of browser.contexts().flatMap(context => context.pages())) {
        console.log(`Screen at the failure:\n${await page.locator('body').ariaSnapshot()}`);
      }
    }
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await previewServer?.close();
    await server?.close();
  });

  function collectPageErrors(context: BrowserContext, previewUrl: string) {
    context.on('weberror', event => pageErrors.push(event.error().stack || String(event.error())));
    context.on('console', message => {
      // Chromium logs every failed request, which offline and error tests cause on purpose.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        pageErrors.push(message.text());
      }
    });
    context.on('request', request => {
      if (request.url().startsWith('http') && !request.url().startsWith(previewUrl)) {
        pageErrors.push(`Request to another origin: ${request.url()}`);
      }
    });
  }

  /** Opens a fresh install. */
  async function openSignedOut(options: PhoneOptions = {}) {
    const { startTime = DEFAULT_START_TIME, timeZone = 'Asia/Kolkata', ...settings } = options;
    const previewUrl = previewServer.resolvedUrls!.local[0]!;
    const context = await browser.newContext({ locale: 'en-IN', timezoneId: timeZone });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    collectPageErrors(context, previewUrl);
    if (startTime) {
      await context.clock.install({ time: startTime });
    }
    await context.addInitScript(values => (window.initialPreviewSettings = values), settings);

    const page = await context.newPage();
    const phone = new TestPhone(page, await context.newCDPSession(page));
    await phone.setScreenSize('large');
    await page.goto(previewUrl);
    return { phone, page };
  }

  /** Opens a fresh install, signs in through the form and waits for Today. */
  async function openSignedIn({ rows, user, ...options }: PhoneOptions & AccountOptions = {}) {
    const seedRows = rows ?? (user ? [] : createOnboardingRows(TODAY));
    user ??= await server.signUp();
    const { phone, page } = await openSignedOut(options);
    if (options.usesLocalApi) {
      await seedLocalApi(page, user.email, seedRows);
    } else {
      await pushRows(server.url, user.token, seedRows);
    }
    await phone.signIn(user);
    await phone.getTab('Today').waitFor();
    return { phone, page, user };
  }

  return { openSignedOut, openSignedIn, getServer: () => server };
}
