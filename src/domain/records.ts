/** Returns `records` with `record` in place of the one that has its id, or appended. */
export function upsertById<T extends { id: string }>(records: readonly T[], record: T): T[] {
  const index = records.findIndex(({ id }) => id === record.id);
  return index === -1 ? [...records, record] : records.with(index, record);
}

export function removeById<T extends { id: string }>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}
