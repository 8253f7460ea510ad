import path from 'node:path';
import type { CDPSession, FileChooser, Locator, Page } from '@playwright/test';

const SCREENS = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 16 } },
};
type ScreenSize = keyof typeof SCREENS;

const SCREENSHOT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ??
  path.resolve(import.meta.dirname, '../../../.cache/screenshots');
const ANIMATION_DURATION_MS = 900;

/** One simulated phone: a page with its own storage, and controls for the device stand-ins. */
export class TestPhone {
  constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  /** Matches `name` exactly. Screens lower in a stack stay in the DOM, but are not matched. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches a substring, on the visible screen only. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getTab(name: 'Today' | 'Progress' | 'Log a meal' | 'Coach' | 'Settings') {
    return this.page.getByRole('tab', { name, exact: true });
  }

  /** Submits the sign-in form, starting from the welcome screen. */
  async signIn({ email, password }: { email: string; password: string }) {
    await this.getButton('Sign in').click();
    await this.page.getByLabel('E-mail', { exact: true }).fill(email);
    await this.page.locator('input[type="password"]').fill(password);
    await this.getButton('Sign in').click();
  }

  async setScreenSize(size: ScreenSize) {
    const { viewport, insets } = SCREENS[size];
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize(viewport);
  }

  /** Writes `<name>-320.png` and `<name>-390.png`, and leaves the screen at the large size. */
  async takeScreenshots(name: string) {
    for (const size of ['small', 'large'] as const) {
      await this.setScreenSize(size);
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
      const fileName = `${name}-${SCREENS[size].viewport.width}.png`;
      await this.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
    }
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Presses `button` (shutter, gallery or import) and answers the file chooser that it opens. */
  async chooseFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(file);
  }

  /** react-native-web derives `AppState` from the document's visibility. */
  setAppState(appState: 'active' | 'background') {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Leaves the app, changes the system settings and returns. A reload undoes the change. */
  async changeSystemSettings(settings: Window['initialPreviewSettings']) {
    await this.setAppState('background');
    await this.page.evaluate(values => void Object.assign(window.previewState, values), settings);
    await this.setAppState('active');
  }

  /** Presses "+250 ml" on a reminder notification. */
  pressWaterAction() {
    return this.page.evaluate(() => window.previewState.pressWaterAction!());
  }

  getPendingReminders() {
    return this.page.evaluate(() => window.previewState.pendingReminders);
  }

  getSharedFiles() {
    return this.page.evaluate(() => window.previewState.sharedFiles);
  }

  getPlayedSoundCount() {
    return this.page.evaluate(() => window.previewState.playedSoundCount);
  }

  getOpenedSettingsCount() {
    return this.page.evaluate(() => window.previewState.openedSettingsCount);
  }
}
