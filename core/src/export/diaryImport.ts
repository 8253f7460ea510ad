import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { EXPORT_FORMAT, EXPORT_VERSION } from '../schemas/export.schemas';
import { type Collection, type SyncRow, syncRowSchema } from '../schemas/sync.schemas';
import { getNextUpdatedAt } from '../sync/mergeRule';

/** Ten years of four meals a day take about 25 MB. */
const MAX_IMPORT_MEGABYTES = 100;

/** Its `message` is worded for users. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}

export interface DiaryImport {
  /** The account that made the export. */
  accountId: string;
  rows: SyncRow[];
}

/** What users call a row of each collection. */
export const ENTRY_LABELS: Record<Collection, string> = {
  profile: 'Profile',
  targets: 'Target',
  meals: 'Meal',
  waterLogs: 'Water entry',
  weightLogs: 'Weight',
  milestones: 'Streak milestone',
  coachMessages: 'Coach message',
  userFoods: 'Custom food',
  favourites: 'Favourite',
};

const TIMESTAMP_FIELDS = ['updatedAt', 'createdAt', 'eatenAt', 'loggedAt'];
const OFFSET_TIMESTAMP_PATTERN = /^[\d-]{10}[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;

const headerSchema = z.looseObject({ format: z.literal(EXPORT_FORMAT), version: z.int().min(1) });
const accountIdSchema = z.object({ id: z.string() });
const entriesSchema = z.array(z.record(z.string(), z.unknown()));

function refuseFile(cause: string): never {
  throw new ImportError(`${cause} Nothing was imported.`);
}

function parseJson(text: string): unknown {
  // `trim` also removes the byte order mark that Windows editors add.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    refuseFile('That file is empty.');
  }
  try {
    return JSON.parse(trimmedText);
  } catch {
    refuseFile("That file is cut short or isn't JSON in UTF-8. Choose Katori's .json export.");
  }
}

function describeIssue(issue: z.core.$ZodIssue | undefined): string {
  const field = z.core.toDotPath(issue?.path ?? []).replace(/^data\./, '');
  if (issue?.code === 'too_big' && issue.origin === 'number') {
    return `"${field}" is above the limit of ${issue.maximum}`;
  }
  if (issue?.code === 'too_small' && issue.origin === 'number') {
    return `"${field}" must be ${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}`;
  }
  if (issue?.code === 'invalid_format' && issue.format === 'date') {
    return `"${field}" must be a date written as YYYY-MM-DD`;
  }
  return `"${field}" is missing or invalid`;
}

/** Converts instants that another tool rewrote with an explicit UTC offset back to UTC. */
function normalizeTimestamps(entry: Record<string, unknown>): Record<string, unknown> {
  const normalisedEntry = { ...entry };
  for (const field of TIMESTAMP_FIELDS) {
    const value = entry[field];
    if (typeof value === 'string' && OFFSET_TIMESTAMP_PATTERN.test(value)) {
      normalisedEntry[field] = parseISO(value).toJSON();
    }
  }
  return normalisedEntry;
}

function parseCollection(collection: Collection, section: unknown): SyncRow[] {
  const profileEntries = section === null ? [] : [section];
  const entries =
    entriesSchema.safeParse(collection === 'profile' ? profileEntries : section).data ??
    refuseFile(`The "${collection}" section of that file is missing or damaged.`);
  const seenIds = new Set<string>();
  return entries.map(normalizeTimestamps).map((entry, index) => {
    const { id, updatedAt } = entry;
    const result = syncRowSchema.safeParse({ collection, id, updatedAt, data: entry });
    const fault = `${ENTRY_LABELS[collection]} ${index + 1} in that file is damaged`;
    if (!result.success) {
      refuseFile(`${fault}: ${describeIssue(result.error.issues[0])}.`);
    }
    if ((collection === 'weightLogs' || collection === 'targets') && id !== entry.date) {
      refuseFile(`${fault}: "id" and "date" differ.`);
    }
    if (seenIds.has(result.data.id)) {
      refuseFile(`${fault}: "id" repeats an earlier entry.`);
    }
    seenIds.add(result.data.id);
    return result.data;
  });
}

/** Validates the whole text of a JSON export. Throws an `ImportError` that names the first fault. */
export function parseDiaryExport(text: string): DiaryImport {
  const file =
    headerSchema.safeParse(parseJson(text)).data ?? refuseFile("That file isn't a Katori export.");
  if (file.version > EXPORT_VERSION) {
    refuseFile('That file comes from a newer version of Katori. Update the app first.');
  }
  const account =
    accountIdSchema.safeParse(file.account).data ??
    refuseFile('The "account" section of that file is missing or damaged.');
  const collections = Object.keys(ENTRY_LABELS) as Collection[];
  const rows = collections.flatMap(collection => parseCollection(collection, file[collection]));
  return { accountId: account.id, rows };
}

/** Like `parseDiaryExport`, but checks the size of `file` before reading it. */
export async function readDiaryExport(file: {
  byteCount: number;
  readText(): Promise<string>;
}): Promise<DiaryImport> {
  if (file.byteCount > MAX_IMPORT_MEGABYTES * 1_000_000) {
    refuseFile(`That file is larger than the limit of ${MAX_IMPORT_MEGABYTES} MB.`);
  }
  const text = await file
    .readText()
    .catch(() => refuseFile("That file couldn't be read as UTF-8 text."));
  return parseDiaryExport(text);
}

function removePhoto(row: SyncRow): SyncRow {
  return row.collection === 'meals' && row.data
    ? { ...row, data: { ...row.data, photoKey: null } }
    : row;
}

/**
 * Returns the row to store for `importedRow`, or undefined to keep `existingRow`. An export holds
 * no photos, so a meal keeps its `photoKey` only where the server can still have that photo.
 */
export function resolveImportedRow(
  importedRow: SyncRow,
  existingRow: SyncRow | undefined,
  { now, isSameAccount }: { now: Date; isSameAccount: boolean },
): SyncRow | undefined {
  if (existingRow?.data === null) {
    return { ...removePhoto(importedRow), updatedAt: getNextUpdatedAt(now, existingRow.updatedAt) };
  }
  // The server clamps a future `updatedAt`, so such a row would look newer on every import.
  const isInFuture = importedRow.updatedAt > now.toISOString();
  if (existingRow && (isInFuture || importedRow.updatedAt <= existingRow.updatedAt)) {
    return undefined;
  }
  return isSameAccount ? importedRow : removePhoto(importedRow);
}
