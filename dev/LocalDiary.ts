import type { Account } from '@katori/core/schemas/account.schemas';
import { EXPORT_FORMAT, EXPORT_VERSION } from '@katori/core/schemas/export.schemas';
import {
  MAX_PULL_ROW_COUNT,
  type PushResult,
  type SyncRequest,
  type SyncResponse,
  type SyncRow,
  syncRowSchema,
} from '@katori/core/schemas/sync.schemas';
import { compareRowVersions } from '@katori/core/sync/mergeRule';

/** The server's side of sync for one account of `LocalApi`. */
export class LocalDiary {
  /** Iterates in ascending `sequence`, because a replaced row is deleted before it is set. */
  private readonly entriesByKey = new Map<string, { row: SyncRow; sequence: number }>();
  private lastSequence = 0;

  syncRows({ cursor, rows, pageSize = MAX_PULL_ROW_COUNT }: SyncRequest): SyncResponse {
    const results = rows.map(row => this.pushRow(row));
    const changes = [...this.entriesByKey.values()].filter(entry => entry.sequence > cursor);
    const page = changes.slice(0, pageSize);
    return {
      results,
      rows: page.map(entry => entry.row),
      cursor: page.at(-1)?.sequence ?? cursor,
      hasMore: changes.length > page.length,
    };
  }

  exportRows(account: Account): string {
    const rows = [...this.entriesByKey.values()].map(entry => entry.row);
    const collections = syncRowSchema.options.map(option => option.shape.collection.value);
    const sections = Object.fromEntries(
      collections.map(collection => [
        collection,
        rows
          .filter(row => row.collection === collection && row.data !== null)
          .map(({ id, updatedAt, data }) => ({ id, updatedAt, ...data })),
      ]),
    );
    return JSON.stringify({
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt: new Date().toISOString(),
      account,
      ...sections,
      profile: sections.profile?.[0] ?? null,
    });
  }

  private pushRow(row: SyncRow): PushResult {
    const key = `${row.collection}/${row.id}`;
    const storedRow = this.entriesByKey.get(key)?.row;
    if (storedRow && compareRowVersions(row, storedRow) < 0) {
      return { status: 'superseded', row: storedRow };
    }
    this.lastSequence += 1;
    this.entriesByKey.delete(key);
    this.entriesByKey.set(key, { row, sequence: this.lastSequence });
    return { status: 'applied', updatedAt: row.updatedAt };
  }
}
