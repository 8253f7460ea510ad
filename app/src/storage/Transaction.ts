import type { StoredRecords } from './chunks';
import { Table } from './Table';
import type { TableDefinition } from './tableDefinitions';

type TableReader = <Item>(definition: TableDefinition<Item>) => Promise<StoredRecords<Item>>;

/** Collects changes to several tables, which `AccountDatabase` commits in one atomic write. */
export class Transaction {
  /** Partitions whose index entry and day totals must be recomputed before the commit. */
  readonly changedPartitions = new Set<string>();
  private readonly tablesByKey = new Map<string, Table<unknown>>();
  private readonly readTable: TableReader;

  constructor(readTable: TableReader) {
    this.readTable = readTable;
  }

  async openTable<Item>(definition: TableDefinition<Item>): Promise<Table<Item>> {
    const table =
      (this.tablesByKey.get(definition.key) as Table<Item> | undefined) ??
      new Table(definition, await this.readTable(definition));
    this.tablesByKey.set(definition.key, table);
    return table;
  }

  async getRecords<Item>(definition: TableDefinition<Item>): Promise<Item[]> {
    return (await this.openTable(definition)).getRecords();
  }

  getOpenTables(): Table<unknown>[] {
    return [...this.tablesByKey.values()];
  }
}
