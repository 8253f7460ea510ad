import { afterAll, expect, test } from 'vitest';
import { loadConfig } from '../../../server/src/config';
import { runServer } from '../../../server/src/runServer';
import { createApiClient, createEmailAddress, type ApiClient } from '../../support/apiClient';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer({
  environment: {
    RATE_LIMIT_MULTIPLIER: '1',
    TRUSTED_PROXIES: '127.0.0.1',
    DATABASE_POOL_SIZE: '2',
  },
});

async function startReplica(overrides = {}) {
  const replica = await runServer(loadConfig({ ...server.variables, ...overrides }), {});
  afterAll(replica.close);
  return createApiClient(replica.url);
}

const secondReplica = await startReplica();
const doubledLimitReplica = await startReplica({ RATE_LIMIT_MULTIPLIER: '2' });
const unproxiedReplica = await startReplica({ TRUSTED_PROXIES: '' });

/** Repeats `sendRequest` and returns the number of requests served before the first 429. */
async function countAllowedRequests(sendRequest: (index: number) => Promise<{ status: number }>) {
  let index = 0;
  while (index < 200 && (await sendRequest(index)).status !== 429) {
    index++;
  }
  return index;
}

function guessPassword(client: ApiClient, email: string) {
  return client.post('/auth/sign-in', { email, password: 'a guess' });
}

function sendFromAddress(client: ApiClient, address: string) {
  return client.sendRequest('POST', '/auth/code/sign-in', {}, { 'x-forwarded-for': address });
}

test('an address gets ten password guesses across all replicas', async () => {
  const email = createEmailAddress();
  const allowedCount = await countAllowedRequests(index =>
    guessPassword(index % 2 === 0 ? server.anonymous : secondReplica, email),
  );
  expect(allowedCount).toBe(10);
});

test('concurrent password guesses cannot exceed the limit', async () => {
  const email = createEmailAddress();
  const responses = await Promise.all(
    Array.from({ length: 16 }, () => guessPassword(server.anonymous, email)),
  );
  expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
});

test('successful sign-ins do not count as guesses', async () => {
  const { email, password } = await server.signUp();
  await server.anonymous.post('/auth/sign-in', { email, password });
  expect(await countAllowedRequests(() => guessPassword(server.anonymous, email))).toBe(10);
});

test('a refused request says when to try again', async () => {
  const email = createEmailAddress();
  await countAllowedRequests(() => server.anonymous.post('/auth/code', { email }));
  const { headers, body } = await server.anonymous.post('/auth/code', { email });
  expect(body).toEqual({
    code: 'rate_limited',
    message: 'Too many attempts. Try again in 15 minutes.',
  });
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(840);
});

test.each([
  [1, 5, server.anonymous],
  [2, 10, doubledLimitReplica],
])(
  'with RATE_LIMIT_MULTIPLIER %i an address gets %i codes',
  async (_multiplier, expected, client) => {
    const email = createEmailAddress();
    expect(await countAllowedRequests(() => client.post('/auth/code', { email }))).toBe(expected);
  },
);

test('accounts behind one IP address have separate limits', async () => {
  const [firstUser, secondUser] = [await server.signUp(), await server.signUp()];
  expect(await countAllowedRequests(() => firstUser.get('/export'))).toBe(30);
  expect((await secondUser.get('/export')).status).toBe(200);
});

test('clients behind a trusted proxy have separate limits', async () => {
  expect(await countAllowedRequests(() => sendFromAddress(server.anonymous, '203.0.113.1'))).toBe(
    120,
  );
  expect((await sendFromAddress(server.anonymous, '203.0.113.2')).status).toBe(400);
});

test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
  const allowedCount = await countAllowedRequests(index =>
    sendFromAddress(unproxiedReplica, `198.51.100.${index}`),
  );
  expect(allowedCount).toBe(120);
});

test('a buffered limit reached on one replica reaches the other', async () => {
  await countAllowedRequests(() => sendFromAddress(server.anonymous, '203.0.113.3'));
  await expect
    .poll(() => sendFromAddress(secondReplica, '203.0.113.3'), { interval: 500, timeout: 20_000 })
    .toMatchObject({ status: 429 });
});
