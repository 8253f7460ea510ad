import { expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl } from '../../../dev/database';
import { loadConfig } from '../../../server/src/config';
import { runServer } from '../../../server/src/runServer';
import { createApiClient, createForm } from '../../support/apiClient';
import { createTestEnvironment, startTestServer } from '../../support/testServer';
import { startDatabaseProxy } from '../support/databaseProxy';
import { buildMealRow, syncRows } from '../support/rows';

const DATABASE_URL = getDatabaseUrl();

test('the defaults listen on loopback, trust no proxy and serve no metrics', () => {
  const config = loadConfig({ DATABASE_URL, METRICS_PORT: '' });
  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXIES: [] });
  expect(config.METRICS_PORT).toBeUndefined();
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ RATE_LIMIT_MULTIPLIER: '0' }, 'RATE_LIMIT_MULTIPLIER'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM'],
])('the configuration %j is refused with a message that names %s', (variables, expectedName) => {
  expect(() => loadConfig({ DATABASE_URL, ...variables })).toThrow(`${expectedName}:`);
});

test('an unreachable PostgreSQL gives one message that says what to do', async () => {
  const proxy = await startDatabaseProxy(DATABASE_URL);
  await proxy.stopProxy();
  const config = loadConfig({ DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' });
  await expect(runServer(config, {})).rejects.toThrow(
    /is unreachable.*Start it, or set DATABASE_URL/,
  );
});

test('a refused login gives a message that names the user and not the password', async () => {
  const url = Object.assign(new URL(DATABASE_URL), {
    username: 'katori_nobody',
    password: 'sesame',
  });
  const config = loadConfig({ DATABASE_URL: url.href, LOG_LEVEL: 'silent' });
  const message = await runServer(config, {}).catch(error => error.message);
  expect(message).toContain('refused the login of user "katori_nobody"');
  expect(message).not.toContain('sesame');
});

test('replicas that start together on an empty database all become healthy', async () => {
  const environment = await createTestEnvironment();
  onTestFinished(environment.close);
  const config = loadConfig({ ...environment.variables, DATABASE_POOL_SIZE: '2' });
  const replicas = await Promise.all([1, 2, 3].map(() => runServer(config, {})));
  for (const replica of replicas) {
    onTestFinished(replica.close);
    expect((await createApiClient(replica.url).get('/health')).status).toBe(200);
  }
});

test('a model that fails to load gives 503 on its route and leaves the diary working', async () => {
  const server = await startTestServer({
    resolveSpeechModel: () => Promise.reject(new Error('Download failed')),
    environment: { LOG_LEVEL: 'silent' },
  });
  onTestFinished(server.close);
  const user = await server.signUp();
  const form = createForm({ audio: Buffer.from('audio') });
  expect((await user.post('/meals/parse-voice', form)).status).toBe(503);
  expect((await user.get('/health')).body.unavailableModels).toContain('speech');
  expect((await syncRows(user, [buildMealRow()])).rows).toHaveLength(1);
});

test('a server without senders offers no code sign-in and says so when asked for a code', async () => {
  const server = await startTestServer({ environment: { SMTP_URL: '' } });
  onTestFinished(server.close);
  const methods = await server.anonymous.get('/auth/methods');
  const codeRequest = await server.anonymous.post('/auth/code', { phone: '98765 43210' });
  expect(methods.body).toEqual({ emailCode: false, phoneCode: false });
  expect(codeRequest.body.code).toBe('channel_unavailable');
});
