import type { KeyValueStorage } from '../types/services.types';
import { DRAFT_TABLE, PULL_STATE_TABLE, QUEUE_PREFIX } from './tableDefinitions';

export const QUARANTINE_PREFIX = 'quarantine/';

const ACCOUNT_KEY_PATTERN = /^accounts\/[^/]+\//;

/** SQLite before Android 12 binds at most 999 variables in one statement. */
const REMOVAL_BATCH_SIZE = 500;

export function getAccountPrefix(accountId: string): string {
  return `accounts/${accountId}/`;
}

function isUnsyncedKey(key: string): boolean {
  const tableKey = key.replace(ACCOUNT_KEY_PATTERN, '').replace(QUARANTINE_PREFIX, '');
  return tableKey.startsWith(QUEUE_PREFIX) || tableKey.startsWith(DRAFT_TABLE.key);
}

async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (let index = 0; index < keys.length; index += REMOVAL_BATCH_SIZE) {
    await storage.removeMany(keys.slice(index, index + REMOVAL_BATCH_SIZE));
  }
}

/** Removes everything but pending rows and drafts, for all accounts except `keptAccountId`. */
export async function removeSyncedData(
  storage: KeyValueStorage,
  keptAccountId?: string,
): Promise<void> {
  const keys = (await storage.getAllKeys())
    .filter(key => ACCOUNT_KEY_PATTERN.test(key) && !isUnsyncedKey(key))
    .filter(key => keptAccountId === undefined || !key.startsWith(getAccountPrefix(keptAccountId)));
  // Cursors go first: after an interrupted removal, the next sign-in must pull everything.
  await removeKeys(
    storage,
    keys.filter(key => key.endsWith(PULL_STATE_TABLE.key)),
  );
  await removeKeys(storage, keys);
}

export async function removeAccountData(
  storage: KeyValueStorage,
  accountId: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await removeKeys(
    storage,
    keys.filter(key => key.startsWith(getAccountPrefix(accountId))),
  );
}
