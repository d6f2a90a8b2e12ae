/** Replaces the element that has the ID of `entry`, or appends `entry` when there is none. */
export function upsertById<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  if (!entries.some(({ id }) => id === entry.id)) return [...entries, entry];
  return entries.map((existing) => (existing.id === entry.id ? entry : existing));
}

export function removeById<Entry extends { id: string }>(entries: Entry[], id: string): Entry[] {
  return entries.filter((entry) => entry.id !== id);
}

/** Removes `value` when `values` contains it, and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  const batches: Value[][] = [];
  for (let offset = 0; offset < values.length; offset += batchSize) {
    batches.push(values.slice(offset, offset + batchSize));
  }
  return batches;
}

/** Hermes has no `Map.groupBy`. */
export function groupByKey<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
