import type { Page } from '@shoal/core/contract/fields';
import type { PayTerms } from '@shoal/core/rules/pay';
import { and, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { assignments } from '../assignments/schema';
import { companies } from '../companies/schema';
import { jobs } from '../jobs/schema';
import type { Db } from '../platform/db/connect';
import { everyPage, keyset, type Paging, toPage } from '../platform/db/keyset';
import { isAnyOf } from '../platform/db/sql';

/** An assignment, with what it takes to price its work and to name its line. */
export interface Payee extends PayTerms {
  assignment_id: string;
  talent_id: string;
  talent_name: string;
  job_title: string;
  company_name: string;
}

const byName = keyset('asc', users.name_key, assignments.id);

export async function pageOfPayees(
  db: Db,
  where: SQL | undefined,
  { cursor, limit }: Paging,
): Promise<Page<Payee>> {
  const rows = await db
    .select({
      assignment_id: assignments.id,
      talent_id: assignments.talent_id,
      talent_name: users.display_name,
      job_title: jobs.title,
      company_name: companies.name,
      hourly_rate: assignments.hourly_rate,
      rates: assignments.rates,
      overtime: assignments.overtime,
      currency: assignments.currency,
      week_starts_on: companies.week_starts_on,
      position: byName.position,
    })
    .from(assignments)
    .innerJoin(users, eq(users.id, assignments.talent_id))
    .innerJoin(jobs, eq(jobs.id, assignments.job_id))
    .innerJoin(companies, eq(companies.id, assignments.company_id))
    .where(and(where, byName.after(cursor)))
    .orderBy(...byName.order)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export function batchesOfPayees(db: Db, where: SQL | undefined): AsyncGenerator<Payee[]> {
  return everyPage((paging) => pageOfPayees(db, where, paging));
}

export function isAmong(payees: readonly Payee[], assignmentId: SQLWrapper): SQL {
  return isAnyOf(
    assignmentId,
    payees.map((payee) => payee.assignment_id),
  );
}
