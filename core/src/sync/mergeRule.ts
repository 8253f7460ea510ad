/** The fields of a sync row that decide a conflict. */
interface RowVersion {
  updatedAt: string;
  data: unknown;
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Serialises `data` with sorted keys, so that equal values give equal strings on every device. */
function serializeCanonically(data: unknown): string {
  return JSON.stringify(data, (_key, value: unknown) => {
    if (value === null || typeof value !== 'object' || Array.isArray(value)) {
      return value;
    }
    return Object.fromEntries(
      Object.entries(value).sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey)),
    );
  });
}

/**
 * Orders two versions of one row: positive when `first` wins, 0 when they are identical.
 * The later `updatedAt` wins. In a tie a deletion wins, then the greater serialised data.
 */
export function compareRowVersions(first: RowVersion, second: RowVersion): number {
  return (
    compareStrings(first.updatedAt, second.updatedAt) ||
    Number(first.data === null) - Number(second.data === null) ||
    compareStrings(serializeCanonically(first.data), serializeCanonically(second.data))
  );
}

/** Returns the `updatedAt` of an edit, which is always later than the version it replaces. */
export function getNextUpdatedAt(now: Date, previousUpdatedAt?: string): string {
  const earliestTime = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
