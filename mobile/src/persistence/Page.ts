/** `nextCursor` is null on the last page. */
export type Page<Item, Cursor> = {items: Item[]; nextCursor: Cursor | null};

/** `rows` must extend past `pageSize` if another page exists. */
export const createPage = <Item, Cursor>(
  rows: Item[],
  pageSize: number,
  getNextCursor: (lastItem: Item) => Cursor,
): Page<Item, Cursor> => ({
  items: rows.slice(0, pageSize),
  nextCursor: rows.length > pageSize ? getNextCursor(rows[pageSize - 1]) : null,
});
