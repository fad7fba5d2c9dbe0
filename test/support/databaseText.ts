import { sql } from 'kysely';

/** Every row of the public schema as JSON text, keyed by table name. */
export async function readTablesAsText(db): Promise<Record<string, string>> {
  const tables = await db.introspection.getTables();
  const textByTable = {};
  for (const { name } of tables.filter(table => table.schema === 'public')) {
    const { rows } = await sql<{ text: string }>`
      SELECT coalesce(string_agg(text, E'\n' ORDER BY text), '') AS text
      FROM (SELECT to_jsonb(source)::text AS text FROM ${sql.table(
        name,
      )} AS source) AS texts
    `.execute(db);
    textByTable[name] = rows[0].text;
  }
  return textByTable;
}

export async function listTablesContaining(db, text: string) {
  const textByTable = await readTablesAsText(db);
  return Object.keys(textByTable).filter(name =>
    textByTable[name].includes(text),
  );
}
