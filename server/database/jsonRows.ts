// A wide row costs less CPU as one JSON parameter than as one query builder parameter per column.
import { sql } from 'kysely';

export type JsonRow = Record<string, unknown>;

const columnNamesByField = new Map<string, string>();

function getColumnName(field: string): string {
  let columnName = columnNamesByField.get(field);
  if (!columnName) {
    columnName = field.replace(/[A-Z]/g, '_$&').toLowerCase();
    columnNamesByField.set(field, columnName);
  }
  return columnName;
}

/** Keys `fields` by column name, for jsonb_populate_record. */
export function buildJsonRow(fields: object): JsonRow {
  const row: JsonRow = {};
  for (const [field, value] of Object.entries(fields)) {
    row[getColumnName(field)] = value;
  }
  return row;
}

/** Every column that `rows` name, sorted. The names are not escaped, so they must not come from a request. */
export function buildColumnList(rows: JsonRow[]) {
  const columnNames = new Set<string>();
  for (const row of rows) {
    for (const columnName of Object.keys(row)) {
      columnNames.add(columnName);
    }
  }
  return sql.raw([...columnNames].sort().join());
}
