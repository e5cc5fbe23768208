/** Each call is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface ListableKeyValueStore extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
}
