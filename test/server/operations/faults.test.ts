import { setTimeout } from 'node:timers/promises';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startMailSink } from '../../../dev/mailSink';
import { loadConfig } from '../../../server/src/config';
import { FilePhotoStore } from '../../../server/src/photos/FilePhotoStore';
import { runServer, type ServerParts } from '../../../server/src/runServer';
import { createApiClient, signUpAccount } from '../../support/apiClient';
import { startServerProcess } from '../../support/serverProcess';
import { createTestEnvironment, getModelSources } from '../../support/testServer';
import { startDatabaseProxy } from '../support/databaseProxy';
import { createScanForm } from '../support/populatedAccount';
import { buildMealRow, pullAllRows, syncRows } from '../support/rows';

const POLL_OPTIONS = { timeout: 60_000 };

let variables: Record<string, string>;

beforeEach(async () => {
  const environment = await createTestEnvironment();
  variables = { ...environment.variables, LOG_LEVEL: 'silent' };
  onTestFinished(environment.close);
});

function startReplica(overrides = {}, parts: ServerParts = {}) {
  return runServer(loadConfig({ ...variables, ...overrides }), parts);
}

test('killing one of two replicas mid-sync loses and duplicates no row', async () => {
  const killedReplica = await startServerProcess(variables);
  const otherReplica = await startReplica();
  onTestFinished(otherReplica.close);
  const user = await signUpAccount(killedReplica.url);
  const failoverClient = createApiClient(otherReplica.url, user.token);

  const batches = Array.from({ length: 40 }, () =>
    Array.from({ length: 50 }, () => buildMealRow()),
  );
  const pushes = batches.map(rows => syncRows(user, rows));
  const killed = Promise.any(pushes).then(killedReplica.kill);
  const outcomes = await Promise.allSettled(pushes);
  await killed;
  const unacknowledgedBatches = batches.filter(
    (_, index) => outcomes[index]!.status === 'rejected',
  );
  await Promise.all(unacknowledgedBatches.map(rows => syncRows(failoverClient, rows)));

  const { rows } = await pullAllRows(failoverClient);
  expect(unacknowledgedBatches.length).toBeGreaterThan(0);
  expect(rows.map(row => row.id).sort()).toEqual(
    batches
      .flat()
      .map(row => row.id)
      .sort(),
  );
});

test('requests get 503 while PostgreSQL is down and succeed once it is back', async () => {
  const proxy = await startDatabaseProxy(variables.DATABASE_URL!);
  onTestFinished(proxy.stopProxy);
  const replica = await startReplica({ DATABASE_URL: proxy.url });
  onTestFinished(replica.close);
  const user = await signUpAccount(replica.url);
  const rows = [buildMealRow(), buildMealRow()];
  await syncRows(user, [rows[0]]);

  await proxy.stopProxy();
  const response = await user.post('/sync', { rows: [rows[1]] });
  expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  expect(response.headers.get('retry-after')).toBe('5');
  expect((await user.get('/health')).status).toBe(503);

  await proxy.restartProxy();
  expect((await syncRows(user, [rows[1]])).rows).toEqual(rows);
});

test('a code requested while SMTP is down is reported as delayed and sent once SMTP is back', async () => {
  const stoppedSink = await startMailSink();
  await stoppedSink.close();
  const replica = await startReplica({ SMTP_URL: stoppedSink.url });
  onTestFinished(replica.close);
  const client = createApiClient(replica.url);
  const email = 'asha@example.com';
  expect((await client.post('/auth/code', { email })).body).toEqual({ isDelayed: true });

  const mailSink = await startMailSink(undefined, Number(new URL(stoppedSink.url).port));
  onTestFinished(mailSink.close);
  await expect.poll(() => mailSink.messages, POLL_OPTIONS).toHaveLength(1);
  const code = mailSink.messages[0]!.subject.slice(0, 6);
  expect((await client.post('/auth/code/sign-in', { email, code })).status).toBe(200);
});

test('a scan gets 507 while the photo disk is full, and the same scan succeeds afterwards', async () => {
  const photoStore = new FilePhotoStore(variables.PHOTO_DIRECTORY!);
  vi.spyOn(photoStore, 'writePhoto').mockRejectedValueOnce(
    new Error('ENOSPC: no space left on device'),
  );
  const replica = await startReplica({}, { photoStore, ...getModelSources(['photo']) });
  onTestFinished(replica.close);
  const user = await signUpAccount(replica.url);
  const form = await createScanForm();

  const response = await user.post('/meals/analyse', form);
  expect(response).toMatchObject({ status: 507, body: { code: 'photo_storage_unavailable' } });
  const { photoKey } = (await user.post('/meals/analyse', form)).body;
  expect((await user.get(`/photos/${photoKey}`)).status).toBe(200);
});

test('shutdown waits for a request in progress, and not for its idle connection', async () => {
  let closed: Promise<void> | undefined;
  async function sendSms() {
    closed = replica.close();
    await setTimeout(200);
  }
  const replica = await startReplica({}, { smsSender: { sendSms } });
  const response = await createApiClient(replica.url).post('/auth/code', { phone: '98765 43210' });
  await closed;
  expect(response.status).toBe(200);
  expect(response.headers.get('connection')).toBe('close');
});
