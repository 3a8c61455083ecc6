import type { KeyValueStore } from '../../src/services/services';

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** The key of each write, in order. */
  readonly writtenKeys: string[] = [];
  isFull = false;

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  setString(key: string, value: string): void {
    if (this.isFull) throw new Error(`no space left to write key "${key}"`);
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }

  remove(key: string): void {
    this.values.delete(key);
  }
}
