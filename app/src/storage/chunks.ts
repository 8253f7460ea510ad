import { z } from 'zod';
import type { KeyValueStorage } from '../types/services.types';

const STORAGE_VERSION = 1;

/** In UTF-16 code units. Each takes at most 3 bytes of UTF-8, so a value stays under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

export const CHUNK_SEPARATOR = '#';

const newerVersionSchema = z.object({ version: z.int().gt(STORAGE_VERSION) });

const chunkSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  hasNext: z.boolean(),
  records: z.array(z.unknown()),
});

/** A value was written by a later release. It is neither read nor replaced. */
export class StorageVersionError extends Error {
  override readonly name = 'StorageVersionError';
}

export interface StoredRecords<Item> {
  records: Item[];
  chunkCount: number;
  /** The raw text of each value that failed validation. */
  corruptValues: string[];
}

function getChunkKey(key: string, chunkIndex: number): string {
  return chunkIndex === 0 ? key : `${key}${CHUNK_SEPARATOR}${chunkIndex}`;
}

function parseChunk(key: string, text: string): z.infer<typeof chunkSchema> | undefined {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return undefined;
  }
  const chunk = chunkSchema.safeParse(value).data;
  if (!chunk && newerVersionSchema.safeParse(value).success) {
    throw new StorageVersionError(`The version of "${key}" is greater than ${STORAGE_VERSION}.`);
  }
  return chunk;
}

/** Reads every valid record stored under `key`. A failed read rejects. */
export async function readRecords<Item>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Item>,
): Promise<StoredRecords<Item>> {
  const stored: StoredRecords<Item> = { records: [], chunkCount: 0, corruptValues: [] };
  let hasNext = true;
  while (hasNext) {
    const chunkKey = getChunkKey(key, stored.chunkCount);
    const text = await storage.getItem(chunkKey);
    if (text === null) {
      break;
    }
    const chunk = parseChunk(chunkKey, text);
    const records = (chunk?.records ?? []).flatMap(record => {
      const result = schema.safeParse(record);
      return result.success ? [result.data] : [];
    });
    if (records.length !== chunk?.records.length) {
      stored.corruptValues.push(text);
    }
    stored.records.push(...records);
    stored.chunkCount += 1;
    hasNext = chunk?.hasNext ?? true;
  }
  return stored;
}

/** Serialises `records` as JSON arrays of at most `MAX_CHUNK_LENGTH`, by repeated halving. */
function splitIntoChunks(records: readonly unknown[]): string[] {
  const text = JSON.stringify(records);
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  if (records.length === 1) {
    throw new RangeError(`A record of length ${text.length} exceeds ${MAX_CHUNK_LENGTH}.`);
  }
  const middleIndex = Math.floor(records.length / 2);
  return [records.slice(0, middleIndex), records.slice(middleIndex)].flatMap(splitIntoChunks);
}

/**
 * Returns the storage entries for `records`. Chunks that are no longer needed are emptied instead
 * of removed, because only `setMany` is atomic.
 */
export function serializeRecords(
  key: string,
  records: readonly unknown[],
  previousChunkCount = 0,
): Record<string, string> {
  const chunks = splitIntoChunks(records);
  const entries: Record<string, string> = {};
  for (let index = 0; index < Math.max(chunks.length, previousChunkCount); index += 1) {
    const hasNext = index + 1 < chunks.length;
    entries[getChunkKey(key, index)] =
      `{"version":${STORAGE_VERSION},"hasNext":${hasNext},"records":${chunks[index] ?? '[]'}}`;
  }
  return entries;
}
