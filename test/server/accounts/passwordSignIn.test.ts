import { describe, expect, test } from 'vitest';
import { createApiClient, createEmailAddress, TEST_PASSWORD } from '../../support/apiClient';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

function signIn(email: string, password = TEST_PASSWORD) {
  return server.anonymous.post('/auth/sign-in', { email, password });
}

describe('sign-up', () => {
  test('returns a token for an account whose address is not yet verified', async () => {
    const user = await server.signUp();
    const { body } = await user.get('/account');
    expect(body).toMatchObject({ id: user.accountId, email: user.email, isEmailVerified: false });
  });

  test('creates one account when the same address signs up concurrently', async () => {
    const credentials = { email: createEmailAddress(), password: TEST_PASSWORD };
    const responses = await Promise.all(
      [1, 2, 3].map(() => server.anonymous.post('/auth/sign-up', credentials)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test.each([
    ['asha@example', TEST_PASSWORD, 'name@example.com'],
    ['as\u0000ha@example.com', TEST_PASSWORD, 'name@example.com'],
    ['asha@example.com', 'short', 'at least 8'],
    ['asha@example.com', 'x'.repeat(201), 'at most 200'],
  ])('explains why %j with that password is refused', async (email, password, expectedText) => {
    const { status, body } = await server.anonymous.post('/auth/sign-up', { email, password });
    expect(status).toBe(400);
    expect(body.message).toContain(expectedText);
  });

  test('stores the password as an Argon2id hash', async () => {
    const { accountId } = await server.signUp();
    const [row] = await server.queryRows('select * from accounts where id = $1', [accountId]);
    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  });
});

describe('sign-in', () => {
  test('ignores the case of the address and surrounding spaces', async () => {
    const { accountId } = await server.signUp('asha.rao@example.com');
    expect((await signIn(' Asha.Rao@Example.COM ')).body.account.id).toBe(accountId);
  });

  test('accepts a password typed in another Unicode normal form', async () => {
    const email = createEmailAddress();
    await server.anonymous.post('/auth/sign-up', { email, password: 'caf\u00e9 masala' });
    expect((await signIn(email, 'cafe\u0301 masala')).status).toBe(200);
  });

  test('gives the same answer for a wrong password and an unknown address', async () => {
    const { email } = await server.signUp();
    const wrongPassword = await signIn(email, 'not the password');
    const unknownAddress = await signIn(createEmailAddress());
    expect([wrongPassword.status, unknownAddress.status]).toEqual([401, 401]);
    expect(wrongPassword.body).toEqual(unknownAddress.body);
  });
});

describe('sessions', () => {
  function setSessionLifetime(accountId: string, interval: string) {
    const query = 'update sessions set expires_at = now() + $2::interval where account_id = $1';
    return server.queryRows(query, [accountId, interval]);
  }

  test('no table holds a token', async () => {
    const { token } = await server.signUp();
    expect(await server.findTablesContaining(token)).toEqual([]);
  });

  test('signing out revokes that session only', async () => {
    const user = await server.signUp();
    const otherPhone = createApiClient(server.url, (await signIn(user.email)).body.token);
    await user.post('/auth/sign-out');
    expect((await user.get('/account')).body.code).toBe('invalid_session');
    expect((await otherPhone.get('/account')).status).toBe(200);
  });

  test('an expired session is refused', async () => {
    const user = await server.signUp();
    await setSessionLifetime(user.accountId, '-1 minute');
    expect((await user.get('/account')).status).toBe(401);
  });

  test('using a session extends it', async () => {
    const user = await server.signUp();
    await setSessionLifetime(user.accountId, '1 day');
    await user.get('/account');
    const query = "select from sessions where account_id = $1 and expires_at > now() + '360 days'";
    expect(await server.queryRows(query, [user.accountId])).toHaveLength(1);
  });
});
