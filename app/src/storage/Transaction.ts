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

  /** Reads the tables that are not open yet, in parallel. */
  async openTables(definitions: TableDefinition<unknown>[]): Promise<void> {
    const definitionsByKey = new Map(definitions.map(definition => [definition.key, definition]));
    const closedDefinitions = [...definitionsByKey.values()].filter(
      definition => !this.tablesByKey.has(definition.key),
    );
    await Promise.all(
      closedDefinitions.map(async definition => {
        this.tablesByKey.set(
          definition.key,
          new Table(definition, await this.readTable(definition)),
        );
      }),
    );
  }

  async openTable<Item>(definition: TableDefinition<Item>): Promise<Table<Item>> {
    await this.openTables([definition]);
    return this.getTable(definition);
  }

  getTable<Item>(definition: TableDefinition<Item>): Table<Item> {
    const table = this.tablesByKey.get(definition.key);
    if (!table) {
      throw new Error(`The table "${definition.key}" is not open in this transaction.`);
    }
    return table as Table<Item>;
  }

  async getRecords<Item>(definition: TableDefinition<Item>): Promise<Item[]> {
    return (await this.openTable(definition)).getRecords();
  }

  getOpenTables(): Table<unknown>[] {
    return [...this.tablesByKey.values()];
  }
}
