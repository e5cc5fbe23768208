import type { ListableKeyValueStore } from '../../services/storage/KeyValueStore';

export class InMemoryKeyValueStore implements ListableKeyValueStore {
  readonly entries = new Map<string, string>();

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
  }
}
