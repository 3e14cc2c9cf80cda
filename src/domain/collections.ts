/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
}

/** Returns a copy of `values` with `value` removed when present, and appended otherwise. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

/** Returns a copy of `map` without `key`. */
export function omitKey<Key, Value>(
  map: ReadonlyMap<Key, Value>,
  key: Key,
): Map<Key, Value> {
  const copy = new Map(map);
  copy.delete(key);
  return copy;
}
