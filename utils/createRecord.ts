export function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key, index: number) => Value,
): Record<Key, Value> {
  const entries = keys.map((key, index) => [key, getValue(key, index)]);
  return Object.fromEntries(entries);
}
