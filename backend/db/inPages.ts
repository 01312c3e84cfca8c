/** Reads more rows than should be in memory at once, `size` keys at a time. */
export async function* inPages<Key, Row>(
  keys: readonly Key[],
  size: number,
  read: (keys: Key[]) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (let start = 0; start < keys.length; start += size) {
    const rows = await read(keys.slice(start, start + size));
    // They may all have been deleted meanwhile.
    if (rows.length > 0) yield rows;
  }
}
