/** Splits `rows`, fetched with a limit of `pageSize + 1`, into one page and the cursor of the next. */
export function splitPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => string,
): { rows: Row[]; nextCursor: string | null } {
  const lastRow = rows[pageSize - 1];
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: lastRow && rows.length > pageSize ? getCursor(lastRow) : null,
  };
}
