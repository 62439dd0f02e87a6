import pg from 'pg';
import { query } from '../../tools/postgres';

/** Returns the quoted names of the stored columns of each table in the `public` schema, except `excludedColumns` (`table.column`). */
export async function listColumnsByTable(databaseUrl, excludedColumns = []) {
  const rows = await query(
    databaseUrl,
    `select table_name, array_agg(quote_ident(column_name) order by ordinal_position) as column_names
     from information_schema.columns join information_schema.tables using (table_schema, table_name)
     where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
       and table_name || '.' || column_name <> all($1)
     group by table_name order by table_name`,
    [excludedColumns],
  );
  return Object.fromEntries(rows.map(({ table_name, column_names }) => [table_name, column_names]));
}

/** Returns the sorted rows of each table in `columnsByTable`. A row is a parenthesized list of SQL literals. */
export async function readRowsByTable(databaseUrl, columnsByTable) {
  const selections = Object.entries(columnsByTable).map(([table, columns]) => {
    const literals = columns.map((column) => `quote_nullable(${column})`).join(', ');
    const identifier = pg.escapeIdentifier(table);
    return `array(select '(' || concat_ws(', ', ${literals}) || ')' from ${identifier} order by 1) as ${identifier}`;
  });
  const [rowsByTable] = await query(databaseUrl, `select ${selections.join(', ')}`);
  return rowsByTable;
}
