import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { FilePhotoStore } from '../../../server/src/photos/FilePhotoStore';
import { createApiClient, type TestUser } from '../../support/apiClient';
import { createPopulatedAccount } from '../support/populatedAccount';
import { buildMealRow, pullAllRows } from '../support/rows';
import { setUpServer } from '../support/setUpServer';

const COMMAND_PATH = fileURLToPath(
  new URL('../../../server/src/deleteAccountCommand.ts', import.meta.url),
);

const server = await setUpServer({ models: ['photo'] });

/** Returns the tables and photo directories that mention `user`. */
async function findStoredData({ accountId, email }: TestUser) {
  const directories = await readdir(server.variables.PHOTO_DIRECTORY);
  return [
    ...(await server.findTablesContaining(accountId)),
    ...(await server.findTablesContaining(email)),
    ...(await server.findTablesContaining(email, 'pgboss')),
    ...directories.filter(name => name === accountId),
  ];
}

function runDeleteCommand(identifier: string) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH, identifier], {
    env: { ...process.env, ...server.variables },
  });
}

test('the populated account has a photo and a row in every table with an account id', async () => {
  const user = await createPopulatedAccount(server);
  const tables = await server.queryRows(
    "select table_name from information_schema.columns where column_name = 'account_id'",
  );
  expect(await findStoredData(user)).toEqual(
    expect.arrayContaining([...tables.map(row => row.table_name), user.accountId]),
  );
});

test('deletion leaves no row or photo', async () => {
  const user = await createPopulatedAccount(server);
  await server.requestSignInCode(user.email);
  await user.delete('/account');
  expect(await findStoredData(user)).toEqual([]);
});

test('deletion revokes the sessions on other phones', async () => {
  const user = await server.signUp();
  const { body } = await server.anonymous.post('/auth/sign-in', {
    email: user.email,
    password: user.password,
  });
  await user.delete('/account');
  expect((await createApiClient(server.url, body.token).post('/sync', {})).status).toBe(401);
});

test('signing up again with the address gives an empty account', async () => {
  const user = await createPopulatedAccount(server);
  await user.delete('/account');
  expect((await pullAllRows(await server.signUp(user.email))).rows).toEqual([]);
});

test('pushes that race with the deletion get 200 or 401 and leave no row', async () => {
  const user = await server.signUp();
  async function pushUntilRefused(): Promise<number> {
    const { status } = await user.post('/sync', { rows: [buildMealRow()] });
    return status === 200 ? pushUntilRefused() : status;
  }
  const finalStatuses = Promise.all([1, 2, 3, 4].map(pushUntilRefused));
  await user.delete('/account');
  expect(await finalStatuses).toEqual([401, 401, 401, 401]);
  expect(await findStoredData(user)).toEqual([]);
});

test('a job removes a photo whose upload finished after the deletion', async () => {
  const user = await server.signUp();
  await user.delete('/account');
  const photoStore = new FilePhotoStore(server.variables.PHOTO_DIRECTORY);
  await photoStore.writePhoto(user.accountId, buildMealRow().id, Buffer.from('photo'));
  await server.queryRows(
    "update pgboss.job set start_after = now() where data->>'accountId' = $1",
    [user.accountId],
  );
  await expect.poll(() => findStoredData(user), { interval: 500, timeout: 30_000 }).toEqual([]);
});

test("the operator's command leaves no row or photo", async () => {
  const user = await createPopulatedAccount(server);
  await runDeleteCommand(user.email.toUpperCase());
  expect(await findStoredData(user)).toEqual([]);
});

test("the operator's command fails for an unknown address", async () => {
  await expect(runDeleteCommand('nobody@example.com')).rejects.toThrow('No account matches');
});
