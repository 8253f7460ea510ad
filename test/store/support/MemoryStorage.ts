import type { KeyValueStorage } from '../../../app/src/types/services.types';

/** An in-memory AsyncStorage that counts its traffic and can fail on demand. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  readonly readKeys: string[] = [];
  /** The number of UTF-16 code units read and written. */
  transferredLength = 0;
  areWritesFailing = false;
  unreadableKeyPattern: RegExp | undefined;

  constructor(values?: Map<string, string>) {
    this.values = new Map(values);
  }

  async getItem(key: string) {
    if (this.unreadableKeyPattern?.test(key)) {
      throw new Error(`Simulated read failure for key "${key}".`);
    }
    const value = this.values.get(key) ?? null;
    this.readKeys.push(key);
    this.transferredLength += value?.length ?? 0;
    return value;
  }

  /** Only redux-persist calls this, so it is neither counted nor made to fail. */
  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }

  async setMany(entries: Record<string, string>) {
    if (this.areWritesFailing) {
      throw new Error('Simulated write failure.');
    }
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.transferredLength += value.length;
    }
  }

  removeItem(key: string) {
    return this.removeMany([key]);
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  /** Returns the full key of the table `tableKey`, which must exist. */
  getKey(tableKey: string) {
    return [...this.values.keys()].find(key => key.endsWith(`/${tableKey}`))!;
  }

  hasText(text: string) {
    return [...this.values.values()].some(value => value.includes(text));
  }
}
