import type { Page } from '@playwright/test';
import type { TestServer } from '../../support/testServer';
import { expect } from '../support/expect';
import type { TestPhone } from '../support/TestPhone';

export function getField({ page }: TestPhone, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function requestCode(phone: TestPhone) {
  await phone.getButton('Send code').click();
  await expect(phone.getText('Enter the code sent to')).toBeVisible();
}

export async function enterEmailedCode(phone: TestPhone, server: TestServer, email: string) {
  await requestCode(phone);
  await getField(phone, '6-digit code').fill(server.getLatestCode(email)!);
}

export function expectOnboarding(phone: TestPhone) {
  return expect(phone.getText('1 of 8')).toBeVisible();
}

/** Returns every value in the preview's AsyncStorage as one string. */
export function readStoredText(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>(resolve => {
        const opening = indexedDB.open('katori');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('entries').objectStore('entries').getAll();
          reading.onsuccess = () => resolve(reading.result.join('\n'));
        };
      }),
  );
}

/** Replaces one value in the preview's AsyncStorage. */
export function writeStoredValue(page: Page, entry: { key: string; value: string }) {
  return page.evaluate(
    ({ key, value }) =>
      new Promise<void>(resolve => {
        const opening = indexedDB.open('katori');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    entry,
  );
}
