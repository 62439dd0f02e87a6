import type { Page } from '@shoal/core/contract/fields';
import type { PayTerms } from '@shoal/core/rules/pay';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { nameOf } from '../accounts/queries';
import { assignments } from '../assignments/schema';
import { companies } from '../companies/schema';
import type { Db } from '../platform/db/connect';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import { isAnyOf, only, subquery } from '../platform/db/sql';

/** An assignment with its pay terms and display names. */
export interface Payee extends PayTerms {
  assignment_id: string;
  talent_id: string;
  talent_name: string;
  job_title: string;
}

// Names are subqueries, because for a join the planner prefers to scan all of `users`.
const PAYEE_COLUMNS = {
  hourly_rate: assignments.hourly_rate,
  rates: assignments.rates,
  overtime: assignments.overtime,
  currency: assignments.currency,
  week_starts_on: companies.week_starts_on,
  assignment_id: assignments.id,
  talent_id: assignments.talent_id,
  talent_name: nameOf(assignments.talent_id),
  job_title: subquery<string>(sql`select title from jobs where jobs.id = assignments.job_id`),
};
const NAME_KEY = subquery<string>(sql`select name_key from users where users.id = assignments.talent_id`);

const byName = keyset('asc', sql`name_key`, assignments.id);

export interface PayeeFilter {
  /** A condition on `assignments`. */
  scope: SQL | undefined;
  /** An expensive condition on `assignments.id`. It is evaluated after the sort, so only until a page is full. */
  postFilter?: SQL;
}

/** `offset 0` stops the planner from pushing `postFilter` below the sort. */
function selectSortedIds({ scope, postFilter = sql`true` }: PayeeFilter, cursor?: string | null): SQL {
  return sql`
    select id, name_key from (
      select id, ${NAME_KEY} as name_key from assignments where ${scope} order by name_key, id offset 0
    ) assignments
    where ${and(byName.after(cursor), postFilter)} order by name_key, id`;
}

/** The assignment ids that match `filter`, ordered by talent name. */
export async function listPayeeIds(db: Db, filter: PayeeFilter): Promise<string[]> {
  const { rows } = await db.execute<{ ids: string[] }>(
    sql`select to_json(array(select id from (${selectSortedIds(filter)}) assignments)) as ids`,
  );
  return only(rows).ids;
}

export async function readPayeeIdPage(
  db: Db,
  filter: PayeeFilter,
  { cursor, limit }: Paging,
): Promise<Page<string>> {
  const { rows } = await db.execute<{ id: string; position: string }>(
    sql`select id, ${byName.position} as position from (${selectSortedIds(filter, cursor)} limit ${limit + 1}) assignments`,
  );
  const { items, next_cursor } = toPage(rows, limit);
  return { items: items.map(({ id }) => id), next_cursor };
}

/** Reads the payees with `assignmentIds`, ordered by talent name. */
export async function readPayees<Columns extends SelectedFields>(
  db: Db,
  assignmentIds: string[],
  extraColumns: Columns,
): Promise<(Payee & SelectResultFields<Columns>)[]> {
  const columns: SelectedFields = { ...PAYEE_COLUMNS, ...extraColumns };
  const rows = await db
    .select(columns)
    .from(assignments)
    .innerJoin(companies, eq(companies.id, assignments.company_id))
    .where(isAnyOf(assignments.id, assignmentIds))
    .orderBy(NAME_KEY, assignments.id);
  return rows as (Payee & SelectResultFields<Columns>)[];
}
