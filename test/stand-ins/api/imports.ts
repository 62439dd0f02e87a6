import { importRoutes, poolInvitationRoutes } from '@shoal/core/contract/imports';
import { invalid } from '@shoal/core/errors';
import { findExample, findTable } from '@shoal/core/rules/imports/table';
import { createRowParser } from '@shoal/core/rules/imports/rows';
import { parse } from 'csv-parse/sync';
import { buildPage, defineEndpoint } from './endpoint';
import { createCompanyFilter, getOwnCompany, validateOwnPools } from './relationships';

/** An import reads only a `data:` URI that holds a CSV. Confirming it creates the invitations, but no searchable profiles. */
export const importEndpoints = [
  defineEndpoint(importRoutes.create, ({ id }, context) => {
    const { store, file, today } = context;
    validateOwnPools(context, [id]);
    const records = parse(decodeURIComponent(file?.uri.replace('data:text/csv,', '') ?? ''));
    const table = findTable(records.map((cells, index) => ({ line: index + 1, cells })));
    if (!file || !table) throw invalid('No column holds e-mail addresses.', 'file');
    const rows = table.rows.map(
      createRowParser({ columns: table.columns, date_order: null, uploaded_on: today }),
    );
    const problem_rows = rows.filter(({ problem }) => problem);
    return store.imports.insertRow({
      company_id: getOwnCompany(context).id,
      pool_id: id,
      file_name: file.name,
      status: 'preview',
      columns: table.columns.map((column, index) => ({ ...column, example: findExample(table.rows, index) })),
      rows,
      problem_rows,
      row_count: rows.length,
      problem_count: problem_rows.length,
      added_count: 0,
      existing_count: 0,
      date_order: null,
      ambiguous_date: null,
      daily_invitation_limit: rows.length,
    });
  }),

  defineEndpoint(importRoutes.list, (input, context) => {
    validateOwnPools(context, [input.id]);
    return buildPage(context.store.imports.listRows(({ pool_id }) => pool_id === input.id).reverse(), input);
  }),

  defineEndpoint(importRoutes.get, ({ id }, { store, caller }) =>
    store.imports.getRow(id, createCompanyFilter(caller)),
  ),

  defineEndpoint(importRoutes.confirm, ({ id }, context) => {
    const { store, caller } = context;
    const poolImport = store.imports.getRow(id, createCompanyFilter(caller));
    if (poolImport.status === 'done') return poolImport;
    const validRows = poolImport.rows.filter(({ problem }) => !problem);
    for (const row of validRows) {
      store.poolInvitations.insertRow({
        email: row.email,
        company_name: getOwnCompany(context).name,
        pools: [store.pools.getRow(poolImport.pool_id)],
        profile: { ...row, hours_per_week: row.hours_per_week ?? 0, remote_ok: row.remote_ok ?? false },
      });
    }
    Object.assign(poolImport, { status: 'done', added_count: validRows.length, rows: [] });
    return poolImport;
  }),

  // An invitation's decline token is its id.
  defineEndpoint(poolInvitationRoutes.list, (input, { store, caller }) => {
    const invitations = store.poolInvitations.listRows(({ email }) => email === caller.email);
    return buildPage(
      invitations.map((row) => ({ ...row, decline_token: row.id })),
      input,
    );
  }),

  defineEndpoint(poolInvitationRoutes.getSender, ({ token }, { store }) =>
    store.poolInvitations.getRow(token),
  ),
];
