import { describe, expect, test } from 'vitest';
import type { SmsMessage } from '../../../server/src/mail/sender.types';
import { createApiClient, createEmailAddress, type TestUser } from '../../support/apiClient';
import { buildWeightRow, pullAllRows, syncRows } from '../support/rows';
import { setUpServer } from '../support/setUpServer';

const smsMessages: SmsMessage[] = [];
const server = await setUpServer({
  smsSender: { sendSms: async message => void smsMessages.push(message) },
});
const { anonymous, requestSignInCode } = server;

function submitCode(email: string, code: string) {
  return anonymous.post('/auth/code/sign-in', { email, code });
}

async function signInByCode(email: string) {
  return (await submitCode(email, await requestSignInCode(email))).body;
}

async function verifyEmail(user: TestUser, email = user.email) {
  await user.post('/account/email/code', { email });
  return user.post('/account/email/verify', { email, code: server.getLatestCode(email) });
}

async function submitWrongCodes(email: string, correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: attemptCount }, () => submitCode(email, wrongCode)));
}

describe('a one-time code', () => {
  test('creates a verified account for a new address', async () => {
    const email = createEmailAddress();
    expect(await signInByCode(email)).toMatchObject({
      isNewAccount: true,
      account: { email, isEmailVerified: true },
    });
  });

  test('opens the account that has verified the address', async () => {
    const user = await server.signUp();
    await verifyEmail(user);
    expect(await signInByCode(user.email)).toMatchObject({
      isNewAccount: false,
      account: { id: user.accountId },
    });
  });

  test('is accepted with a space in it', async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);
    expect((await submitCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  test('works once, even when submitted concurrently', async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);
    const responses = await Promise.all([1, 2, 3].map(() => submitCode(email, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts gets status %i', async (attemptCount, expectedStatus) => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);
    await submitWrongCodes(email, code, attemptCount);
    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  test('expires after ten minutes', async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);
    await server.queryRows("update one_time_codes set expires_at = expires_at - interval '10 min'");
    expect((await submitCode(email, code)).body.message).toContain('no longer valid');
  });

  test('is replaced by a newer code', async () => {
    const email = createEmailAddress();
    const firstCode = await requestSignInCode(email);
    await requestSignInCode(email);
    expect((await submitCode(email, firstCode)).status).toBe(400);
  });

  test('does not work for another address', async () => {
    const otherEmail = createEmailAddress();
    await requestSignInCode(otherEmail);
    const code = await requestSignInCode(createEmailAddress());
    expect((await submitCode(otherEmail, code)).status).toBe(400);
  });

  test('does not sign in when it was sent to verify an address', async () => {
    const user = await server.signUp();
    await user.post('/account/email/code', { email: user.email });
    expect((await submitCode(user.email, server.getLatestCode(user.email)!)).status).toBe(400);
  });
});

describe("when the mailbox's owner signs in by code to an unverified address", () => {
  async function claimAddress() {
    const firstUser = await server.signUp();
    await syncRows(firstUser, [buildWeightRow(70)]);
    const owner = createApiClient(server.url, (await signInByCode(firstUser.email)).token);
    return { firstUser, owner };
  }

  test('the owner gets an empty account', async () => {
    const { owner } = await claimAddress();
    expect((await pullAllRows(owner)).rows).toEqual([]);
  });

  test('the first account keeps its session and data, and loses the address', async () => {
    const { firstUser } = await claimAddress();
    expect((await pullAllRows(firstUser)).rows).toEqual([buildWeightRow(70)]);
    expect((await firstUser.get('/account')).body.email).toBeNull();
  });

  test("the first account's password still opens the first account", async () => {
    const { email, password, accountId } = (await claimAddress()).firstUser;
    const { body } = await anonymous.post('/auth/sign-in', { email, password });
    expect(body.account.id).toBe(accountId);
  });
});

describe('e-mail verification', () => {
  test('corrects a mistyped address', async () => {
    const user = await server.signUp('ravi@exmaple.com');
    await verifyEmail(user, 'ravi@example.com');
    const credentials = { email: 'ravi@example.com', password: user.password };
    const { body } = await anonymous.post('/auth/sign-in', credentials);
    expect(body.account).toMatchObject({ id: user.accountId, isEmailVerified: true });
  });

  test('takes an address from an account that never verified it', async () => {
    const [user, otherUser] = [await server.signUp(), await server.signUp()];
    expect((await verifyEmail(user, otherUser.email)).body.email).toBe(otherUser.email);
  });

  test('refuses an address that another account has verified', async () => {
    const [user, otherUser] = [await server.signUp(), await server.signUp()];
    await verifyEmail(otherUser);
    expect((await verifyEmail(user, otherUser.email)).body.code).toBe('email_taken');
  });

  test('refuses a code that another account asked for', async () => {
    const [user, { email, post }] = [await server.signUp(), await server.signUp()];
    await post('/account/email/code', { email });
    const code = server.getLatestCode(email);
    expect((await user.post('/account/email/verify', { email, code })).status).toBe(400);
  });
});

describe('password reset', () => {
  const NEW_PASSWORD = 'a different password';

  async function resetPassword(email: string) {
    const code = await requestSignInCode(email);
    return (await anonymous.post('/auth/password-reset', { email, code, password: NEW_PASSWORD }))
      .body;
  }

  test('replaces the password', async () => {
    const user = await server.signUp();
    const { email, password } = user;
    await verifyEmail(user);
    await resetPassword(email);
    expect((await anonymous.post('/auth/sign-in', { email, password })).status).toBe(401);
    expect((await anonymous.post('/auth/sign-in', { email, password: NEW_PASSWORD })).status).toBe(
      200,
    );
  });

  test('revokes every session except the one that it returns', async () => {
    const user = await server.signUp();
    await verifyEmail(user);
    const { token } = await resetPassword(user.email);
    expect((await user.get('/account')).status).toBe(401);
    expect((await createApiClient(server.url, token).get('/account')).body.id).toBe(user.accountId);
  });

  test('does not open an unverified account', async () => {
    const user = await server.signUp();
    expect((await resetPassword(user.email)).account.id).not.toBe(user.accountId);
  });
});

describe('phone sign-in', () => {
  test('is offered when the server has an SMS sender', async () => {
    expect((await anonymous.get('/auth/methods')).body).toEqual({
      emailCode: true,
      phoneCode: true,
    });
  });

  test.each(['98765 43210', '098765-43210', '+91 98765 43210', '0091 9876543210'])(
    'reads %j as +919876543210',
    async phone => {
      await anonymous.post('/auth/code', { phone });
      const { to, text } = smsMessages.pop()!;
      const { body } = await anonymous.post('/auth/code/sign-in', {
        phone,
        code: text.slice(0, 6),
      });
      expect([to, body.account.phone]).toEqual(['+919876543210', '+919876543210']);
    },
  );
});
