import { sumNutrients } from '@katori/core/nutrition/totals';
import type { Account } from '@katori/core/schemas/account.schemas';
import { EXPORT_FORMAT, EXPORT_VERSION } from '@katori/core/schemas/export.schemas';
import { targetsSchema } from '@katori/core/schemas/profile.schemas';
import { syncRowSchema, type Collection, type SyncRow } from '@katori/core/schemas/sync.schemas';
import type { DiaryRepository } from './DiaryRepository';

const BATCH_SIZE = 500;

const LIST_COLLECTIONS = syncRowSchema.options
  .map(rowSchema => rowSchema.shape.collection.value)
  .filter(collection => collection !== 'profile');

function createEntry(row: SyncRow): object {
  const entry = { id: row.id, updatedAt: row.updatedAt, ...row.data };
  if (row.collection !== 'meals' || row.data === null) {
    return entry;
  }
  const { kcal, proteinG, carbsG, fatG, fiberG } = sumNutrients(row.data.items);
  return { ...entry, totals: { kcal, protein: proteinG, carbs: carbsG, fat: fatG, fiber: fiberG } };
}

/** Yields the entries of `collection` in non-empty batches, oldest date first. */
async function* readEntries(
  diary: DiaryRepository,
  accountId: string,
  collection: Collection,
): AsyncGenerator<object[]> {
  const keys = await diary.listRowKeys(accountId, collection);
  for (let offset = 0; offset < keys.length; offset += BATCH_SIZE) {
    const batchKeys = keys.slice(offset, offset + BATCH_SIZE);
    const storedRows = await diary.findRowsByKey(accountId, batchKeys);
    const rowsById = new Map(storedRows.map(({ row }) => [row.id, row]));
    const entries = batchKeys.flatMap(({ id }) => {
      const row = rowsById.get(id);
      return row?.data ? [createEntry(row)] : [];
    });
    if (entries.length > 0) {
      yield entries;
    }
  }
}

async function findLastEntry(batches: AsyncIterable<object[]>): Promise<object | undefined> {
  let lastEntry: object | undefined;
  for await (const entries of batches) {
    lastEntry = entries.at(-1);
  }
  return lastEntry;
}

/**
 * Yields the JSON text of a `DiaryExport` with one entry per line. It reads in batches, so a long
 * diary neither fills memory nor blocks other requests.
 */
export async function* generateExport(
  diary: DiaryRepository,
  account: Account,
): AsyncGenerator<string> {
  const profile = await findLastEntry(readEntries(diary, account.id, 'profile'));
  const latestTargets = await findLastEntry(readEntries(diary, account.id, 'targets'));
  const header = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date().toISOString(),
    account,
    profile: profile ? { ...profile, ...targetsSchema.optional().parse(latestTargets) } : null,
  };
  const headerLines = Object.entries(header).map(
    ([name, value]) => `  "${name}": ${JSON.stringify(value)}`,
  );
  yield `{\n${headerLines.join(',\n')}`;

  for (const collection of LIST_COLLECTIONS) {
    yield `,\n  "${collection}": [`;
    let separator = '';
    for await (const entries of readEntries(diary, account.id, collection)) {
      yield separator + entries.map(entry => `\n    ${JSON.stringify(entry)}`).join(',');
      separator = ',';
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}
