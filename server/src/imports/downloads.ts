import type { Page } from '@shoal/core/contract/fields';
import { IMPORT_FIELD_LABELS, type ImportedPerson, type importRoutes } from '@shoal/core/contract/imports';
import { formatSkillsCell } from '@shoal/core/rules/imports/skills';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import { type CsvColumns, createCsvFile } from '../platform/csv';
import type { Db } from '../platform/db/connect';
import { everyPage, keyset, type Paging, toPage } from '../platform/db/keyset';
import { findOwnPool } from '../pools/access';
import { poolMembers } from '../pools/schema';
import { candidateColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { findOwnImport, findRowPage, hasProblem } from './queries';
import { invitees, type StoredRow } from './schema';

const PERSON_COLUMNS: CsvColumns<ImportedPerson> = {
  [IMPORT_FIELD_LABELS.email]: (person) => person.email,
  [IMPORT_FIELD_LABELS.display_name]: (person) => person.display_name,
  [IMPORT_FIELD_LABELS.city]: (person) => person.city,
  [IMPORT_FIELD_LABELS.skills]: (person) => formatSkillsCell(person.skills),
  [IMPORT_FIELD_LABELS.available_from]: (person) => person.available_from,
  [IMPORT_FIELD_LABELS.headline]: (person) => person.headline,
  [IMPORT_FIELD_LABELS.hours_per_week]: (person) => person.hours_per_week,
  [IMPORT_FIELD_LABELS.remote_ok]: (person) => (person.remote_ok ? 'Yes' : 'No'),
};

const TEMPLATE_PERSON: ImportedPerson = {
  email: 'ana@example.com',
  display_name: 'Ana Silva',
  city: 'Porto',
  skills: [
    { name: 'Welding', level: 4 },
    { name: 'Forklift', level: 2 },
  ],
  available_from: '2027-03-15',
  headline: 'Coded welder',
  hours_per_week: 40,
  remote_ok: false,
};

const byStatus = keyset('asc', poolMembers.status, poolMembers.user_id);

async function findMemberPage(
  db: Db,
  poolId: string,
  { cursor, limit }: Paging,
): Promise<Page<ImportedPerson & { status: string }>> {
  const rows = await db
    .select({
      ...candidateColumns,
      email: sql<string>`coalesce(${users.email}, ${invitees.email})`,
      display_name: users.display_name,
      headline: profiles.headline,
      hours_per_week: profiles.hours_per_week,
      status: poolMembers.status,
      position: byStatus.position,
    })
    .from(poolMembers)
    .innerJoin(users, eq(users.id, poolMembers.user_id))
    .innerJoin(profiles, eq(profiles.user_id, users.id))
    .leftJoin(invitees, eq(invitees.user_id, users.id))
    .where(
      and(
        eq(poolMembers.pool_id, poolId),
        sql`${poolMembers.status} in ('member', 'invited')`,
        byStatus.after(cursor),
      ),
    )
    .orderBy(...byStatus.order)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export const exportMembers: Handler<typeof importRoutes.exportMembers> = async ({ db, caller }, { id }) => {
  await findOwnPool(db, caller, id);
  return createCsvFile(
    'pool-members.csv',
    { ...PERSON_COLUMNS, Status: ({ status }) => (status === 'member' ? 'Member' : 'Invited') },
    everyPage((paging) => findMemberPage(db, id, paging)),
  );
};

export const downloadTemplate: Handler<typeof importRoutes.template> = () =>
  Promise.resolve(createCsvFile('people-template.csv', PERSON_COLUMNS, [[TEMPLATE_PERSON]]));

/** Retains the uploaded headers and cells, so that the corrected file can be imported as it is. */
export const downloadFailedRows: Handler<typeof importRoutes.failedRows> = async ({ db, caller }, { id }) => {
  const record = await findOwnImport(db, caller, id);
  const columns: CsvColumns<StoredRow> = {
    Line: ({ line }) => line,
    Problem: ({ problem }) => problem,
  };
  for (const [index, { header }] of record.columns.entries()) {
    const uniqueHeader = header in columns ? `${header} (${index + 1})` : header;
    columns[uniqueHeader] = ({ cells }): string | undefined => cells[index];
  }
  return createCsvFile(
    'failed-rows.csv',
    columns,
    everyPage((paging) => findRowPage(db, id, paging, hasProblem)),
  );
};
