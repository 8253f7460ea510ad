import { type Account, accountSchema } from '@katori/core/schemas/account.schemas';
import type { KeyValueStorage } from '../types/services.types';
import { readRecords, serializeRecords } from './chunks';

const ACCOUNT_KEY = 'signedInAccount';

/** Returns undefined for a corrupt value too: signing in again reopens the account's tables. */
export async function loadStoredAccount(storage: KeyValueStorage): Promise<Account | undefined> {
  return (await readRecords(storage, ACCOUNT_KEY, accountSchema)).records[0];
}

/** True for a corrupt value too. */
export async function hasStoredAccount(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(ACCOUNT_KEY)) !== null;
}

export function saveStoredAccount(storage: KeyValueStorage, account: Account): Promise<void> {
  return storage.setMany(serializeRecords(ACCOUNT_KEY, [account]));
}

export function deleteStoredAccount(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(ACCOUNT_KEY);
}
