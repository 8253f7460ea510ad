import type { StoredRecords } from './chunks';
import type { TableDefinition } from './tableDefinitions';

/** A transaction's working copy of one table. */
export class Table<Item> {
  readonly definition: TableDefinition<Item>;
  /** The table as the transaction read it. */
  readonly stored: StoredRecords<Item>;
  isModified = false;
  private readonly recordsById = new Map<string, Item>();

  constructor(definition: TableDefinition<Item>, stored: StoredRecords<Item>) {
    this.definition = definition;
    this.stored = stored;
    for (const record of stored.records) {
      this.recordsById.set(definition.getId(record), record);
    }
  }

  get isCorrupt(): boolean {
    return this.stored.corruptValues.length > 0;
  }

  findRecord(id: string): Item | undefined {
    return this.recordsById.get(id);
  }

  getRecords(): Item[] {
    return [...this.recordsById.values()];
  }

  putRecord(record: Item): void {
    this.recordsById.set(this.definition.getId(record), record);
    this.isModified = true;
  }

  deleteRecord(id: string): void {
    this.isModified = this.recordsById.delete(id) || this.isModified;
  }

  replaceRecords(records: Item[]): void {
    this.recordsById.clear();
    this.isModified = true;
    records.forEach(record => this.putRecord(record));
  }
}
