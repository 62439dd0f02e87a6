import { query } from '../../tools/postgres';
import { listColumnsByTable, readRowsByTable } from '../support/database-snapshot';

async function dumpTables(databaseUrl) {
  const columnsByTable = await listColumnsByTable(databaseUrl);
  const rowsByTable = await readRowsByTable(databaseUrl, columnsByTable);
  const tables = Object.keys(rowsByTable).filter((table) => rowsByTable[table].length > 0);
  const inserts = tables.map(
    (table) =>
      `insert_${table} as (insert into ${table} (${columnsByTable[table].join(', ')}) overriding system value values\n  ${rowsByTable[table].join(',\n  ')})`,
  );
  return [
    // Removes the rows that a migration inserted.
    `truncate ${tables.join(', ')} cascade;`,
    ...tables.map((table) => `alter table ${table} disable trigger user;`),
    // Foreign keys are checked at the end of a statement, so a single statement needs no table order.
    `with ${inserts.join(',\n')}\nselect;`,
    ...tables.map((table) => `alter table ${table} enable trigger user;`),
  ];
}

/** Returns the rows, sequences and pending jobs as SQL. Unlike pg_dump's output, it loads without psql or a superuser. */
export async function dumpData(databaseUrl) {
  const rows = await query(
    databaseUrl,
    `select format('select setval(%L, %s);', sequencename, last_value) as statement
     from pg_sequences where schemaname = 'public' and last_value is not null
     union all
     select format('select graphile_worker.add_job(%L, %L);', task_identifier, payload)
     from graphile_worker.jobs join graphile_worker._private_jobs using (id)`,
  );
  return [...(await dumpTables(databaseUrl)), ...rows.map(({ statement }) => statement), ''].join('\n');
}
