import { addDaysToDate, getInstantOnDate } from '@katori/core/days/localDate';
import type { Page } from '@playwright/test';
import { test } from 'vitest';
import { createMealRow, createOnboardingRows } from '../../../dev/sample/rows';
import type { TestUser } from '../../support/apiClient';
import { TODAY } from '../support/clock';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import { getField, readStoredText, writeStoredValue } from './support';

const { openSignedIn, openSignedOut } = setUpBrowserTests();

function openWithMeal(dayStartHour = 0) {
  const onboardingRows = createOnboardingRows(TODAY, { profile: { dayStartHour } });
  return openSignedIn({ rows: [...onboardingRows, createMealRow(TODAY, 'lunch', { samosa: 1 })] });
}

async function openWithPendingWater() {
  const opened = await openWithMeal();
  await opened.phone.setOffline(true);
  await opened.phone.getButton(/250 ml/).click();
  await expect(opened.phone.getText('1 change will sync when you reconnect.')).toBeVisible();
  return opened;
}

async function getSessionHeaders(page: Page) {
  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  return { authorization: `Bearer ${token}` };
}

async function getServerWaterLogs(user: TestUser) {
  return (await user.get('/export')).body.waterLogs;
}

test('a 401 returns to Sign in, and the pending row syncs after signing in again', async () => {
  const { phone, page, user } = await openWithPendingWater();
  await user.sendRequest('POST', '/auth/sign-out', undefined, await getSessionHeaders(page));

  await phone.setOffline(false);
  await expect(phone.getText('Your session has ended.')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Samosa');
  await getField(phone, 'Password').fill(user.password);
  await phone.getButton('Sign in').click();

  await expect(phone.getText('Samosa')).toBeVisible();
  expect(await getServerWaterLogs(user)).toMatchObject([{ ml: 250 }]);
});

test('signing out warns about pending rows, then clears the synced diary', async () => {
  const { phone, page } = await openWithPendingWater();
  await phone.getTab('Settings').click();

  await phone.getButton('Sign out').click();
  await expect(phone.getText('1 change not synced yet')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(phone.getButton('Create account')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Samosa');
});

test('the token of an offline sign-out is revoked on reconnect', async () => {
  const { phone, page, user } = await openWithPendingWater();
  const headers = await getSessionHeaders(page);
  const getStatus = async () =>
    (await user.sendRequest('GET', '/account', undefined, headers)).status;
  await phone.getTab('Settings').click();
  await phone.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getButton('Create account')).toBeVisible();
  expect(await getStatus()).toBe(200);

  await phone.setOffline(false);

  await expect.poll(getStatus).toBe(401);
});

test('deleting the account erases it on the server and on the phone', async () => {
  const { phone, page, user } = await openWithMeal();
  await phone.getTab('Settings').click();

  await phone.getButton('Delete account').click();
  await getField(phone, 'Type DELETE to confirm').fill('delete');
  await phone.getButton('Delete').click();

  await expect(phone.getText('Your account and its data were deleted.')).toBeVisible();
  expect((await user.get('/account')).status).toBe(401);
  expect(await readStoredText(page)).not.toContain('records');
});

test('deleting the account offline says that it needs a connection', async () => {
  const { phone } = await openWithPendingWater();
  await phone.getTab('Settings').click();

  await phone.getButton('Delete account').click();

  await expect(phone.getText('Deleting your account needs a connection.')).toBeVisible();
});

test('a failed sync is shown on Today until a retry succeeds', async () => {
  const { phone, page, user } = await openWithMeal();
  await page.route('**/api/sync', route => route.fulfill({ status: 503 }));
  await phone.getButton(/250 ml/).click();
  await expect(phone.getText('1 change saved on this phone only.')).toBeVisible();

  await page.unroute('**/api/sync');

  await expect(phone.getText("Couldn't sync")).toBeHidden();
  expect(await getServerWaterLogs(user)).toHaveLength(1);
});

test('Today rolls over at the day-start hour, not at midnight', async () => {
  const { phone, page } = await openWithMeal(4);
  await page.clock.setSystemTime(getInstantOnDate(addDaysToDate(TODAY, 1), '03:55', 0));
  await phone.setAppState('active');
  await expect(phone.getText('Samosa')).toBeVisible();

  await page.clock.fastForward('05:00');

  await expect(phone.getText('No meals yet today')).toBeVisible();
});

test('a corrupt month is restored from the server at the next start', async () => {
  const { phone, page, user } = await openWithMeal();
  const key = `accounts/${user.accountId}/rows/meals/${TODAY.slice(0, 7)}`;
  await writeStoredValue(page, { key, value: 'corrupt text' });

  await page.reload();

  await expect(phone.getText('Some data on this phone was damaged.')).toBeVisible();
  await expect(phone.getText('Samosa')).toBeVisible();
});

test('storage from a later release asks for an update', async () => {
  const { phone, page, user } = await openWithMeal();
  await writeStoredValue(page, { key: `accounts/${user.accountId}/index`, value: '{"version":2}' });

  await page.reload();

  await expect(phone.getText('Update Katori')).toBeVisible();
});

test('a mobile number is refused when the server has no SMS sender', async () => {
  const { phone, page } = await openSignedOut();
  await phone.getButton('Sign in').click();
  await Promise.all([
    page.waitForResponse('**/api/auth/methods'),
    page.getByText('One-time code').click(),
  ]);

  await getField(phone, 'E-mail').fill('98765 43210');
  await phone.getButton('Send code').click();

  await expect(phone.getText('Enter an e-mail address like name@example.com.')).toBeVisible();
});
