/** The subset of AsyncStorage that the entry queue and the message outbox use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export async function listKeysByPrefix(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Omits a value that is removed between listing the keys and reading it. */
export async function readValuesByPrefix(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  const keys = await listKeysByPrefix(storage, keyPrefix);
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values.filter((value) => value !== null);
}
