import { sessionSchema } from '@katori/core/schemas/account.schemas';
import {
  MAX_PUSH_ROW_COUNT,
  syncResponseSchema,
  type SyncRow,
} from '@katori/core/schemas/sync.schemas';
import { eq } from 'drizzle-orm';
import { accounts } from '../../server/src/accounts/accounts.tables';
import type { RunningServer } from '../../server/src/runServer';
import { createSampleDiary } from './sampleDiary';

export const SAMPLE_CREDENTIALS = { email: 'sample@example.com', password: 'katori-sample' };

function postJson(url: string, body: object, headers = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

async function readJson(response: Response): Promise<unknown> {
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Throws if the server rejects a row. */
export async function pushRows(apiUrl: string, token: string, rows: SyncRow[]): Promise<void> {
  let cursor = 0;
  for (let index = 0; index < rows.length; index += MAX_PUSH_ROW_COUNT) {
    const request = { cursor, rows: rows.slice(index, index + MAX_PUSH_ROW_COUNT) };
    const response = await postJson(`${apiUrl}/sync`, request, {
      Authorization: `Bearer ${token}`,
    });
    const page = syncResponseSchema.parse(await readJson(response));
    const rejection = page.results.find(result => result.status === 'rejected');
    if (rejection) {
      throw new Error(`POST /sync rejected a row: ${rejection.message}`);
    }
    cursor = page.cursor;
  }
}

/** Leaves an existing sample account, and the changes made to it, as they are. */
export async function createSampleAccountIfMissing({
  url,
  database,
}: RunningServer): Promise<void> {
  const isSampleAccount = eq(accounts.email, SAMPLE_CREDENTIALS.email);
  if ((await database.$count(accounts, isSampleAccount)) > 0) {
    return;
  }
  const response = await postJson(`${url}/auth/sign-up`, SAMPLE_CREDENTIALS);
  const { token } = sessionSchema.parse(await readJson(response));
  await pushRows(url, token, createSampleDiary(new Date()));
  // A one-time code opens only an account whose address is verified.
  await database.update(accounts).set({ isEmailVerified: true }).where(isSampleAccount);
}
