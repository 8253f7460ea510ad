import { test } from 'vitest';
import { createMealRow, createOnboardingRows } from '../../../dev/sample/rows';
import { pushRows } from '../../../dev/sample/sampleAccount';
import { createEmailAddress, TEST_PASSWORD } from '../../support/apiClient';
import { TODAY } from '../support/clock';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';
import { enterEmailedCode, expectOnboarding, getField, requestCode } from './support';

const textMessages: { to: string; text: string }[] = [];
const { openSignedIn, openSignedOut, getServer } = setUpBrowserTests({
  server: { smsSender: { sendSms: async message => void textMessages.push(message) } },
});

/** Creates an account with a verified address and a samosa in today's diary. */
async function createVerifiedUser() {
  const server = getServer();
  const user = await server.signUp();
  const { email } = user;
  await user.post('/account/email/code', { email });
  await user.post('/account/email/verify', { email, code: server.getLatestCode(email) });
  const rows = [...createOnboardingRows(TODAY), createMealRow(TODAY, 'lunch', { samosa: 1 })];
  await pushRows(server.url, user.token, rows);
  return user;
}

async function openCodeForm() {
  const { phone, page } = await openSignedOut();
  await phone.getButton('Sign in').click();
  await page.getByText('One-time code').click();
  return phone;
}

test('signing up with a password opens onboarding', async () => {
  const { phone } = await openSignedOut();
  await phone.getButton('Create account').click();

  await getField(phone, 'E-mail').fill(` ${createEmailAddress().toUpperCase()} `);
  await getField(phone, 'Password').fill(TEST_PASSWORD);
  await phone.getButton('Create account').click();

  await expectOnboarding(phone);
});

test('an invalid sign-up names each fault and keeps the typed text', async () => {
  const { phone } = await openSignedOut();
  await phone.getButton('Create account').click();

  await getField(phone, 'E-mail').fill('asha@example');
  await getField(phone, 'Password').fill('short');
  await phone.getButton('Create account').click();

  await expect(phone.getText('Enter an e-mail address like')).toBeVisible();
  await expect(phone.getText('Use a password of at least 8 characters.')).toBeVisible();
  await expect(getField(phone, 'E-mail')).toHaveValue('asha@example');
});

test('a wrong password is reported on the form', async () => {
  const { email } = await getServer().signUp();
  const { phone } = await openSignedOut();

  await phone.signIn({ email, password: 'not the password' });

  await expect(phone.getText('The e-mail address or password is wrong.')).toBeVisible();
});

test('a wrong code is refused and the right one, pasted with a space, opens the diary', async () => {
  const { email } = await createVerifiedUser();
  const phone = await openCodeForm();
  await getField(phone, 'E-mail or mobile number').fill(email);
  await requestCode(phone);
  const code = getServer().getLatestCode(email)!;

  await getField(phone, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(phone.page.getByRole('alert')).toContainText('code');
  await getField(phone, '6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(phone.getText('Samosa')).toBeVisible();
});

test('a mobile number signs up with a code from a text message', async () => {
  const phone = await openCodeForm();
  await getField(phone, 'E-mail or mobile number').fill('98765 43210');
  await requestCode(phone);
  const message = textMessages.find(({ to }) => to === '+919876543210')!;

  await getField(phone, '6-digit code').fill(message.text.match(/\d{6}/)![0]);

  await expectOnboarding(phone);
});

test('a password reset opens the diary and sets the new password', async () => {
  const { email } = await createVerifiedUser();
  const password = 'a brand new password';
  const { phone } = await openSignedOut();
  await phone.getButton('Sign in').click();
  await getField(phone, 'E-mail').fill(email);

  await phone.getButton('Forgot password?').click();
  await enterEmailedCode(phone, getServer(), email);
  await getField(phone, 'New password').fill(password);
  await phone.getButton('Save and sign in').click();

  await expect(phone.getText('Samosa')).toBeVisible();
  expect((await getServer().anonymous.post('/auth/sign-in', { email, password })).status).toBe(200);
});

test('a new phone whose first pull fails offers a retry instead of onboarding', async () => {
  const user = await createVerifiedUser();
  const { phone, page } = await openSignedOut();
  await page.route('**/api/sync', route => route.fulfill({ status: 503 }));
  await phone.signIn(user);
  await expect(phone.getText("Couldn't get your diary")).toBeVisible();
  await expect(phone.getButton('Try again')).toBeVisible();

  await page.unroute('**/api/sync');

  await expect(phone.getText('Samosa')).toBeVisible();
});

test('a mistyped address is corrected and verified from Today', async () => {
  const { phone, user } = await openSignedIn();
  const email = createEmailAddress();

  await phone.getButton('Verify').click();
  await getField(phone, 'E-mail').fill(email);
  await enterEmailedCode(phone, getServer(), email);

  await expect(phone.getText('No meals yet today')).toBeVisible();
  await expect(phone.getButton('Verify')).toBeHidden();
  expect((await user.get('/account')).body).toMatchObject({ email, isEmailVerified: true });
});

test("an account whose address was claimed by the mailbox's owner is asked for another", async () => {
  const { phone, user } = await openSignedIn();
  const { anonymous, getLatestCode } = getServer();
  const { email } = user;
  await anonymous.post('/auth/code', { email });
  await anonymous.post('/auth/code/sign-in', { email, code: getLatestCode(email) });

  await phone.setAppState('active');

  await expect(phone.getButton('Add e-mail')).toBeVisible();
});
