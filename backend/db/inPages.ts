/** Reads more rows than should be in memory at once. `rowsAfter` is given the last row of the page before. */
export async function* inPages<Row, Item>(
  rowsAfter: (last: Row | undefined) => PromiseLike<Row[]>,
  toItem: (row: Row) => Item,
): AsyncGenerator<Item[]> {
  for (let rows = await rowsAfter(undefined); rows.length > 0; rows = await rowsAfter(rows.at(-1))) {
    yield rows.map(toItem);
  }
}
