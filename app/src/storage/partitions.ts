import type { Collection, SyncRow } from '@katori/core/schemas/sync.schemas';

const YEAR_LENGTH = 'YYYY'.length;
const MONTH_LENGTH = 'YYYY-MM'.length;

/** The length of the date prefix that partitions a collection. The others have one partition. */
const PERIOD_LENGTHS: Partial<Record<Collection, number>> = {
  meals: MONTH_LENGTH,
  waterLogs: MONTH_LENGTH,
  coachMessages: MONTH_LENGTH,
  weightLogs: YEAR_LENGTH,
};

/** Returns a partition name such as `meals/2027-01`, `weightLogs/2027` or `profile`. */
export function getPartition(collection: Collection, date: string): string {
  const periodLength = PERIOD_LENGTHS[collection];
  return periodLength ? `${collection}/${date.slice(0, periodLength)}` : collection;
}

/** A deletion marker has no date, so its `updatedAt` selects the partition. */
export function getRowPartition({ collection, data, updatedAt }: SyncRow): string {
  return getPartition(collection, data && 'date' in data ? data.date : updatedAt);
}

export function parsePartition(partition: string): { collection: string; period: string } {
  const [collection = '', period = ''] = partition.split('/');
  return { collection, period };
}

/** True when a row's partition cannot be derived from its id, and changes with its date. */
export function isPartitionedByMonth(collection: Collection): boolean {
  return PERIOD_LENGTHS[collection] === MONTH_LENGTH;
}
