import { Mutex } from 'async-mutex';
import { createId } from '../helpers/createId';
import type { KeyValueStorage } from '../types/services.types';
import { getAccountPrefix, QUARANTINE_PREFIX } from './accountKeys';
import { readRecords, serializeRecords, type StoredRecords } from './chunks';
import { updateDerivedTables } from './derivedTables';
import { rebuildTables } from './rebuildTables';
import { PULL_STATE_TABLE, type TableDefinition } from './tableDefinitions';
import { Transaction } from './Transaction';

export type RecordsByTableKey = Record<string, unknown[]>;

interface DatabaseListener {
  /** Receives each observed table when it is first read, and after each commit that changes it. */
  onTablesChanged(tables: RecordsByTableKey): void;
  onCorruptionRepaired(): void;
}

/** One account's tables. Transactions run one at a time, and each commits fully or not at all. */
export class AccountDatabase {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly listener: DatabaseListener;
  private readonly mutex = new Mutex();
  private readonly cache = new Map<string, StoredRecords<unknown>>();
  private readonly observedKeys = new Set<string>();
  private isClosed = false;

  constructor(storage: KeyValueStorage, accountId: string, listener: DatabaseListener) {
    this.storage = storage;
    this.keyPrefix = getAccountPrefix(accountId);
    this.listener = listener;
  }

  /** After a sign-in, restores the pending rows that an earlier session left. */
  openDatabase(): Promise<void> {
    return this.runTransaction(async transaction => {
      if ((await transaction.getRecords(PULL_STATE_TABLE)).length === 0) {
        await rebuildTables(transaction, await this.listKeys());
      }
    });
  }

  /** Waits for the transactions already requested, and rejects later ones. */
  closeDatabase(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  observeTables(definitions: TableDefinition<unknown>[]): Promise<void> {
    return this.runTransaction(async transaction => {
      definitions.forEach(definition => this.observedKeys.add(definition.key));
      await transaction.openTables(definitions);
    });
  }

  /** `operation` runs again if it meets a corrupt value, so it must have no other side effects. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new Error(`The database "${this.keyPrefix}" is closed.`);
      }
      let { transaction, result } = await this.prepareTransaction(operation);
      const corruptTables = transaction.getOpenTables().filter(table => table.isCorrupt);
      if (corruptTables.length > 0) {
        await this.repairTables(corruptTables.map(table => table.definition));
        ({ transaction, result } = await this.prepareTransaction(operation));
      }
      await this.commitTransaction(transaction);
      return result;
    });
  }

  private async prepareTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<{ transaction: Transaction; result: Result }> {
    const transaction = new Transaction(definition => this.readTable(definition));
    const result = await operation(transaction);
    await updateDerivedTables(transaction);
    return { transaction, result };
  }

  private async repairTables(corruptDefinitions: TableDefinition<unknown>[]): Promise<void> {
    const repair = await this.prepareTransaction(async transaction => {
      await transaction.openTables(corruptDefinitions);
      await rebuildTables(transaction, await this.listKeys());
    });
    await this.commitTransaction(repair.transaction);
    this.listener.onCorruptionRepaired();
  }

  private async commitTransaction(transaction: Transaction): Promise<void> {
    const entries: Record<string, string> = {};
    const committedTables = transaction.getOpenTables().map(table => {
      const { definition, stored } = table;
      if (!table.isModified && !table.isCorrupt) {
        return { definition, stored };
      }
      for (const text of stored.corruptValues) {
        entries[`${this.keyPrefix}${QUARANTINE_PREFIX}${definition.key}@${createId()}`] = text;
      }
      const records = table.getRecords();
      const chunks = serializeRecords(this.keyPrefix + definition.key, records, stored.chunkCount);
      Object.assign(entries, chunks);
      const chunkCount = Object.keys(chunks).length;
      return { definition, stored: { records, chunkCount, corruptValues: [] } };
    });
    if (Object.keys(entries).length > 0) {
      await this.storage.setMany(entries);
    }

    const changedTables: RecordsByTableKey = {};
    for (const { definition, stored } of committedTables) {
      const isObserved = this.observedKeys.has(definition.key);
      if (isObserved && this.cache.get(definition.key) !== stored) {
        changedTables[definition.key] = stored.records;
      }
      if (isObserved || definition.isCached) {
        this.cache.set(definition.key, stored);
      }
    }
    if (Object.keys(changedTables).length > 0) {
      this.listener.onTablesChanged(changedTables);
    }
  }

  private async readTable<Item>(definition: TableDefinition<Item>): Promise<StoredRecords<Item>> {
    const cached = this.cache.get(definition.key) as StoredRecords<Item> | undefined;
    return cached ?? readRecords(this.storage, this.keyPrefix + definition.key, definition.schema);
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.keyPrefix))
      .map(key => key.slice(this.keyPrefix.length));
  }
}
